import type { Scenario } from './scenario';

const route = { name: 'Search' } as const;
const INDEX_BUILD_MS = 2000;

function createQueryScenario(name: string, text: string): Scenario {
  return {
    name,
    route,
    steps: [{ fill: 'Buscar uma situação', text }, { waitMs: INDEX_BUILD_MS }],
  };
}

export const searchScenarios: Scenario[] = [
  { name: 'search-empty', route },
  createQueryScenario('search-results', 'tenho dentista amanhã'),
  createQueryScenario('search-sensitive', 'assédio'),
  createQueryScenario('search-no-match', 'xilofone'),
  createQueryScenario('search-crisis', 'não quero mais viver'),
];
