import { failReads, failWrites } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

const route = { name: 'CompanionEditor' } as const;

export const companionScenarios: Scenario[] = [
  { name: 'companion-editor', route },
  { name: 'companion-accessories', route, steps: [{ press: 'Acessório' }, { press: 'Cordão' }] },
  {
    name: 'companion-long-name',
    route,
    setUp: ({ repositories }) =>
      repositories.companion.writeFields({ species: 'duck', fur: 5, name: 'Bartolomeu Magalhães' }),
    steps: [{ press: 'Acessório' }],
  },
  {
    name: 'companion-save-failed',
    route,
    setUp: failWrites,
    steps: [{ press: 'Gato' }],
  },
  {
    name: 'companion-read-failed',
    route,
    setUp: failReads(/companion/),
  },
  { name: 'companion-name', route: { name: 'CompanionName' } },
];
