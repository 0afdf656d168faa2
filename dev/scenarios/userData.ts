import { createExportFile, serializeExportFile } from '../../src/domain/userData/exportFile';
import type { UserData } from '../../src/schemas/exportFile';
import { createPickedFile } from '../fakes/fakeFiles';
import { generateHistory } from '../seeds/generateHistory';
import type { AppContext } from '../prepareApp';
import type { Scenario } from './scenario';

const EXPORT_STEPS = [{ press: 'Exportar arquivo' }];
const PICK_STEPS = [{ press: 'Escolher arquivo' }];
const RESTORE_STEPS = [...PICK_STEPS, { press: 'Restaurar' }];
const DELETE_STEPS = [{ press: 'Apagar tudo' }, { press: 'Sim, apagar tudo' }];

function offerFile({ services }: AppContext, data: UserData, isComplete = true): void {
  const file = createExportFile(data, services.clock.getNow(), isComplete);
  services.files.pickedFile = createPickedFile(serializeExportFile(file));
}

function offerHistory(context: AppContext): void {
  offerFile(context, generateHistory(120));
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
  ...openRoute('Export', exportScenarios),
  ...openRoute('Restore', restoreScenarios),
  ...openRoute('DeleteAll', deletionScenarios),
];
