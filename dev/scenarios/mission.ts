import { getLocalDate } from '../../src/domain/common/dates';
import { getMissions } from '../../src/content/bundledContent';
import type { DailyMission } from '../../src/schemas/dailyMission';
import type { AppSetup } from '../prepareApp';
import { failReads, failWrites } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

const LONG_CUSTOM_TEXT =
  'Estou organizando minha coleção de mapas antigos por região e por década, com intervalos para beber água e descansar do barulho da obra.';

const FIELD_LABEL = 'O que você está fazendo?';

const route = { name: 'Mission' } as const;
const openForm = { press: 'Já estou fazendo algo que conta' };
const saveForm = { press: 'Salvar como feita' };
const crisisText = { fill: FIELD_LABEL, text: 'Quero morrer' };
const longestMission = getMissions().reduce((longest, mission) =>
  mission.text.length > longest.text.length ? mission : longest,
);

function seedToday(fields: Partial<DailyMission>): AppSetup['setUp'] {
  return ({ services, repositories }) =>
    repositories.dailyMissions.saveRecord({
      date: getLocalDate(services.clock.getNow()),
      missionId: null,
      customText: null,
      status: 'open',
      swaps: 0,
      ...fields,
    });
}

export const missionScenarios: Scenario[] = [
  { name: 'mission', route },
  { name: 'mission-swapped', route, steps: [{ press: 'Média' }, { press: 'Trocar' }] },
  { name: 'mission-longest', route, setUp: seedToday({ missionId: longestMission.id }) },
  { name: 'mission-done', route, steps: [{ press: 'Marcar como feita' }, { waitMs: 1000 }] },
  { name: 'mission-custom', route, steps: [openForm] },
  { name: 'mission-custom-blank', route, steps: [openForm, saveForm] },
  {
    name: 'mission-custom-restored',
    route,
    steps: [
      openForm,
      { fill: FIELD_LABEL, text: 'Lavando a louça' },
      { press: 'Voltar' },
      openForm,
    ],
  },
  { name: 'mission-custom-offer', route, steps: [openForm, crisisText] },
  {
    name: 'mission-custom-after-crisis',
    route,
    steps: [openForm, crisisText, saveForm, { press: 'Agora não' }],
  },
  {
    name: 'mission-custom-done',
    route,
    setUp: seedToday({ customText: LONG_CUSTOM_TEXT, status: 'done' }),
  },
  {
    name: 'mission-save-failed',
    route,
    setUp: failWrites,
    steps: [{ press: 'Marcar como feita' }],
  },
  {
    name: 'mission-read-failed',
    route,
    setUp: failReads(/dailyMissions/),
  },
  { name: 'mission-home-open', setUp: seedToday({ missionId: longestMission.id }) },
  { name: 'mission-home-done', setUp: seedToday({ missionId: 'light-001', status: 'done' }) },
];
