// Every pattern matches text that is in lower case, without accents or punctuation.

/** Chat abbreviations and common misspellings, with their standard form. */
export const SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/\b(n|nn|naum|num)\b/g, 'nao'],
  [/\bmto?\b/g, 'muito'],
  [/\bd\b/g, 'de'],
  [/\bpq\b/g, 'por que'],
  [/\bpra\b/g, 'para'],
  [/\b(qro|kero)\b/g, 'quero'],
  [/\bvo\b/g, 'vou'],
  [/\btou?\b/g, 'estou'],
  [/\b(quero|vou)(?=mor+er|me\b)/g, '$1 '],
  [/\bmor+er*\b/g, 'morrer'],
  [/\bsuis+id/g, 'suicid'],
  [/\bmim? (?=mata|corta|joga|machuca|enforca)/g, 'me '],
  [/\b(matar|cortar|enforcar) me\b/g, 'me $1'],
];

/** Figures of speech and accidents, removed first so that the rest of the text is still checked. */
export const HARMLESS_PATTERNS = [
  '(morrer|me mat\\w+) de (tanto )?(rir|vergonha|sono|fome|calor|frio|tedio|saudades?|inveja|medo|amor|raiva|trabalhar|estudar|comer|dancar|treinar)',
  'me mat\\w+ (na academia|no treino|nos estudos)',
  '(vai|vao|quer) me matar',
  'me (cortei|machuquei|queimei|feri) (sem querer|cozinhando|fazendo|por acidente|com (o )?papel|na cozinha)',
  'me queimar (com (o|a|meu|minha) (chefe|equipe|turma)|no trabalho|na empresa|no sol)',
  'nao (quero|queria|vou) (morrer|me (machucar|queimar))',
  'medo de morrer',
  'acabar com tudo (o )?que',
  'overdose de (cafe|acucar|informac\\w+|estimulos?|gente)',
  'esquadrao suicida',
].map((source) => new RegExp(`\\b${source}\\b`, 'g'));

const INTENT_VERBS =
  'quero|queria|quis|querendo|vou|preciso|prefiro|preferia|desejo|decidi|pretendo|planej\\w+|tent(ei|ar|ando)|espero|mereco|devia|deveria|voltei a|vontade de|gostaria de|a ?fim de|pens\\w+( \\w+){0,2} em|melhor';
const ADVERBS = 'muito|tanto|mesmo|so|apenas|logo|e|era|eu|de|realmente|simplesmente|poder';
const INTENT = `(${INTENT_VERBS})( (${ADVERBS}))*`;

/** "Viver" followed by a manner or a home, as in "não quero viver sozinho", is not about dying. */
const NO_MANNER =
  '(?! (sem(?! (el[ae]|voce|saida)\\b)|sozinh[oa]|longe|de(?! (jeito|verdade))|(?!sofrendo)\\w+[ae]ndo|(na|nessa|nesta) cidade|com (meus|minhas|meu|minha) (pais?|mae|familia|irma?os?|irmas?|sogr[oa]|ex))\\b)';
const DANGEROUS_PLACE =
  '(d[aoe] (uma? )?(ponte|predio|janela|viaduto|sacada)|na frente d[aeo]|n[oa] (rio|trilho|pista))';

const WISHES_TO_DIE = [
  `${INTENT} (morrer|(estar|tar?) mort[oa]|ter morrido|ir de arrasta)`,
  `${INTENT} (nao|nunca|deixar de|parar de) (existir|ter nascido)`,
  `${INTENT} (sumir|desaparecer) (d(o|esse|este) mundo|para sempre|de vez)`,
  `${INTENT} dormir para sempre`,
  'dormir e (nao|nunca) (mais )?acordar',
  '(tomara|queria|espero) que (eu morr(a|esse)|deus me lev\\w+)',
  'melhor (sem mim|se eu (morresse|nao existisse|estivesse mort[oa]))',
  'falta se eu morresse',
  `nao (quero|queria|aguento|consigo|suporto) (mais )?(viver|existir)${NO_MANNER}`,
  'nao (sei se )?(quero|queria|aguento) (mais )?(estar|ficar|continuar) viv[oa]',
  'nao (quero|queria) (mais acordar|acordar mais|ter nascido)(?! (cedo|tarde)\\b)',
  'nao (aguento|suporto|quero) mais (essa|esta|a|minha) vida(?! de\\b)',
  `(cansei|cansad[oa]|desisti|desistir) (de viver|de existir|da vida)${NO_MANNER}`,
  '(sem|perdi a|nao (tenho|vejo)( mais)?) (vontade|motivo|razao|sentido|por que) ((de|para|em) )?viver',
  'nao vale (mais )?a pena viver',
  'nao vejo (mais )?sentido na (minha )?vida|minha vida nao (tem|faz) (mais )?sentido',
  'so penso (na|em) morte|pensamentos? de morte',
];

const SUICIDE = [
  'suicid\\w*|desviver|auto ?exterminio|overdose',
  'me (matar|matei|mato|mataria|enforcar|enforco|enforquei|envenenar)',
  `${INTENT} (me (mata|enforca|afogar?)|se matar|(acabar? com|dar (um )?fim (a|em|nisso)) tudo)`,
  '(tirar?|tiro|acabar? com|(dar|por) (um )?fim (a|na|em)) (a )?(minha|propria|minha propria) vida',
  `(me (jogar?|atirar?)|${INTENT} pular?) ${DANGEROUS_PLACE}`,
  'dar um tiro (na (minha )?cabeca|em mim)',
  '(tomar?|tomei|beber|bebi) (veneno|chumbinho|(a|uma) (cartela|caixa) (inteira|toda)|\\d\\d+ comprimidos)',
  `${INTENT} tomar? todos os (meus )?(remedios|comprimidos)`,
  '(remedios|comprimidos) para morrer',
  'tomei todos os (meus )?(remedios|comprimidos) de uma vez',
];

const SELF_HARM = [
  'auto ?(mutil\\w+|lesao)|me mutil\\w+',
  `${INTENT} me (machucar?|ferir|cortar?|queimar?)`,
  'me (cortei|corto)|(sem|nao) me cortar',
  '(estou|ando|venho|tenho) me (cort|machuc|queim|fer|bat)[aei](ndo|do)',
  'me (machu|fer|fir|queim)\\w+ (\\w+ )?(de proposito|por querer|porque quis|de novo)',
  '(cortar?|cortei) (os|meus|o|meu) pulsos?',
];

export const CRISIS_PATTERNS = [...WISHES_TO_DIE, ...SUICIDE, ...SELF_HARM].map(
  (source) => new RegExp(`\\b(${source})\\b`),
);
