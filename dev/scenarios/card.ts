import type { AppContext, AppSetup } from '../prepareApp';
import { failReads, failWrites } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

const LIST_ROUTE: AppSetup['route'] = { name: 'Cards' };
const NEW_CARD_ROUTE: AppSetup['route'] = { name: 'CardEditor', params: {} };
const SHORT_TEXT = 'Vou descer no próximo ponto.';
const LONG_TEXT =
  'Tenho consulta com a Dra. Helena às 14h. A sala de espera tem barulho demais para mim. Vou esperar no corredor, perto do elevador. Por favor, venha me chamar pessoalmente quando for a minha vez.';

function seedCards({ repositories }: AppContext): Promise<void> {
  return repositories.communicationCards.mergeRecords([
    { id: 'short', text: SHORT_TEXT },
    { id: 'long', text: LONG_TEXT },
  ]);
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
