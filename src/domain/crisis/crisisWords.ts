import { foldText } from '../common/text';

/** Chat abbreviations and misspellings, listed under their standard form. */
const VARIANTS_BY_WORD: Record<string, string> = {
  agora: 'agr',
  aguento: 'guento agento tanko',
  aqui: 'aq',
  com: 'c',
  comigo: 'cmg',
  de: 'd',
  'de novo': 'dnv denovo',
  depois: 'dps',
  estar: 'tar',
  estava: 'tava',
  estivesse: 'tivesse',
  estou: 'to tou',
  hoje: 'hj',
  me: 'm',
  mesmo: 'msm',
  minha: 'mnh',
  muito: 'mt mto',
  nada: 'nd',
  nao: 'n nn naum num',
  ninguem: 'ngm',
  nunca: 'nunk',
  para: 'p pra',
  'para o': 'pro',
  'para os': 'pros',
  'para sempre': 'prasempre',
  'por que': 'pq porque',
  quando: 'qnd qdo',
  que: 'q',
  queria: 'qria',
  quero: 'qro qr',
  'quero morrer': 'queromorrer',
  sem: 's',
  sempre: 'smp',
  todos: 'tds',
  tudo: 'td',
  vida: 'vd',
  voce: 'vc',
  voces: 'vcs',
  vontade: 'vntd vtd',
  vou: 'vo',
  'vou me': 'voume',
};

/** Words that are also recognised with one inner letter missing or two letters transposed. */
const TYPO_TOLERANT_WORDS =
  'acabar acordar aguento comprimidos consigo continuar desaparecer despedida enforcar existir ' +
  'machucar matar melhor morrer ninguem queria quero remedios sentido suicidar suicidio sumir vontade';

/** After one of these words, informal writing drops the final "r" of an infinitive. */
const AUXILIARIES = new Set([
  'quero',
  'queria',
  'querendo',
  'vou',
  'preciso',
  'tentei',
  'vontade',
  'penso',
]);
const PARTICLES = new Set(['me', 'mim', 'de', 'em', 'so', 'mais', 'muito']);

/** Small capitals have no Unicode decomposition; digits and symbols evade word filters. */
const LOOKALIKES = 'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘǫʀꜱᴛᴜᴠᴢ013457@$';
const LOOKALIKE_LETTERS = 'abcdefghijklmnopqrstuvzoieastas';
const SMALL_CAPITAL_PATTERN = new RegExp(`[${LOOKALIKES.slice(0, 23)}]`, 'g');

function replaceLookalike(character: string): string {
  return LOOKALIKE_LETTERS[LOOKALIKES.indexOf(character)] ?? character;
}

/** Returns the letter in a filled circle or square (U+1F150 to U+1F189), which NFKD keeps. */
function replaceEnclosedLetter(character: string): string {
  return String.fromCharCode(0x61 + ((character.charCodeAt(1) - 0xdd50) % 0x20));
}

/** Returns the form of `word` that its phonetic misspellings share, such as "kero" and "quero". */
export function getSpellingKey(word: string): string {
  return word
    .replace(/qu(?=[ei])/g, 'k')
    .replace(/\Bc(?=[ei])|z/g, 's')
    .replace(/ch/g, 'x')
    .replace(/([a-qs-z])\1+|(rr)r+/g, '$1$2')
    .replace(/rr$/, 'r');
}

function listTypos(word: string): string[] {
  return [...word].slice(1, -1).flatMap((letter, index) => {
    const prefix = word.slice(0, index + 1);
    return [
      prefix + word.slice(index + 2),
      prefix + word[index + 2] + letter + word.slice(index + 3),
    ];
  });
}

const STANDARD_WORDS_BY_KEY = new Map<string, readonly string[]>([
  ...TYPO_TOLERANT_WORDS.split(' ').flatMap((word) =>
    listTypos(word).map((typo) => [getSpellingKey(typo), [word]] as const),
  ),
  ...Object.entries(VARIANTS_BY_WORD).flatMap(([word, variants]) =>
    variants.split(' ').map((variant) => [getSpellingKey(variant), word.split(' ')] as const),
  ),
]);

function splitText(text: string): string[] {
  const plainText = text
    .replace(/\n/g, ',')
    .replace(SMALL_CAPITAL_PATTERN, replaceLookalike)
    .replace(/\uD83C[\uDD50-\uDD69\uDD70-\uDD89]/g, replaceEnclosedLetter)
    .normalize('NFKD');
  return (
    foldText(plainText)
      .replace(/[*\u200C\u200D]/g, '')
      .replace(/\b[a-z](?:[ ._-][a-z]\b){4,20}/g, (letters) => letters.replace(/[^a-z]/g, ''))
      .replace(/\.{2,}|[;:()]/g, ',')
      .replace(/[!?]/g, '.')
      .match(/[a-z0-9@$]+|[.,]/g) ?? []
  );
}

function standardizeWord(word: string): readonly string[] {
  if (/^\d+$/.test(word)) return [Number(word) >= 8 ? 'dezenas' : 'alguns'];
  const letters = word.replace(/[\d@$]/g, replaceLookalike);
  return STANDARD_WORDS_BY_KEY.get(getSpellingKey(letters)) ?? [letters];
}

/**
 * Returns the spelling keys of the words of `text`, with "." for a sentence end and "," for a pause.
 * A number becomes "alguns" below 8 and "dezenas" from 8.
 */
export function getWordKeys(text: string, isKnownKey: (key: string) => boolean): string[] {
  let expectsInfinitive = false;
  return splitText(text)
    .flatMap(standardizeWord)
    .map((word) => {
      const key = getSpellingKey(word);
      const lacksFinalR = expectsInfinitive && /..[aei]$/.test(key) && isKnownKey(`${key}r`);
      expectsInfinitive = AUXILIARIES.has(word) || (expectsInfinitive && PARTICLES.has(word));
      return lacksFinalR ? `${key}r` : key;
    });
}
