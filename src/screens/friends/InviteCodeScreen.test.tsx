import { screen } from '@testing-library/react-native';

import { seedFriends } from '../../../dev/seeds/seedFriends';
import { getRequests } from '../../../test/friendsCalls';
import { pressControl, renderApp } from '../../../test/renderApp';
import { parseInviteCode } from '../../domain/friends/friends';

const setup = { tab: 'Friends', route: { name: 'InviteCode' }, setUp: seedFriends() };

it('shows the code and says that anyone who has it can become a friend', async () => {
  await renderApp(setup);

  expect(screen.getByRole('img', { name: 'K 7 M 2 Q X' })).toBeOnTheScreen();
  expect(screen.getByText(/Qualquer pessoa que tiver este código/)).toBeOnTheScreen();
});

it('copies the code, and shares an invitation that the code field accepts', async () => {
  const { services } = await renderApp(setup);

  await pressControl('Copiar');
  await pressControl('Enviar');

  expect(services.textSharing.copiedTexts).toEqual(['K7M2QX']);
  expect(services.textSharing.sharedTexts.map(parseInviteCode)).toEqual(['K7M2QX']);
});

it('regenerates the code only after the confirmation', async () => {
  const { services } = await renderApp(setup);

  await pressControl('Trocar o código');
  expect(getRequests(services, 'regenerateCode')).toEqual([]);
  await pressControl('Trocar');

  expect(screen.getByRole('img', { name: 'R 4 T 8 W 2' })).toBeOnTheScreen();
  expect(screen.getByText(/Código trocado/)).toBeOnTheScreen();
});

it('reuses the requestId when a regeneration is retried', async () => {
  const { services } = await renderApp(setup);
  services.friendsApi.state.failure = 'timeout';
  await pressControl('Trocar o código');
  await pressControl('Trocar');
  expect(screen.queryByText(/Código trocado/)).toBeNull();
  services.friendsApi.state.failure = null;

  await pressControl('Tentar de novo');

  const [first, second] = getRequests(services, 'regenerateCode');
  expect(first).toEqual({ requestId: expect.any(String) });
  expect(second).toEqual(first);
});
