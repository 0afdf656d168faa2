import { getStem, listContentWords, splitWords } from './portuguese';

it('splits text into words without case, accents or punctuation', () => {
  expect(splitWords('Ônibus LOTADO, e-mail às 9h?')).toEqual([
    'onibus',
    'lotado',
    'e',
    'mail',
    'as',
    '9h',
  ]);
});

it.each([
  ['reunioes', 'reuniao'],
  ['mensagens', 'mensagem'],
  ['professores', 'professora'],
  ['papeis', 'papel'],
  ['maes', 'mae'],
  ['meses', 'mes'],
  ['amigas', 'amigo'],
  ['perdi', 'perdeu'],
  ['cheguei', 'chegando'],
  ['acho', 'achar'],
  ['errei', 'errado'],
  ['durmo', 'dormir'],
  ['cancelamento', 'cancelar'],
])('gives %s the stem of %s', (word, inflection) => {
  expect(getStem(word)).toBe(getStem(inflection));
});

it.each([
  ['mae', 'mao'],
  ['pai', 'pao'],
  ['dente', 'dentista'],
  ['casa', 'casamento'],
  ['medico', 'medicamento'],
  ['conta', 'contar'],
])('keeps %s apart from %s', (word, otherWord) => {
  expect(getStem(word)).not.toBe(getStem(otherWord));
});

it('drops the stop words of a sentence', () => {
  expect(listContentWords('Eu tenho q ir ao dentista amanhã')).toEqual(['ir', 'dentista']);
});

it('keeps a negation', () => {
  expect(listContentWords('Não gosto de abraço')).toEqual(['nao', 'gosto', 'abraco']);
});
