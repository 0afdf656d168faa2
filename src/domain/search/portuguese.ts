import { foldText } from '../common/text';

/** Function words, auxiliary verbs, relative days and chat abbreviations, without accents. */
const STOP_WORDS = new Set(
  `agora ai ainda algo alguem algum alguma algumas alguns ali amanha ao aos apenas aquela aquele
  aqui aquilo as assim ate bem cada coisa coisas com comigo como consigo contigo da daqui das de
  dela delas dele deles demais depois dessa desse desta deste devo disso do dos ela elas ele eles
  em entao entre era essa essas esse esses esta estao estar estava este estou eu faco faz fazem
  fazendo fazer fez fica ficam ficar fico ficou fiquei fiz foi for fui ha hj hoje ir isso isto ja
  la lhe lidar mais mas me mesma mesmo meu meus mim minha minhas mt mto muita muitas muito muitos
  na nada nao nas nem nessa nesse no nos num numa onde ontem oq os ou outra outras outro outros
  para pela pelas pelo pelos pode podem por porque posso pq pra pras precisa preciso pro pros
  quais qual qdo quando que quem quer querem queria quero sao se sei seja sem sempre ser seu seus sim
  so sobre sou sua suas ta tambem tao tava tb te tem tenho ter tinha tive to toda todas todo todos
  tou tudo um uma umas uns vai vao vc vcs voce voces vou`.split(/\s+/),
);

/** Words that frame a question or state a feeling, whatever its subject is, without accents. */
const GENERIC_WORDS = new Set(
  `acha acham acho ajuda ansiedade ansiosa ansioso boa bom cara consegue consegui conseguir da dando
  dar deu dia dias dificil dificuldade disse diz dizem dizer fala falar falo gente gosta gostando
  gosto hora jeito levei medo mundo nervosa nervoso ninguem nunca odeio pede pedir pediu pessoa pessoas
  primeira primeiro problema proxima proximo saber semana sentindo sinto tomar veio vem vergonha
  vez vezes vontade`.split(/\s+/),
);

/** Stop words that change the meaning of a phrase: `dizer nao`, `sem assunto`. */
const NEGATIONS = new Set(['nao', 'sem']);

/** The first rule that matches applies. */
const PLURAL_RULES: [suffix: RegExp, replacement: string][] = [
  [/^(mae|pai)s$/, '$1'],
  [/[oa]es$/, 'ao'],
  [/(..[aeou])is$/, '$1l'],
  [/ns$/, 'm'],
  [/([aeiou][rz]|es)es$/, '$1'],
  [/(..[aeo]|..i)s$/, '$1'],
];

/** The endings of gender, common verb forms and verbal nouns, after at least three letters. */
const INFLECTED_WORD =
  /^(.{3,}?)(?:[ai]mento|acao|[aei](?:ndo|ram|mos|r)|[ai]d[ao]|avam?|[ae]m|ei|[eio]u|[aeio])$/;

/** Words whose regular stem is that of an unrelated word: `casamento` and `casa` would give `cas`. */
const IRREGULAR_STEMS = new Map([
  ['bebe', 'bebe'],
  ['casamento', 'casar'],
  ['casar', 'casar'],
  ['conta', 'conta'],
  ['correio', 'correio'],
  ['medo', 'medo'],
]);

/** Returns the words of `text` in lower case and without accents. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

export function isStopWord(word: string): boolean {
  return word.length < 2 || STOP_WORDS.has(word);
}

export function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word);
}

export function getSingular(word: string): string {
  const rule = word.endsWith('s') && PLURAL_RULES.find(([suffix]) => suffix.test(word));
  return rule ? word.replace(...rule) : word;
}

/** Returns the part that the inflections of `word` share: `perdi` and `perdeu` give `perd`. */
export function getStem(word: string): string {
  const singular = getSingular(word);
  return (
    IRREGULAR_STEMS.get(singular) ??
    singular.replace(INFLECTED_WORD, '$1').replace(/qu$/, 'c').replace(/gu$/, 'g')
  );
}

/** Returns each two consecutive words of `phrase`, skipping stop words other than negations. */
export function listWordPairs(phrase: string): string[][] {
  const words = splitWords(phrase).filter((word) => NEGATIONS.has(word) || !isStopWord(word));
  return words.slice(1).map((_, index) => words.slice(index, index + 2));
}
