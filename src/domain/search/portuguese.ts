import { stemmer } from '@orama/stemmers/portuguese';

import { foldText } from '../common/text';

function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** Function words, copulas, relative days and chat abbreviations, without accents. */
const STOP_WORDS = createWordSet(
  `acabei agora ai ainda algo alguem algum alguma algumas alguns ali amanha ao aos aparentemente
  apenas aquela aquele aqui aquilo as assim ate bastante bem cada cmg coisa coisas com comigo como
  contigo da dai daquele daqui das de dela delas dele deles dessa desse desta deste deveria devo
  disso do dos eh ela elas ele eles em enquanto entao entre era essa essas esse esses esta estao
  estar estava estavam este estou eu fica ficam ficando ficar fico ficou fiquei foi for fui
  gostaria ha hj hoje isso isto ja kkk la lhe lidar logo mais mas me meio mesma mesmo meu meus
  minha minhas msm mt mto muita muitas muito muitos na nas ne nela nele nem nenhum nenhuma nessa
  nesse nisso no nos nossa nosso num numa onde ontem oq os ou outra outras outro outros para pela
  pelas pelo pelos pode podem pois por porque posso pq pra pras precisa preciso pro pros qdo quais
  qual quando quase que quem realmente sao se seja sempre sendo ser sera seria seu seus sim
  simplesmente so sou sua suas super ta tal tambem tanta tanto tao tava tb tbm te tem tenho
  ter terei teve tinha tipo tive to toda todas todo todos totalmente tou tudo um uma umas uns vai
  vamos vao vc vcs vive vivem voce voces vou`,
);

/** Words that frame a question or state a feeling, whatever its subject is, without accents. */
const LIGHT_WORDS = `achar acontecer agir aguentar ajuda ansiedade ansioso antes atras boa
  bom cara certo chamar chato coloco comecar conseguir continuar dar deixar demais depois dia
  dificil dificuldade direito dizer entender evitar explicar falar fazer forma frente gente gostar
  hora horrivel inteiro ir jeito levar mal mandar medo mes mim monte mundo nada nao nervoso ninguem
  noite normal novo nunca odeio parar parecer passar pavor pedir perceber pessoa pessoal pouco
  precisar primeiro problema proximo querer saber sem semana sentir situacao sobre tempo tentar tomar
  usar ver vergonha vez vir vontade`;

/** Each line is a word followed by the forms and abbreviations that Snowball does not reduce to it. */
const IRREGULAR_FORMS = `cair cai caindo caiu
  conseguir consigo
  dar dou dei deu dando deram dao
  dizer digo diz disse disseram diga dito
  dor doi doem doendo doeu doer
  dormir durmo
  fazer faco faz fez fiz fizeram faca feito
  ir indo
  ler leio lendo leu li
  mentir minto
  nao n nn
  ouvir ouco
  pedir peco
  perder perco
  querer quis
  remedio medicacao medicamento medicamentos
  repetir repito
  rir ri riu rio riram riem rindo risada riso
  saber sei soube
  sair sai saia saem saindo saio sairam saiu
  sentir sinto
  tio tia tias
  trazer trago traz trouxe trouxeram
  ver vejo vi viu vendo
  vir vem veio vieram vindo`;

/** Snowball misses these plurals when they have no accents. The first rule that matches applies. */
const PLURAL_RULES: [suffix: RegExp, replacement: string][] = [
  [/^(mae|pai)s$/, '$1'],
  [/[oa]es$/, 'ao'],
  [/(..[aeou])is$/, '$1l'],
  [/ns$/, 'm'],
  [/([aeiou][rz]|es)es$/, '$1'],
  [/(..[aeo]|..i)s$/, '$1'],
];

/** Words whose regular stem is that of an unrelated word: `casamento` and `casa` would give `cas`. */
const UNSTEMMED_WORDS = createWordSet(
  'bebe bolo bolsa caro casa conta correio marido medo metro mudo ponto posto vaga',
);

const BASE_WORDS_BY_FORM = new Map(
  IRREGULAR_FORMS.split('\n').flatMap((line) => {
    const [baseWord = '', ...forms] = line.trim().split(' ');
    return forms.map((form) => [form, baseWord] as const);
  }),
);
const LIGHT_STEMS = new Set(LIGHT_WORDS.split(/\s+/).map(getStem));

/** Returns the words of `text` in lower case and without accents. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns the words of `text` that are not stop words. */
export function listContentWords(text: string): string[] {
  return splitWords(text).filter(
    (word) => BASE_WORDS_BY_FORM.has(word) || (word.length > 1 && !STOP_WORDS.has(word)),
  );
}

export function isLightStem(stem: string): boolean {
  return LIGHT_STEMS.has(stem);
}

function getSingular(word: string): string {
  const rule = word.endsWith('s') && PLURAL_RULES.find(([suffix]) => suffix.test(word));
  return rule ? word.replace(...rule) : word;
}

/** Returns the Snowball stem of a word from `splitWords`: `perdi` and `perdeu` give `perd`. */
export function getStem(word: string): string {
  const baseWord = BASE_WORDS_BY_FORM.get(word) ?? getSingular(word);
  if (UNSTEMMED_WORDS.has(baseWord)) return baseWord;
  // Snowball expects the accents of the suffix `ção`, which `splitWords` has removed.
  const accentedWord = baseWord.replace(/cao$/, 'ção');
  // Snowball does not stem a short word that starts with a vowel (`acho`), unless a consonant is prefixed.
  const stem = /^[aeiou][^aeiou]/.test(baseWord)
    ? stemmer(`h${accentedWord}`).slice(1)
    : stemmer(accentedWord);
  return foldText(stem).replace(/qu$/, 'c').replace(/gu$/, 'g');
}

export function listStems(text: string): string[] {
  return listContentWords(text).map(getStem);
}
