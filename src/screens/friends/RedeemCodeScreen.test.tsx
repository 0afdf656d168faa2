import { screen } from '@testing-library/react-native';

import { createFakeFriend } from '../../../dev/fakes/fakeFriendsApi';
import { createFullFriendList, seedFriends } from '../../../dev/seeds/seedFriends';
import { getRequests } from '../../../test/friendsCalls';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

const FIELD = 'Código da outra pessoa';
const friendsByCode = { B4N9TZ: createFakeFriend({ id: 'bia', nickname: 'Bia' }) };

async function submitCode(code, state = {}) {
  const app = await renderApp({
    tab: 'Friends',
    route: { name: 'RedeemCode' },
    setUp: seedFriends({ friendsByCode, ...state }),
  });
  await fillField(FIELD, code);
  await pressControl('Adicionar à lista');
  return app;
}

it('adds the owner of a code typed in lower case with spaces', async () => {
  const { services } = await submitCode(' b4n 9tz');

  expect(getRequests(services, 'redeemCode')).toEqual([{ code: 'B4N9TZ' }]);
  expect(screen.getByText('Bia está na sua lista.')).toBeOnTheScreen();
});

it('opens the added friend', async () => {
  await submitCode('B4N9TZ');

  await pressControl(/^Bia/);

  expect(screen.getByRole('heading', { name: 'Bia' })).toBeOnTheScreen();
});

it('refuses an eleventh friend', async () => {
  await submitCode('B4N9TZ', { friends: createFullFriendList() });

  expect(screen.getByText('Você já tem dez amigos.')).toBeOnTheScreen();
});

it('still lists ten friends after an eleventh code', async () => {
  await submitCode('B4N9TZ', { friends: createFullFriendList() });

  await pressControl('Voltar');

  expect(screen.getAllByRole('button', { name: /Na lista desde/ })).toHaveLength(10);
});

it('refuses a person who has ten friends', async () => {
  await submitCode('B4N9TZ', { failuresByName: { redeemCode: 'other_full' } });

  expect(screen.getByText('Essa pessoa já tem dez amigos.')).toBeOnTheScreen();
  expect(screen.queryByText(/Bia/)).toBeNull();
});

it.each([
  ['own_code', 'K7M2QX', {}, /Este é o seu próprio código/],
  ['not_found', 'ZZZZZZ', {}, /Este código não foi encontrado/],
  ['rate_limited', 'ZZZZZZ', { redeemCode: 'rate_limited' }, /neste celular ou nesta rede/],
])('explains %s and keeps the text', async (_errorCode, code, failuresByName, message) => {
  await submitCode(code, { failuresByName });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(code);
});

it('refuses a malformed code without a call', async () => {
  const { services } = await submitCode('B4N0');

  expect(screen.getByText(/nunca usa 0, 1, I, L ou O/)).toBeOnTheScreen();
  expect(getRequests(services, 'redeemCode')).toEqual([]);
});

it('removes the error when the text changes', async () => {
  await submitCode('ZZZZZZ');

  await fillField(FIELD, 'ZZZZZ');

  expect(screen.queryByText(/não foi encontrado|Confira o código/)).toBeNull();
});

it('keeps the text after Back', async () => {
  await submitCode('B4N');

  await pressControl('Voltar');
  await pressControl('Digitar um código');

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('B4N');
});
