import { translate } from './translate';

it.each(['%{name}', '$&', '<b>', '_#$#_'])('keeps the user text %s as typed', (nickname) => {
  expect(translate('home.greetingWithNickname', { nickname, name: 'x' })).toBe(`Olá, ${nickname}.`);
});

it.each([
  [0, 'Nenhuma situação vista'],
  [1, '1 situação vista'],
  [2, '2 situações vistas'],
])('selects the plural form for count %d', (count, expectedText) => {
  expect(translate('practice.seenCount', { count })).toBe(expectedText);
});
