import { PHRASE_TEXT_MAX_LENGTH } from '../../constants/limits';
import { getSituations } from '../../content/bundledContent';
import { THEME_IDS } from '../../schemas/content';
import { createPhraseId, getResponseWords } from './phrases';

it.each([
  ['Pergunto: “Pode repetir?”', ['Pode repetir?']],
  ['Digo “Já volto” e saio.', ['Já volto.']],
  ['Digo “Valeu” e depois escrevo: “Gostei muito.”', ['Valeu.', 'Gostei muito.']],
  ['Trato o “ok” como um sim: “Combinado.”', ['Combinado.']],
])('takes the speech of %s', (responseText, parts) => {
  expect(getResponseWords(responseText)).toEqual({ source: 'quoted', parts });
});

it.each(['Coloco os fones.', 'Marco “pedido errado” no aplicativo.'])(
  'keeps the whole action %s',
  (responseText) => {
    expect(getResponseWords(responseText)).toEqual({ source: 'action', parts: [responseText] });
  },
);

it('gives every bundled response words that fit the rewrite field', () => {
  const lengths = THEME_IDS.flatMap(getSituations)
    .flatMap(({ options }) => options)
    .map(({ text }) => getResponseWords(text).parts.join(' ').length);

  expect(Math.min(...lengths)).toBeGreaterThan(1);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(PHRASE_TEXT_MAX_LENGTH);
});

it('keeps the format 1 id for the phrase of a response', () => {
  expect(createPhraseId({ situationId: 'work-001', optionIndex: 2 })).toBe('work-001:2');
});
