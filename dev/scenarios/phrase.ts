import { findSituation } from '../../src/content/bundledContent';
import type { Phrase } from '../../src/schemas/ownPhrase';
import { OWN_PHRASE, PHRASES, seedPhrases } from '../seeds/seedPhrases';
import { failReads, failWrites } from '../fakes/simulateFailures';
import type { Scenario, ScenarioStep } from './scenario';

const listRoute = { name: 'Phrases' } as const;
const situationRoute = {
  name: 'Situation',
  params: { situationId: 'health-002' },
} as const;
const openResponse = { press: findSituation('health-002')?.options[0]?.text ?? '' };
const seedAllPhrases = seedPhrases(OWN_PHRASE, ...Object.values(PHRASES).reverse());
const saveSteps = [openResponse, { press: 'Guardar em Minhas frases' }];

function createPhraseScenario(name: string, phrase: Phrase, steps?: ScenarioStep[]): Scenario {
  const route = { name: 'Phrase', params: { phraseId: phrase.id } } as const;
  return { name, route, setUp: seedPhrases(phrase), steps };
}

export const phraseScenarios: Scenario[] = [
  { name: 'phrase-save', route: situationRoute, steps: [openResponse] },
  { name: 'phrase-saved', route: situationRoute, steps: saveSteps },
  {
    name: 'phrase-save-failed',
    route: situationRoute,
    setUp: failWrites,
    steps: saveSteps,
  },
  { name: 'phrase-list-empty', route: listRoute },
  {
    name: 'phrase-list',
    route: listRoute,
    setUp: seedAllPhrases,
  },
  {
    name: 'phrase-search-empty',
    route: listRoute,
    setUp: seedAllPhrases,
    steps: [{ fill: 'Buscar nas frases', text: 'bicicleta' }],
  },
  { name: 'phrase-order', route: { name: 'PhraseOrder' }, setUp: seedAllPhrases },
  { name: 'phrase-new', route: listRoute, steps: [{ press: 'Escrever uma frase' }] },
  createPhraseScenario('phrase-own', OWN_PHRASE),
  {
    name: 'phrase-list-read-failed',
    route: listRoute,
    setUp: failReads(/savedPhrases/),
  },
  createPhraseScenario('phrase-copied', PHRASES.quoted, [{ press: 'Copiar' }]),
  createPhraseScenario('phrase-action', PHRASES.action),
  createPhraseScenario('phrase-follow-up', PHRASES.followUp),
  createPhraseScenario('phrase-situation', PHRASES.twoParts, [{ press: 'Abrir a situação' }]),
  createPhraseScenario('phrase-two-parts', PHRASES.twoParts),
  createPhraseScenario('phrase-sensitive', PHRASES.sensitive),
  createPhraseScenario('phrase-remove', PHRASES.rewritten, [{ press: 'Remover da lista' }]),
  createPhraseScenario('phrase-editor', PHRASES.rewritten, [{ press: 'Reescrever' }]),
];
