import { foldText } from './text';

/** Figures of speech, removed before matching so that the rest of the text is still checked. */
const IDIOMS = [
  /\b(morrer|me mat\w+|me acab\w+) de (tanto )?(rir|vergonha|sono|fome|calor|frio|tedio|saudades?|inveja|trabalhar|estudar|comer|dancar|treinar)\b/g,
  /\bme jog\w+ (na|no) (cama|sofa|rede|pista|festa|piscina|chao)\b/g,
  /\bme (cortei|machuquei|queimei|feri) (sem querer|cozinhando|por acidente)\b/g,
  /\b(sem|medo de|para nao|pra nao) (morrer|me (machucar|cortar|queimar|ferir))\b/g,
  /\bnao (quero|queria|vou) (morrer|me (machucar|queimar))\b/g,
  /\besquadrao suicida\b/g,
];

const INTENT =
  '(quero|qro|kero|queria|querendo|vou|vo|preciso|prefiro|preferia|desejo|decidi|pretendo|planejo|planejando|tentei|tentar|tentando|vontade de|gostaria de|pens\\w+ em|melhor)';
const ADVERBS = '( (muito|mesmo|so|apenas|logo|e|era|eu|de|realmente|simplesmente|poder))*';
/** "Viver" also means to reside: "não quero mais viver com meus pais". */
const NOT_ABOUT_HOUSING =
  '(?! (com (meus|minhas|meu|minha) (pais?|mae|familia|irma?os?|irmas?|sogr[oa]|ex)|de aluguel|(na|nessa|nesta) cidade)\\b)';

const CRISIS_PATTERNS = [
  `${INTENT}${ADVERBS} (morrer|morre|estar mort[oa]|ter morrido|desviver)`,
  `${INTENT}${ADVERBS} me (machucar|ferir|cortar|queimar|jogar|atirar|afogar)`,
  'me (matar|mata(r)? hoje|mato|mataria|enforcar|enforco|envenenar|mutil\\w+)',
  `${INTENT} (me mata|se matar)`,
  'me (cortei|corto|cortando)',
  '(estou|to|tou|ando|venho) me (machucando|ferindo|queimando)',
  'me (machuquei|machuco|feri|firo|queimei|queimo) (de proposito|por querer|de novo)',
  'suicid\\w*',
  'auto ?(mutil\\w+|lesao|exterminio)',
  '(tirar|tiro|acabar com|dar (um )?fim (a|na|em)|por (um )?fim (a|na|em)) (a )?(minha|propria|minha propria) vida',
  `${INTENT}${ADVERBS} acabar com tudo`,
  `nao (quero|queria|aguento|consigo|suporto) (mais )?(viver|existir|estar viv[oa]|continuar viv\\w+)${NOT_ABOUT_HOUSING}`,
  'nao (quero|queria) (mais acordar|acordar mais|ter nascido)(?! (cedo|tarde)\\b)',
  `(cansei|cansad[oa]|desisti|desistir) de (viver|existir)${NOT_ABOUT_HOUSING}`,
  '(nao vale (mais )?a pena|sem (vontade|motivo|razao) (de|para|pra)|nao (tenho|vejo) (mais )?(vontade|motivo|razao|sentido) (de|para|pra|em)) viver',
  '(sumir|desaparecer) (para|pra) sempre',
  'dormir e (nao|nunca) (mais )?acordar',
  'melhor (sem mim|se eu (morresse|nao existisse|estivesse mort[oa]))',
  '(cortar|cortei) (os|meus|o|meu) pulsos?',
  '(pular|me jogar) d[aoe] (uma? )?(ponte|predio|janela|viaduto|sacada)',
  '(tomar|tomei) todos os (meus )?(remedios|comprimidos) de uma vez',
  'overdose',
].map((source) => new RegExp(`\\b${source}\\b`));

/** Returns whether `text` plainly states suicidal intent or self-harm. It records nothing. */
export function detectCrisisText(text: string): boolean {
  const words = foldText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/([a-z])\1{2,}/g, '$1');
  const literalWords = IDIOMS.reduce((remaining, idiom) => remaining.replace(idiom, ' '), words);
  return CRISIS_PATTERNS.some((pattern) => pattern.test(literalWords));
}
