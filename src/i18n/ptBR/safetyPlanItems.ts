import type { PlanPartId } from '../../schemas/safetyPlan';

/** The editor suggests these items. None may name a method, a dose or a place of self-harm. */
export const PLAN_SUGGESTIONS: Record<PlanPartId, readonly string[]> = {
  warningSigns: [
    'Perco a fala',
    'Passo dias sem comer direito',
    'Som, luz ou toque começam a doer',
    'Fico sem energia depois de mascarar',
    'Quase não durmo',
    'Paro de responder a todo mundo',
    'Meus interesses perdem a graça',
    'Um pensamento se repete sem parar',
    'Penso em sumir ou em morrer',
  ],
  coping: [
    'Ficar no escuro, em silêncio',
    'Sentir o peso de um cobertor',
    'Balançar o corpo ou mexer as mãos',
    'Passar um tempo com um interesse meu',
    'Respirar devagar',
    'Olhar a fazenda do app',
    'Pôr fones ou abafador',
    'Beber água e comer algo conhecido',
    'Rever algo que sei de cor',
  ],
  distractions: [
    'Ficar perto de alguém, sem conversar',
    'Ficar com um animal',
    'Jogar online com gente conhecida',
    'Ler um grupo sobre um interesse meu',
    'Uma biblioteca',
    'Uma praça tranquila, de dia',
    'A casa de alguém de confiança',
  ],
  helpers: [
    'Alguém que mora comigo',
    'Alguém da família em quem confio',
    'Uma amizade que entende meu jeito',
    'Alguém da vizinhança',
    'Pedir que fiquem comigo',
    'Pedir que liguem por mim',
  ],
  services: [
    'Quem me atende na terapia',
    'Quem me atende na psiquiatria',
    'A UBS do meu bairro',
    'O CAPS mais próximo',
    'A UPA mais próxima',
    'O chat do CVV',
  ],
  saferHome: [
    'Pedir que alguém guarde o que pode me machucar',
    'Ficar longe do que pode me machucar',
    'Ir para um cômodo onde há outra pessoa',
    'Dormir na casa de alguém de confiança',
    'Deixar qualquer decisão para outro dia',
    'Ficar sem álcool e outras drogas',
  ],
  communication: [
    'Escreva em vez de falar',
    'Faça perguntas de sim ou não',
    'Espere a minha resposta',
    'Não toque em mim sem avisar',
    'Fale baixo, uma pessoa de cada vez',
    'Posso estar mal sem parecer',
    'Posso responder com cartões',
    'Deixe que eu me mexa',
  ],
  reasons: [
    'Uma pessoa de quem eu gosto',
    'Meu animal',
    'Um assunto que ainda quero estudar',
    'Um projeto que comecei',
    'Um lugar aonde quero voltar',
    'Algo que estou esperando',
  ],
};

/** A step with no items of the user shows these items. */
export const GENERAL_PLAN_ITEMS: Partial<Record<PlanPartId, readonly string[]>> = {
  warningSigns: [
    'Falar fica difícil ou impossível',
    'Som, luz ou toque começam a doer',
    'Comer e dormir ficam de lado',
    'Aparece a ideia de sumir ou de morrer',
  ],
  coping: [
    'Diminuir a luz e o barulho',
    'Sentir o peso de um cobertor',
    'Respirar devagar',
    'Olhar a fazenda do app',
  ],
  distractions: [
    'Ficar perto de alguém, sem conversar',
    'Ir a um lugar conhecido, onde há gente',
    'Escrever para alguém sobre outro assunto',
  ],
  helpers: ['Alguém que mora com você ou perto', 'Alguém da família ou uma amizade de confiança'],
  saferHome: [
    'Ficar longe do que pode machucar',
    'Pedir que outra pessoa guarde essas coisas',
    'Ficar onde há outra pessoa',
    'Deixar qualquer decisão para outro dia',
  ],
};

export const CONTACT_NOTE_SUGGESTIONS = [
  'Atende de madrugada.',
  'Sabe que eu perco a fala.',
  'Prefere mensagem.',
  'Mora perto.',
];
