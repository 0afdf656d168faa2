import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeFriend, createFakeSignal } from '../../../dev/fakes/fakeFriendsApi';
import { seedFriends } from '../../../dev/seeds/seedFriends';
import { delayNextResponse, getRequests } from '../../../test/friendsCalls';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { getPresets } from '../../content/bundledContent';
import { RETRY_WINDOW_MS } from '../../stores/friendsClient';

const PAW_BUTTON = 'Mandar um toque de pata';
const presets = getPresets();
const rafa = createFakeFriend();

function openFriend(state = {}) {
  const route = { name: 'Friend', params: { friendId: rafa.id } };
  return renderApp({ tab: 'Friends', route, setUp: seedFriends(state) });
}

describe('a paw', () => {
  it('is sent once by a double tap', async () => {
    const { services } = await openFriend();

    fireEvent.press(screen.getByRole('button', { name: PAW_BUTTON }));
    await advanceTime(100);
    await pressControl(PAW_BUTTON);

    expect(getRequests(services, 'sendPaw')).toMatchObject([{ friendId: rafa.id }]);
    expect(screen.getByText('Toque de pata enviado hoje às 9:41.')).toBeOnTheScreen();
  });

  it('states its limit when it is rate_limited', async () => {
    await openFriend({ failuresByName: { sendPaw: 'rate_limited' } });

    await pressControl(PAW_BUTTON);

    expect(screen.getByText(/um toque de pata por minuto/)).toBeOnTheScreen();
    expect(screen.queryByText(/enviado/)).toBeNull();
  });

  it('reuses its requestId on a retry, and not after a success', async () => {
    const { services } = await openFriend({ failuresByName: { sendPaw: 'timeout' } });
    await pressControl(PAW_BUTTON);
    services.friendsApi.state.failuresByName = {};

    await pressControl('Tentar de novo');
    await pressControl(PAW_BUTTON);

    const [failed, retried, next] = getRequests(services, 'sendPaw');
    expect(retried.requestId).toBe(failed.requestId);
    expect(next.requestId).not.toBe(failed.requestId);
  });

  it('has a new requestId after the retry window', async () => {
    const { services } = await openFriend({ failuresByName: { sendPaw: 'timeout' } });
    await pressControl(PAW_BUTTON);

    await advanceTime(RETRY_WINDOW_MS);
    await pressControl(PAW_BUTTON);

    const [first, second] = getRequests(services, 'sendPaw');
    expect(second.requestId).not.toBe(first.requestId);
  });
});

describe('a preset', () => {
  it('is selected and then sent, under the line on emergencies', async () => {
    const { services } = await openFriend();
    expect(screen.getByText(/Rafa só vê ao abrir o app. Não use em emergências/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enviar a mensagem' })).toBeDisabled();

    await pressControl('Ver as 12 mensagens');
    await pressControl(presets[11].text, 'radio');
    expect(getRequests(services, 'sendPreset')).toEqual([]);
    await pressControl('Enviar a mensagem');

    expect(getRequests(services, 'sendPreset')).toMatchObject([{ friendId: 'rafa', presetId: 12 }]);
    expect(screen.getByText(/Mensagem enviada hoje às 9:41/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('stays selected after a failure, and shares no requestId with another preset', async () => {
    const { services } = await openFriend({ failuresByName: { sendPreset: 'unreachable' } });
    await pressControl(presets[0].text, 'radio');
    await pressControl('Enviar a mensagem');
    expect(screen.getByRole('radio', { name: presets[0].text })).toBeChecked();

    await pressControl('Tentar de novo');
    await pressControl(presets[1].text, 'radio');
    await pressControl('Enviar a mensagem');

    const [failed, retried, other] = getRequests(services, 'sendPreset');
    expect(retried).toEqual(failed);
    expect(other.requestId).not.toBe(failed.requestId);
  });
});

describe('the duo mission', () => {
  it('is marked and unmarked', async () => {
    await openFriend({ friends: [{ ...rafa, duo: { ...rafa.duo, isDoneByFriend: true } }] });
    expect(screen.getByText('Rafa fez')).toBeOnTheScreen();

    await pressControl('Marcar como feita');
    expect(screen.getByText('Você fez')).toBeOnTheScreen();
    await pressControl('Desmarcar');

    expect(screen.queryByText('Você fez')).toBeNull();
  });

  it('is replaced by that of the new date after duo_expired', async () => {
    const { services } = await openFriend({ failuresByName: { setDuoDone: 'duo_expired' } });
    const duo = { ...rafa.duo, id: 'duo-next', text: 'Abra a janela.' };
    services.friendsApi.state.friends = [{ ...rafa, duo }];

    await pressControl('Marcar como feita');

    expect(screen.getByText(/O dia mudou/)).toBeOnTheScreen();
    expect(screen.getByText(duo.text)).toBeOnTheScreen();
  });

  it('stays marked when an older listFriends response arrives', async () => {
    const { services } = await openFriend();
    const releaseResponse = delayNextResponse(services, 'listFriends');
    services.friendsApi.state.signals = [createFakeSignal()];
    act(() => services.lifecycle.setForeground(false));
    act(() => services.lifecycle.setForeground(true));
    await advanceTime();
    await pressControl('Marcar como feita');

    releaseResponse();
    await advanceTime();

    expect(screen.getByText('Um toque de pata')).toBeOnTheScreen();
    expect(screen.getByText('Você fez')).toBeOnTheScreen();
  });
});

it("lists this friend's signals, also a preset of a later release", async () => {
  const signals = [
    createFakeSignal({ id: 's1', kind: 'preset', presetId: 8 }),
    createFakeSignal({ id: 's2', friendId: 'bia', kind: 'preset', presetId: 9 }),
    createFakeSignal({ id: 's3', at: '2027-01-10T04:05:00.000Z' }),
    createFakeSignal({ id: 's4', at: '2027-01-08T15:00:00.000Z' }),
    createFakeSignal({ id: 's5', kind: 'preset', presetId: 99, at: '2027-01-07T15:00:00.000Z' }),
  ];
  await openFriend({ signals });

  await pressControl('Ver tudo (4)');

  expect(screen.getByText('Mandou uma mensagem hoje às 8:12.')).toBeOnTheScreen();
  expect(screen.getByText(presets[7].text)).toBeOnTheScreen();
  expect(screen.queryByText(presets[8].text)).toBeNull();
  expect(screen.getByText('ontem à 1:05')).toBeOnTheScreen();
  expect(screen.getByText('em 8 de janeiro às 12:00')).toBeOnTheScreen();
  expect(screen.getByText(/versão mais nova do app/)).toBeOnTheScreen();
});

describe('removal', () => {
  it('states its consequences first, then empties the list and changes the code', async () => {
    const { services } = await openFriend();

    await pressControl('Remover da lista');
    expect(screen.getByText(/sem nenhuma mensagem.*Seu código muda/)).toBeOnTheScreen();
    expect(getRequests(services, 'removeFriend')).toEqual([]);
    await pressControl('Remover');
    services.friendsApi.state.failure = 'hang';
    await pressControl('Voltar para a lista');

    expect(screen.getByRole('heading', { name: 'Sua lista está vazia.' })).toBeOnTheScreen();
    await pressControl('Meu código');
    expect(screen.getByRole('img', { name: 'R 4 T 8 W 2' })).toBeOnTheScreen();
  });

  it('by the other person is shown after the next action', async () => {
    const { services } = await openFriend();
    services.friendsApi.state.friends = [];

    await pressControl(PAW_BUTTON);

    expect(screen.getByRole('heading', { name: /não está mais na sua lista/ })).toBeOnTheScreen();
  });
});
