import { LONG_PERSON_NAME, seedFavoritePerson } from '../seeds/seedFavoritePerson';
import { failWrites } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

const reminderRoute = { name: 'Reminder' } as const;

export const settingsScenarios: Scenario[] = [
  { name: 'settings', route: { name: 'Settings' } },
  {
    name: 'settings-long-names',
    route: { name: 'Settings' },
    async setUp(context) {
      const nickname = 'Ana Carolina Machado';
      await context.repositories.settings.writeFields({ nickname, isReminderEnabled: true });
      await seedFavoritePerson(context, { name: LONG_PERSON_NAME });
    },
  },
  {
    name: 'settings-nickname',
    route: { name: 'Nickname' },
    steps: [{ fill: 'Apelido', text: 'Ana' }],
  },
  { name: 'settings-comfort', route: { name: 'Comfort' } },
  {
    name: 'settings-comfort-muted',
    route: { name: 'Comfort' },
    steps: [{ press: 'Cores suaves' }, { press: 'Mais espaço entre linhas' }],
  },
  {
    name: 'settings-muted-home',
    setUp: ({ repositories }) =>
      repositories.settings.writeFields({ isPaletteMuted: true, isLineSpacingWide: true }),
  },
  {
    name: 'settings-comfort-speaking',
    route: { name: 'Comfort' },
    steps: [{ press: 'Ouvir um exemplo' }],
  },
  {
    name: 'settings-comfort-no-voice',
    route: { name: 'Comfort' },
    setUp: ({ services }) => (services.speech.problem = 'noVoice'),
    steps: [{ press: 'Ouvir um exemplo' }],
  },
  {
    name: 'settings-comfort-save-failed',
    route: { name: 'Comfort' },
    setUp: failWrites,
    steps: [{ press: 'Movimento' }],
  },
  { name: 'settings-reminder', route: reminderRoute, steps: [{ press: 'Lembrete da missão' }] },
  {
    name: 'settings-reminder-denied',
    route: reminderRoute,
    setUp: ({ services }) => (services.reminders.isPermissionGranted = false),
    steps: [{ press: 'Lembrete da missão' }],
  },
  { name: 'settings-about', route: { name: 'About' } },
];
