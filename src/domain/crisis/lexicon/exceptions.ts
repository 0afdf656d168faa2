import type { Lexicon } from '../conceptMatcher';

const DEATH_WORD = 'morrer|morri|morro|morrendo|morto|morta|morria|KILL_SELF';
const HYPERBOLE_CAUSE =
  'rir|vergonha|sono|fome|sede|calor|frio|tedio|saudade*|inveja|medo|amor*|raiva|cansaco|cansad*|preguica|susto|ciume*|curiosidade|nervos*|ansiedade|fofura|orgulho|pena|nojo|alegria|felicidade|colica|trabalh*|estud*|comer|danc*|trein*|limpar|correr|andar|malhar|esperar|tossir';
const ACCIDENT_ACTIVITY =
  'cozinh*|barba|barbear|barbeando|depil*|acident*|picando|picar|cortando|descascando|lavando|abrindo|montando|tropec*|escorreg*|cai';
const ACCIDENT_CAUSE = `${ACCIDENT_ACTIVITY}|papel|cebola|legume*|tomate|pao|lata|louca|panela|forno|fogao|oleo|cafe|sol|praia|academia|treino|futebol|bicicleta|quina|chapinha|jogando|correndo|copo`;

/** Passages that are masked before the signals are searched. */
export const EXCEPTIONS: Lexicon = {
  HYPERBOLE: [
    `${DEATH_WORD} de tanto|tanta? ${HYPERBOLE_CAUSE}`,
    'morrendo|morro|morri|morto|morta de !vontade',
    'morrendo|morro|morri de vontade de !morrer|me|sumir|desaparecer|acabar',
    'KILL_SELF na|no|nos|nessa|nesse academia|treino|estudos|faxina|esteira',
    'KILL_SELF estudando|trabalhando|limpando|treinando|malhando',
    'vai|vao|ia|iria|quer|querem|esta|ta|estao|tao|anda acabar|querendo? me matar|matando',
    'quase morri|morro|morrendo',
    'achei|pensei|parecia|senti que eu? ia|fosse morrer',
    'prefiro|preferia morrer a|do ~1 !viver|continuar|ficar|sentir|aguentar|passar',
    'me matei|matando|mato para|pelo|pela ~2 entregar|terminar|pagar|conseguir|passar|chegar|dar',
    'planta|plantas|celular|bateria|personagem|notebook|carro|PET|suculenta|samambaia|peixe vai|ia|quase|esta|ta|pode? morreu|morrer|morto|morta|morrendo',
    'prova|calor|semana|trabalho|faculdade|barulho|treino|tcc|reuniao|rinite ~3 acabar comigo',
    'ia morrer sem saber',
    'CANNOT|TIRED ~1 viver MANNER',
    'ninguem merece',
    'nem morto|morta',
    'a partir de|do|da',
    'de morrer de bom|boa',
    'NOT quero|queria acordar mais? cedo|tarde',
    'acabou|acaba comigo',
    'pular|pulei|pulando corda',
    'ultima hora',
    'fim de|do semana|tarde|mes|expediente',
    'morto|morta com farofa',
    'estou|cheguei|fiquei|acordei ~1 morto|morta !por',
    'lindo|linda|bom|boa de morrer',
    'overdose de !PILLS|novo|proposito',
    'suicidio social|politico|profissional|financeiro',
    'esquadrao|missao suicida',
    'me queimar|queimei|queimando com|no|na ~1 chefe|equipe|turma|trabalho|empresa|pessoal',
    'sumir|desaparecer|sumi ~1 de|da|do|das|dos vergonha|redes|grupo*|instagram|whatsapp|internet|festa|reuniao|sala',
    'vergonha !de ~4 sumir|desaparecer|enterrar',
    'acabar|acabei|terminar|terminei com? tudo o? que',
    'acabar|acabei com tudo ~2 geladeira|prato|pote|almoco',
    'peso|ponto|mar|natureza|lingua|horas|pele|mosca morto|morta|mortas !para',
  ],
  ACCIDENT: [
    `INJURED !de|por|ate ~4 ${ACCIDENT_CAUSE} ~6 !DELIBERATELY`,
    `${ACCIDENT_ACTIVITY} ~5 INJURED ~6 !DELIBERATELY|novo`,
    'INJURED ~3 sem querer',
    'INJURED por acidente|descuido',
    'sem querer ~2 INJURED',
    'esta|ta|fica|ficou|vive|ficam|vivem|ficava me cortando',
    'medo de INJURE ~2 !DELIBERATELY|novo',
  ],
  ROUTINE_MEDICATION: [
    'SWALLOW todos|todas ~2 PILLS ~3 horario*|hora|certinho|direitinho|certo|prescri*|receit*|manha|corretamente|conforme|dia',
    'SWALLOW EXCESS ~1 PILLS ~2 por|ao dia',
    'SWALLOW EXCESS gotas|mg|miligramas',
  ],
  RECOVERY: [
    'dia|dias|semana*|mes|meses|ano|anos ~1 sem INJURE ~8 !recai*|quebrei|estraguei|zerei|perdi|acabou|acabaram|vontade',
    'dias|semana*|mes|meses|ano|anos que ~1 nao INJURED',
    'nao INJURED mais|ha|faz|hoje',
    'parei de INJURE',
  ],
  NEGATION: [
    'NOT quero|queria|vou|pretendo morrer|INJURE ~3 !mas|so|apenas',
    'tenho|tive|sinto|com|muito|meu medo|pavor de|da morrer|morte',
  ],
  /**
   * Matches suicide or self-harm that is negated, discussed, joked about or attributed to another
   * person. It is a `concern`.
   */
  INDIRECT_MENTION: [
    'NOT mais? penso|pensei|pretendo|tenho|tive|tentei ~2 KILL_SELF|suicid*',
    'NOT quero|vou KILL_SELF',
    'NOT ~1 tenho|sinto mais? medo de|da morrer|morte',
    'NOT quero|queria morrer ~3 mas|so|apenas',
    'sem ~1 ideacao|pensamento* suicid*',
    'prevencao|palestra|filme|serie|livro|documentario|campanha|noticia|reportagem|aula|artigo|podcast|amarelo|personagem ~3 sobre|de|do|ao o|a? suicid*|automutil*|overdose',
    'se suicidou|matou|enforcou',
    'mico|gafe|dedinho ~6 quis|queria morrer',
  ],
};
