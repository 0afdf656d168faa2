import { failWrites } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

export const firstRunScenarios: Scenario[] = [
  { name: 'first-run-welcome', isFirstRun: true },
  {
    name: 'first-run-nickname',
    isFirstRun: true,
    route: { name: 'FirstRunNickname' },
    steps: [{ fill: 'Apelido', text: 'Ana' }],
  },
  {
    name: 'first-run-nickname-too-long',
    isFirstRun: true,
    route: { name: 'FirstRunNickname' },
    steps: [{ fill: 'Apelido', text: 'Um apelido comprido demais' }],
  },
  {
    name: 'first-run-species',
    isFirstRun: true,
    route: { name: 'FirstRunSpecies', params: { nickname: 'Ana' } },
    steps: [{ press: 'Gato' }],
  },
  {
    name: 'first-run-unbroken-nickname',
    isFirstRun: true,
    route: { name: 'FirstRunSpecies', params: { nickname: 'Mariaeduardafernanda' } },
    steps: [{ press: 'Ir para o Início' }],
  },
  {
    name: 'first-run-save-failed',
    isFirstRun: true,
    route: { name: 'FirstRunSpecies', params: { nickname: 'Ana' } },
    setUp: failWrites,
    steps: [{ press: 'Ir para o Início' }],
  },
];
