import { screen } from '@testing-library/react-native';

import { createFakeFriend, createFakeProfile } from '../../../dev/fakes/fakeFriendsApi';
import { seedFriends } from '../../../dev/seeds/seedFriends';
import { getRequests, loseNextResponse } from '../../../test/friendsCalls';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { POLL_INTERVAL_MS, POLL_MAX_COUNT } from '../../components/friends/JoinedFriends';
import { parseInviteCode } from '../../domain/friends/friends';

function openCode(state = {}) {
  return renderApp({ tab: 'Friends', route: { name: 'InviteCode' }, setUp: seedFriends(state) });
}

async function regenerateCode() {
  await pressControl('Trocar o código');
  await pressControl('Trocar');
}

it('shows the code, its expiry, and that anyone who has it can become a friend', async () => {
  await openCode();

  expect(screen.getByRole('img', { name: 'K 7 M 2 Q X' })).toBeOnTheScreen();
  expect(screen.getByText(/Vale até 16 de janeiro às 14:30/)).toBeOnTheScreen();
  expect(screen.getByText(/Qualquer pessoa que tiver este código/)).toBeOnTheScreen();
});

it('copies the code', async () => {
  const { services } = await openCode();

  await pressControl('Copiar');

  expect(services.textSharing.copiedTexts).toEqual(['K7M2QX']);
});

describe('the invitation', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_STORE_URL);

  async function shareInvitation(inviteCode: string) {
    const { services } = await openCode({ profile: createFakeProfile({ inviteCode }) });
    await pressControl('Enviar');
    return services.textSharing.sharedTexts[0];
  }

  it('states what the app is, and the code field accepts it', async () => {
    const message = await shareInvitation('K7M2QX');

    expect(message).toMatch(/Ao Lado, um app gratuito.*Digitar um código”\.$/);
    expect(parseInviteCode(message)).toBe('K7M2QX');
  });

  it('ends with the store link when one is configured', async () => {
    process.env.EXPO_PUBLIC_STORE_URL = 'https://example.com/app/ab2cd3';

    const message = await shareInvitation('KMXQTZ');

    expect(message).toMatch(/Para instalar: https:\/\/example.com\/app\/ab2cd3$/);
    expect(parseInviteCode(message)).toBe('KMXQTZ');
  });
});

describe('an expired code', () => {
  const profile = createFakeProfile({ inviteCodeExpiresAt: '2027-01-10T12:00:00.000Z' });

  it('is renewed without a tap', async () => {
    const { services } = await openCode({ profile });

    expect(screen.getByRole('img', { name: 'R 4 T 8 W 2' })).toBeOnTheScreen();
    expect(screen.getByText(/Vale até 18 de janeiro/)).toBeOnTheScreen();
    expect(getRequests(services, 'regenerateCode')).toEqual([{ onlyIfExpired: true }]);
  });

  it('cannot be shared while its renewal fails', async () => {
    const { services } = await openCode({ profile, failuresByName: { regenerateCode: 'timeout' } });

    expect(screen.getByText(/Seu código venceu/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enviar' })).toBeNull();
    expect(getRequests(services, 'regenerateCode')).toHaveLength(1);
  });
});

describe('regeneration', () => {
  it('makes no call before the confirmation', async () => {
    const { services } = await openCode();

    await pressControl('Trocar o código');

    expect(getRequests(services, 'regenerateCode')).toEqual([]);
  });

  it('shows the new code and names the previous one', async () => {
    await openCode();

    await regenerateCode();

    expect(screen.getByRole('img', { name: 'R 4 T 8 W 2' })).toBeOnTheScreen();
    expect(screen.getByText(/O anterior, K7M2QX, não funciona mais/)).toBeOnTheScreen();
  });

  it('reuses the requestId on a retry', async () => {
    const { services } = await openCode({ failuresByName: { regenerateCode: 'timeout' } });
    await regenerateCode();

    await pressControl('Tentar de novo');

    const [first, second] = getRequests(services, 'regenerateCode');
    expect(first).toEqual({ requestId: expect.any(String) });
    expect(second).toEqual(first);
    expect(screen.queryByText(/Código trocado/)).toBeNull();
  });

  it('has a new requestId after a lost response and a return to the screen', async () => {
    const { services } = await openCode();
    loseNextResponse(services, 'regenerateCode');
    await regenerateCode();
    await pressControl('Voltar');
    await pressControl('Meu código');

    await regenerateCode();

    const [first, second] = getRequests(services, 'regenerateCode');
    expect(second.requestId).not.toBe(first.requestId);
    expect(screen.getByText(/O anterior, R4T8W2, não funciona mais/)).toBeOnTheScreen();
  });
});

describe('polling', () => {
  const LONG_WAIT_MS = 2 * POLL_MAX_COUNT * POLL_INTERVAL_MS;

  it('shows a person who joins', async () => {
    const { services } = await openCode({ friends: [] });
    services.friendsApi.state.friends = [createFakeFriend({ isAddedBySelf: false })];

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('Rafa entrou na sua lista.')).toBeOnTheScreen();
  });

  it('stops after POLL_MAX_COUNT calls', async () => {
    const { services } = await openCode();

    await advanceTime(LONG_WAIT_MS);

    expect(getRequests(services, 'listFriends')).toHaveLength(1 + POLL_MAX_COUNT);
  });

  it('stops when the screen closes', async () => {
    const { services } = await openCode();

    await pressControl('Voltar');
    await advanceTime(LONG_WAIT_MS);

    expect(getRequests(services, 'listFriends')).toHaveLength(1);
  });
});
