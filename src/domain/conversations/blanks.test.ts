import { fillBlanks } from './blanks';

it.each([
  ['inserts a value', 'Vou[ para {a}].', 'casa', 'Vou para casa.'],
  ['drops the segment of an empty blank', 'Vou[ para {a}].', '', 'Vou.'],
  ['uses the fallback of an empty blank', 'Quero [{a}|ajuda].', '', 'Quero ajuda.'],
  ['treats punctuation as empty', 'Quero [{a}|ajuda].', '...', 'Quero ajuda.'],
  ['capitalizes a sentence', '[{a}, oi|Oi].', 'mãe', 'Mãe, oi.'],
  ['removes trailing punctuation', 'Vou[ para {a}].', 'casa.', 'Vou para casa.'],
  ['removes a repeated word', 'Falo[ com {a}].', 'Com a médica', 'Falo com a médica.'],
  ['contracts an article', 'Preciso de [{a}|tempo].', 'o fone', 'Preciso do fone.'],
  ['removes a currency symbol', 'São[ {a} reais].', 'R$ 20', 'São 20 reais.'],
  ['removes a currency name', 'São[ {a} reais].', '20 Reais', 'São 20 reais.'],
  ['keeps markup in a value as text', 'Li[ {a}].', '[{a}|b] $& <i>', 'Li [{a}|b] $& <i>.'],
])('%s', (_behavior, pattern, value, expectedText) => {
  expect(fillBlanks(pattern, { a: value })).toBe(expectedText);
});
