import type { Scenario } from './scenario';

function throwError(): never {
  throw new Error('Simulated failure of a service');
}

export const crisisScenarios: Scenario[] = [
  { name: 'crisis', route: { name: 'Crisis', params: {} } },
  { name: 'crisis-from-sos', route: { name: 'Crisis', params: { isDark: true } } },
  { name: 'crisis-from-answer', route: { name: 'Crisis', params: { reason: 'answer' } } },
  {
    name: 'crisis-dialer-failed',
    route: { name: 'Crisis', params: {} },
    setUp: ({ services }) => (services.dialer.isFailing = true),
    steps: [{ press: 'Ligar para 188' }],
  },
  { name: 'crisis-breathing', route: { name: 'Breathing' }, steps: [{ waitMs: 2000 }] },
  {
    name: 'error-screen-without-navigator',
    setUp: ({ services }) => (services.reminders.onOpen = throwError),
  },
  {
    name: 'error-screen',
    route: { name: 'Breathing' },
    setUp: ({ services }) => (services.keepAwake.keepScreenAwake = throwError),
  },
];
