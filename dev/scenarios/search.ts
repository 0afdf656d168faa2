import { seedConversations } from '../seeds/seedConversations';
import type { Scenario } from './scenario';

const route = { name: 'Search' } as const;
/** The results follow the field in a deferred render. */
const RENDER_DELAY_MS = 500;

function createQueryScenario(name: string, text: string): Scenario {
  return {
    name,
    route,
    steps: [{ fill: 'Buscar uma situação', text }, { waitMs: RENDER_DELAY_MS }],
  };
}

export const searchScenarios: Scenario[] = [
  { name: 'search-empty', route },
  createQueryScenario('search-results', 'tenho dentista amanhã'),
  createQueryScenario('search-sensitive', 'assédio'),
  createQueryScenario('search-tool', 'cartão'),
  {
    ...createQueryScenario('search-conversations', 'remarcar consulta'),
    setUp: seedConversations({}),
  },
  createQueryScenario('search-incomplete', 'o que eu'),
  createQueryScenario('search-too-long', 'a'.repeat(400)),
  createQueryScenario('search-concern', 'só queria sumir'),
  createQueryScenario('search-no-match', 'xilofone'),
  createQueryScenario('search-crisis', 'não quero mais viver'),
];
