import type { BuiltInCardId } from '../../src/domain/cards/builtInCards';
import type { AppContext, AppSetup } from '../prepareApp';
import { failReads, failWrites } from '../fakes/simulateFailures';
import type { Scenario, ScenarioStep } from './scenario';

const LIST_ROUTE: AppSetup['route'] = { name: 'Cards' };
const NEW_CARD_ROUTE: AppSetup['route'] = { name: 'CardEditor', params: {} };
const SHORT_TEXT = 'Vou descer no próximo ponto.';
const LONG_TEXT =
  'Tenho consulta com a Dra. Helena às 14h. A sala de espera tem barulho demais para mim. Vou esperar no corredor, perto do elevador. Por favor, venha me chamar pessoalmente quando for a minha vez.';

const WRITING_STEPS = [
  { press: 'Escrever' },
  { fill: 'Sua resposta', text: 'Moro na rua das Flores, 120.' },
];
const PAIN_STEPS = [
  { press: 'Cabeça' },
  { press: 'Barriga' },
  { press: 'Costas' },
  { press: 'Forte' },
];

function seedCards({ repositories }: AppContext): Promise<void> {
  return repositories.communicationCards.mergeRecords([
    { id: 'short', text: SHORT_TEXT },
    { id: 'long', text: LONG_TEXT },
  ]);
}

async function seedPinnedCards(context: AppContext): Promise<void> {
  await seedCards(context);
  await context.repositories.pinnedCardIds.updateValue(() => ['quiet', 'short']);
}

function seedPerson({ repositories }: AppContext): Promise<unknown> {
  return repositories.favoritePerson.updateValue(() => ({
    name: 'Mari',
    phone: '+5511912345678',
    photoId: null,
  }));
}

function createBuiltInScenario(
  name: string,
  cardId: BuiltInCardId,
  steps?: ScenarioStep[],
): Scenario {
  return { name, route: { name: 'CardDisplay', params: { cardId } }, steps };
}

function createDisplayScenario(name: string, text: string): Scenario {
  return { name, route: { name: 'CardDisplay', params: { text } } };
}

export const cardScenarios: Scenario[] = [
  { name: 'card-list', route: LIST_ROUTE },
  { name: 'card-list-own', route: LIST_ROUTE, setUp: seedCards },
  {
    name: 'card-list-read-failed',
    route: LIST_ROUTE,
    setUp: failReads(/communicationCards/),
  },
  { name: 'card-display', route: LIST_ROUTE, steps: [{ press: 'Não me toque' }] },
  createDisplayScenario('card-display-longest', LONG_TEXT),
  createDisplayScenario('card-display-long-word', 'Procuro o otorrinolaringologista.'),
  createDisplayScenario(
    'card-display-lines',
    'Moro na av. Paulista, 900\nApto. 12\nmaria.fernanda.oliveira@example.com',
  ),
  createBuiltInScenario('card-display-suicide', 'suicide'),
  createBuiltInScenario('card-display-turned', 'reaching', [{ press: 'Virar o texto' }]),
  {
    ...createBuiltInScenario('card-display-no-voice', 'time', [{ press: 'Falar em voz alta' }]),
    setUp({ services }) {
      services.speech.problem = 'noVoice';
    },
  },
  createBuiltInScenario('card-answer', 'yesOrNo', [{ press: 'Sim' }]),
  createBuiltInScenario('card-answer-repeated', 'yesOrNo', [
    { press: 'Não sei' },
    { press: 'Não sei' },
  ]),
  createBuiltInScenario('card-writing', 'write', WRITING_STEPS),
  createBuiltInScenario('card-writing-shown', 'write', [...WRITING_STEPS, { press: 'Mostrar' }]),
  createBuiltInScenario('card-pain', 'pain'),
  createBuiltInScenario('card-pain-chosen', 'pain', PAIN_STEPS),
  createBuiltInScenario('card-pain-enlarged', 'pain', [...PAIN_STEPS, { press: 'Ampliar' }]),
  createBuiltInScenario('card-call-empty', 'callPerson'),
  { ...createBuiltInScenario('card-call', 'callPerson'), setUp: seedPerson },
  {
    ...createBuiltInScenario('card-call-chooser', 'callPerson', [{ press: 'Outra pessoa' }]),
    setUp: seedPerson,
  },
  {
    name: 'card-list-from-crisis',
    route: { name: 'Cards', params: { isFromCrisis: true } },
    setUp: seedPinnedCards,
  },
  { name: 'card-pinned', route: { name: 'PinnedCards' }, setUp: seedPinnedCards },
  { name: 'card-editor-blank', route: NEW_CARD_ROUTE, steps: [{ press: 'Salvar' }] },
  {
    name: 'card-editor-save-failed',
    route: NEW_CARD_ROUTE,
    setUp: failWrites,
    steps: [{ fill: 'Texto do cartão', text: SHORT_TEXT }, { press: 'Salvar' }],
  },
  {
    name: 'card-editor-remove',
    route: LIST_ROUTE,
    setUp: seedCards,
    steps: [{ press: 'Editar' }, { press: 'Apagar este cartão' }],
  },
];
