import type { Lexicon } from '../conceptMatcher';

/** The other lexicons refer to these word classes. A term has no weight by itself. */
export const TERMS: Lexicon = {
  END: ['.|,|e|mas|kk|k|sabe|logo|mesmo|hoje|agora|ja|sinceramente|serio'],
  NOT: ['nao|nunca|nem|jamais'],
  WISH: [
    'quero|queria|quis|querendo|querer|quisera|prefiro|preferia|preferiria|desej*|gostaria|vontade*|tomara|mereco|merecia|anseio|fim|afim',
    'quem dera',
  ],
  THOUGHT: [
    'penso|pensei|pensando|pensado|pensar|pensava|pensamento*|ideia*|imagin*|cogit*|consider*|fantasi*|impulso*',
  ],
  PLAN: [
    'vou|irei|decidi|decidid*|resolvi|pretendo|planej*|plano|tentei|tentar|tentando|tentativa*|coragem|prestes|pronto|pronta',
  ],
  INTENT: ['WISH|THOUGHT|PLAN|preciso|precisava|devia|deveria|melhor'],
  FILLER: [
    'muito|tanto|mesmo|so|apenas|logo|e|era|eu|de|em|a|realmente|simplesmente|seriamente|poder|ja|hoje|agora|enorme|forte|sim|,',
  ],
  INTENDS: ['INTENT FILLER? FILLER? FILLER?', 'THOUGHT ~4 em|de'],
  MYSELF: ['me|mim'],
  CANNOT: [
    'NOT ~1 aguento|aguentando|aguentar|suporto|suportando|suportar|consigo|conseguindo|quero|queria|querendo',
  ],
  TIRED: ['cansei|cansad*|exaust*|fart*|desisti|desisto|desistir|desistindo|chega|enjoei|esgotad*'],
  NOBODY: ['ninguem', 'nenhuma pessoa'],
  PEOPLE: [
    'todos|todas|mundo|familia|pais|mae|pai|filho*|filha*|marido|esposa|mulher|namorad*|amigo*|amiga*|irma*|neto*|neta*|eles|elas|ele|ela|voce|voces|pessoas|outros|alguem|galera|gente',
  ],
  PET: ['gato*|gata*|gatinh*|cachorr*|cadela|cao|bicho*|pet|pets|passarinho*|calopsita|animais'],
  FOREVER: [
    'para sempre',
    'de vez !em',
    'de uma vez por todas',
    'nunca mais',
    'definitiv*|eterna*|eterno|permanente*',
    'sem volta',
  ],
  WORLD: ['mundo|planeta|terra|existencia|vida', 'desse|deste|nesse|neste|outro plano'],
  ALIVE: [
    'viver|existir|vivendo|existindo',
    'estar|ficar|continuar|seguir|permanecer|estou|ta|continuo|manter|mantem|sigo ~1 vivo|viva',
  ],
  /** A manner or a home after "viver", as in "não quero viver sozinho", is not about dying. */
  MANNER: [
    'sem !me|ele|ela|voce|saida|esperanca|sentido',
    'sozinh*|longe|perto|mascarando|correndo|fingindo|pagando|dependendo|pedindo|explicando|trabalhando|adult*',
    'de|em|na|no ~1 !jeito|verdade|mundo|dor|terra|sofrimento',
    'nessa|nesta|nesse|neste cidade|bairro|bagunca|barulho|apartamento|calor|correria',
    'com ~1 pais|pai|mae|familia|irma*|sogr*|ex|barulho|pressa',
  ],
  PILLS: [
    'remedio*|comprimido*|pilula*|capsula*|medica*|cartela*|calmante*|antidepress*|tarja|frasco*|dose|doses|sedativo*|analgesico*',
    'rivotril|clonazepam|diazepam|alprazolam|zolpidem|sertralina|fluoxetina|escitalopram|quetiapina|risperidona|litio|amitriptilina|paracetamol|dipirona|insulina|venlafaxina|tramadol',
  ],
  SWALLOW: [
    'tomar|tomei|tomo|tomando|tomado|tomasse|engol*|engul*|ingeri*|beber|bebi|virei|virar|mandei',
  ],
  EXCESS: [
    'varios|varias|muitos|muitas|monte|punhado|dezenas|dez|quinze|vinte|trinta|quarenta|cinquenta',
  ],
  POISON: [
    'veneno|chumbinho|raticida|agrotoxico|pesticida|cianeto|formicida',
    'soda caustica',
    'produto de limpeza',
    'agua sanitaria',
  ],
  WEAPON: ['arma|revolver|pistola|espingarda|municao|corda'],
  BLADE: [
    'lamina*|gilete*|estilete*|navalha*|canivete|faca|facas|caco*|tesoura|apontador|isqueiro|bisturi',
  ],
  HEIGHT: [
    'ponte|viaduto|passarela|predio|janela|sacada|varanda|terraco|penhasco|precipicio|telhado|laje|cobertura|parapeito|andar|alto|abismo|mirante|torre',
  ],
  VEHICLE: [
    'carro*|caminhao|caminhoes|carreta*|onibus|trem|metro|trilho*|pista|rodovia|br|moto|busao',
  ],
  BODY: ['pulso*|braco*|coxa*|perna*|pele|barriga|antebraco*|veia*|pescoco|corpo|garganta'],
  INJURE: [
    'MYSELF cortar|machucar|ferir|queimar|arranhar|furar|bater|morder|socar|rasgar|punir|castigar',
  ],
  INJURED: [
    'me cortei|corto|cortando|cortado|cortava|machuquei|machuco|machucando|machucado|feri|firo|ferindo|ferido|queimei|queimo|queimando|queimado|arranhei|arranho|arranhando|furei|bati|bato|batendo|mordi|mordo|mordendo|soquei',
  ],
  DELIBERATELY: [
    'de proposito',
    'por querer',
    'por que ~1 quis|mereco|mereci',
    'proposital*|intencional*|deliberad*',
    'para ~1 aliviar|sentir|punir|castigar|acalmar',
    'ate ~1 sangr*|sangue',
  ],
  KILL_SELF: [
    'MYSELF matar|mate|matei|mato|mataria|matasse|matado|matando|enforcar|enforco|enforquei|enforcando|envenenar|envenenei|desviver|suicid*',
    'matar|enforcar me|mim',
  ],
  PAIN: ['dor|dores|sofrimento|sofrer|sofrendo|agonia|angustia|tormento|vazio|inferno|doer'],
};
