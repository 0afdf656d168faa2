import type { AppContext } from '../prepareApp';
import { LONG_PERSON_NAME, seedFavoritePerson } from '../seeds/seedFavoritePerson';
import type { Scenario } from './scenario';

function throwError(): never {
  throw new Error('Simulated failure of a service');
}

function failDialer({ services }: AppContext): void {
  services.dialer.isFailing = true;
}

const route = { name: 'Crisis', params: {} } as const;

export const crisisScenarios: Scenario[] = [
  { name: 'crisis', route },
  { name: 'crisis-from-sos', route: { name: 'Crisis', params: { isDark: true } } },
  { name: 'crisis-from-answer', route: { name: 'Crisis', params: { reason: 'answer' } } },
  {
    name: 'crisis-from-text',
    route: { name: 'Crisis', params: { reason: 'unsavedText' } },
    setUp: seedFavoritePerson,
  },
  {
    name: 'crisis-long-name',
    route: { name: 'Crisis', params: { reason: 'answer' } },
    setUp: (context) => seedFavoritePerson(context, { name: LONG_PERSON_NAME }),
  },
  { name: 'crisis-with-person', route, setUp: seedFavoritePerson },
  { name: 'crisis-message', route, setUp: seedFavoritePerson, steps: [{ press: 'Escrever para' }] },
  { name: 'crisis-message-for-anyone', route, steps: [{ press: 'Escrever para' }] },
  { name: 'crisis-chat-opened', route, steps: [{ press: 'Chat do CVV' }] },
  { name: 'crisis-chat-failed', route, setUp: failDialer, steps: [{ press: 'Chat do CVV' }] },
  { name: 'crisis-188-failed', route, setUp: failDialer, steps: [{ press: 'Ligar para 188' }] },
  { name: 'crisis-192-failed', route, setUp: failDialer, steps: [{ press: 'Ligar para 192' }] },
  { name: 'crisis-breathing', route: { name: 'Breathing' }, steps: [{ waitMs: 2000 }] },
  {
    name: 'error-screen-without-navigator',
    setUp: ({ services }) => (services.screenPrivacy.coverAppSwitcher = throwError),
  },
  {
    name: 'error-screen',
    route: { name: 'Breathing' },
    setUp: ({ services }) => (services.keepAwake.keepScreenAwake = throwError),
  },
];
