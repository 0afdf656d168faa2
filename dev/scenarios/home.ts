import { failReads } from '../simulateFailures';
import type { Scenario } from './scenario';

export const homeScenarios: Scenario[] = [
  { name: 'home', setUp: ({ repositories }) => repositories.settings.write({ nickname: 'Ana' }) },
  {
    name: 'home-long-names',
    async setUp({ repositories }) {
      await repositories.settings.write({ nickname: 'Maria Aparecida Lima' });
      await repositories.companion.write({ species: 'duck', name: 'Senhor Pato da Silva' });
    },
  },
  {
    name: 'home-read-failed',
    setUp: failReads(/companion/),
  },
  {
    name: 'home-damaged-data',
    setUp: ({ services }) => services.storage.setItem('aolado:companion', '{"version":1,"da'),
  },
];
