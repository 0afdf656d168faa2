import { PHRASE_TEXT_MAX_LENGTH } from '../../constants/limits';
import { getSituations } from '../../content/bundledContent';
import { THEME_IDS } from '../../schemas/content';
import { getPhraseWords } from './phrases';

it.each([
  ['Pergunto: “Pode repetir?”', ['Pode repetir?']],
  ['Digo “Já volto” e saio.', ['Já volto.']],
  ['Digo “Valeu” e depois escrevo: “Gostei muito.”', ['Valeu.', 'Gostei muito.']],
  ['Trato o “ok” como um sim: “Combinado.”', ['Combinado.']],
])('takes the speech of %s', (responseText, parts) => {
  expect(getPhraseWords(responseText, null)).toEqual({ source: 'quoted', parts });
});

it.each(['Coloco os fones.', 'Marco “pedido errado” no aplicativo.'])(
  'keeps the whole action %s',
  (responseText) => {
    expect(getPhraseWords(responseText, null)).toEqual({ source: 'action', parts: [responseText] });
  },
);

it('keeps a rewrite as it was typed, quotation marks included', () => {
  expect(getPhraseWords('Digo “Oi”.', 'Prefiro “Ana”').parts).toEqual(['Prefiro “Ana”']);
});

it('gives every bundled response words that fit the rewrite field', () => {
  const lengths = THEME_IDS.flatMap(getSituations)
    .flatMap(({ options }) => options)
    .map(({ text }) => getPhraseWords(text, null).parts.join(' ').length);

  expect(Math.min(...lengths)).toBeGreaterThan(1);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(PHRASE_TEXT_MAX_LENGTH);
});
