import { failReads } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

export const homeScenarios: Scenario[] = [
  {
    name: 'home',
    setUp: ({ repositories }) => repositories.settings.writeFields({ nickname: 'Ana' }),
  },
  {
    name: 'home-long-names',
    async setUp({ repositories }) {
      await repositories.settings.writeFields({ nickname: 'Maria Aparecida Lima' });
      await repositories.companion.writeFields({ species: 'duck', name: 'Senhor Pato da Silva' });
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
