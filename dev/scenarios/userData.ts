import { createPickedFile } from '../fakes/fakeFiles';
import { generateHistory, seedHistory } from '../seeds/generateHistory';
import { SAMPLE_PLAN, seedSafetyPlan } from '../seeds/seedSafetyPlan';
import { createFileText, type UserData } from '../seeds/userData';
import type { AppContext } from '../prepareApp';
import type { Scenario } from './scenario';

const EXPORT_STEPS = [{ press: 'Exportar arquivo' }];
const PICK_STEPS = [{ press: 'Escolher arquivo' }];
const RESTORE_STEPS = [...PICK_STEPS, { press: 'Restaurar' }];
const DELETE_STEPS = [{ press: 'Apagar tudo' }, { press: 'Sim, apagar tudo' }];

function offerFile({ services }: AppContext, data: UserData, isComplete = true): void {
  services.files.pickedFile = createPickedFile(createFileText(data, { isComplete }));
}

function offerHistory(context: AppContext): void {
  offerFile(context, generateHistory(120));
}

/** Seeds storage, and sets the picked file to a later export in which some texts differ. */
async function offerChangedHistory(context: AppContext): Promise<void> {
  const history = await seedHistory(context.repositories, 30);
  const firstEntries = history.moodEntries?.slice(0, 1) ?? [];
  for (const entry of firstEntries) {
    await context.repositories.moodEntries.saveRecord({ ...entry, note: 'O ônibus estava cheio.' });
  }
  const editedEntries = firstEntries.map((entry) => ({
    ...entry,
    updatedAt: '2027-01-11T12:00:00.000Z',
  }));
  offerFile(context, {
    ...history,
    companion: { species: 'duck', name: 'Tito', accessory: 8 },
    favoritePerson: { name: 'João', phone: '+5521998761234' },
    communicationCards: history.communicationCards?.map((card) => ({
      ...card,
      text: 'Preciso sair.',
    })),
    dailyMissions: history.dailyMissions?.map((mission, index) =>
      index === 0 ? { ...mission, customText: 'Liguei para a clínica' } : mission,
    ),
    moodEntries: [
      ...editedEntries,
      ...(history.moodEntries?.slice(1) ?? []),
      ...(generateHistory(4, { seed: 3 }).moodEntries ?? []),
    ],
  });
}

const exportScenarios: Scenario[] = [
  { name: 'data-export' },
  { name: 'data-export-shared', steps: EXPORT_STEPS },
  {
    name: 'data-export-damaged',
    setUp: ({ services }) => services.storage.values.set('aolado:moodEntries:2026-03', '{'),
    steps: EXPORT_STEPS,
  },
  {
    name: 'data-export-failed',
    setUp: ({ services }) => (services.files.isFailing = true),
    steps: EXPORT_STEPS,
  },
];

const restoreScenarios: Scenario[] = [
  { name: 'data-restore' },
  {
    name: 'data-restore-refused',
    setUp: ({ services }) =>
      (services.files.pickedFile = createPickedFile('{"format":"ao-lado-export"')),
    steps: PICK_STEPS,
  },
  { name: 'data-restore-review', setUp: offerHistory, steps: PICK_STEPS },
  {
    name: 'data-restore-first-run-long-names',
    isFirstRun: true,
    setUp(context) {
      const history = generateHistory(0);
      context.services.reminders.isPermissionGranted = false;
      const data = {
        ...history,
        settings: { nickname: 'Maria Eduarda Araújo', isReminderEnabled: true },
        companion: { ...history.companion, name: 'Senhor Pão de Queijo' },
        favoritePerson: {
          name: 'Maria Aparecida da Conceição Albuquerque',
          phone: '+5511987654321',
        },
        savedPhrases: [],
        communicationCards: [],
      };
      offerFile(context, data, false);
    },
    steps: PICK_STEPS,
  },
  {
    name: 'data-restore-failed',
    setUp(context) {
      offerHistory(context);
      context.services.storage.isFull = true;
    },
    steps: RESTORE_STEPS,
  },
  { name: 'data-restore-done', setUp: offerHistory, steps: RESTORE_STEPS },
  { name: 'data-restore-review-differences', setUp: offerChangedHistory, steps: PICK_STEPS },
  {
    name: 'data-restore-review-safety-plan',
    async setUp(context) {
      await seedSafetyPlan(context);
      offerFile(context, { safetyPlan: { ...SAMPLE_PLAN, warningSigns: [], contacts: [] } });
    },
    steps: PICK_STEPS,
  },
  { name: 'data-restore-done-partly', setUp: offerChangedHistory, steps: RESTORE_STEPS },
  {
    name: 'data-restore-review-nothing-new',
    setUp: async (context) => offerFile(context, await seedHistory(context.repositories, 3)),
    steps: PICK_STEPS,
  },
  {
    name: 'data-restore-done-first-run',
    isFirstRun: true,
    setUp(context) {
      context.services.reminders.isPermissionGranted = false;
      offerFile(context, { ...generateHistory(30), settings: { isReminderEnabled: true } });
    },
    steps: RESTORE_STEPS,
  },
  {
    name: 'data-restore-progress',
    setUp(context) {
      offerHistory(context);
      const { storage } = context.services;
      const { setItem } = storage;
      storage.setItem = (key, value) =>
        key.includes('practiceLogs') ? new Promise(() => undefined) : setItem(key, value);
    },
    steps: RESTORE_STEPS,
  },
];

const deletionScenarios: Scenario[] = [
  { name: 'data-delete' },
  { name: 'data-delete-confirmation', steps: DELETE_STEPS.slice(0, 1) },
  { name: 'data-delete-done', steps: DELETE_STEPS },
  {
    name: 'data-delete-offline',
    setUp: ({ services }) => services.network.setOnline(false),
    steps: DELETE_STEPS,
  },
  {
    name: 'data-delete-server-in-progress',
    setUp: ({ services }) =>
      (services.friendsApi.deleteAccount = () => new Promise(() => undefined)),
    steps: DELETE_STEPS,
  },
  {
    name: 'data-delete-server-failed',
    setUp: ({ services }) => (services.friendsApi.state.failure = 'unreachable'),
    steps: DELETE_STEPS,
  },
  {
    name: 'data-delete-failed',
    setUp({ services }) {
      services.mediaStore.removeAll = () => Promise.reject(new Error('Simulated removal failure'));
    },
    steps: DELETE_STEPS,
  },
];

function openRoute(name: 'Export' | 'Restore' | 'DeleteAll', scenarios: Scenario[]): Scenario[] {
  return scenarios.map((scenario) => ({ ...scenario, route: { name } }));
}

export const userDataScenarios: Scenario[] = [
  { name: 'data-change-phone', route: { name: 'ChangePhone' } },
  {
    name: 'data-last-export',
    route: { name: 'Settings' },
    setUp: ({ repositories }) =>
      repositories.lastExportedAt.updateValue(() => '2026-11-03T12:00:00.000Z'),
  },
  ...openRoute('Export', exportScenarios),
  ...openRoute('Restore', restoreScenarios),
  ...openRoute('DeleteAll', deletionScenarios),
];
