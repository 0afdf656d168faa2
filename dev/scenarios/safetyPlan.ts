import { failReads } from '../fakes/simulateFailures';
import { seedSafetyPlan } from '../seeds/seedSafetyPlan';
import type { Scenario } from './scenario';

const planRoute = { name: 'SafetyPlan' } as const;
const editorRoute = { name: 'SafetyPlanEditor' } as const;
const writtenPlan = { route: planRoute, setUp: seedSafetyPlan };

export const safetyPlanScenarios: Scenario[] = [
  { name: 'plan-empty', route: planRoute },
  { name: 'plan-empty-whole', route: planRoute, steps: [{ press: 'Ver o plano inteiro' }] },
  { name: 'plan-read-failed', route: planRoute, setUp: failReads(/safetyPlan/) },
  { name: 'plan-coping', ...writtenPlan, steps: [{ press: 'Passo 2' }] },
  { name: 'plan-helpers', ...writtenPlan, steps: [{ press: 'Passo 4' }] },
  {
    name: 'plan-message',
    ...writtenPlan,
    steps: [{ press: 'Passo 4' }, { press: 'Escrever para Rafa' }],
  },
  { name: 'plan-services', ...writtenPlan, steps: [{ press: 'Passo 5' }] },
  {
    name: 'plan-communication',
    ...writtenPlan,
    steps: [{ press: 'Passo 6' }, { press: 'Próxima parte' }],
  },
  { name: 'plan-editor', route: editorRoute, setUp: seedSafetyPlan },
  {
    name: 'plan-editor-pdf-failed',
    route: { ...editorRoute, params: { isDark: true } },
    setUp: ({ services }) => (services.files.isFailing = true),
    steps: [{ press: 'Criar PDF' }],
  },
  {
    name: 'plan-part',
    route: { name: 'SafetyPlanPart', params: { partId: 'warningSigns' } },
    steps: [{ press: 'Adicionar: Perco a fala' }],
  },
  {
    name: 'plan-part-contacts-full',
    route: { name: 'SafetyPlanPart', params: { partId: 'helpers' } },
    setUp: seedSafetyPlan,
    steps: [{ press: 'Adicionar um contato' }],
  },
  {
    name: 'plan-contact',
    route: { name: 'SafetyPlanContact', params: { stepId: 'helpers', contactId: 'contact-2' } },
    setUp: seedSafetyPlan,
  },
];
