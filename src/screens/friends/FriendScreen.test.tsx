import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeFriend, createFakeSignal } from '../../../dev/fakes/fakeFriendsApi';
import { seedFriends } from '../../../dev/seeds/seedFriends';
import { delayNextResponse, getRequests, loseNextResponse } from '../../../test/friendsCalls';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { getPresets } from '../../content/bundledContent';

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

  it('does not show an earlier success beside a failure', async () => {
    const { services } = await openFriend();
    await pressControl(PAW_BUTTON);
    services.friendsApi.state.failuresByName.sendPaw = 'rate_limited';

    await pressControl(PAW_BUTTON);

    expect(screen.getByText(/um toque de pata por minuto/)).toBeOnTheScreen();
    expect(screen.queryByText(/enviado/)).toBeNull();
  });

  it('refreshes the list', async () => {
    const { services } = await openFriend();
    services.friendsApi.state.signals = [createFakeSignal()];

    await pressControl(PAW_BUTTON);

    expect(screen.getByText('Um toque de pata')).toBeOnTheScreen();
  });

  it('shows no failure when only the refresh after it fails', async () => {
    const { services } = await openFriend();
    services.friendsApi.state.failuresByName.listFriends = 'unreachable';

    await pressControl(PAW_BUTTON);

    expect(screen.getByText(/Toque de pata enviado/)).toBeOnTheScreen();
    expect(screen.queryByText(/conectar/)).toBeNull();
  });
});

describe('a paw whose response is lost', () => {
  const FAILURE = /Seu toque de pata não foi confirmado/;

  async function sendUnconfirmedPaw() {
    const { services } = await openFriend();
    loseNextResponse(services, 'sendPaw');
    await pressControl(PAW_BUTTON);
    return services;
  }

  it.each([
    ['Tentar de novo', 1],
    [PAW_BUTTON, 2],
  ])('has used, after a tap on "%s", %d requestIds', async (buttonName, expectedCount) => {
    const services = await sendUnconfirmedPaw();

    await pressControl(buttonName);

    const requestIds = getRequests(services, 'sendPaw').map(({ requestId }) => requestId);
    expect(requestIds).toHaveLength(2);
    expect(new Set(requestIds).size).toBe(expectedCount);
  });

  it('does not share its requestId with the paw after a successful retry', async () => {
    const services = await sendUnconfirmedPaw();
    await pressControl('Tentar de novo');

    await pressControl(PAW_BUTTON);

    const [failed, , next] = getRequests(services, 'sendPaw');
    expect(next.requestId).not.toBe(failed.requestId);
  });

  it('shows a waiting state during the retry', async () => {
    const services = await sendUnconfirmedPaw();
    services.friendsApi.state.failure = 'hang';

    await pressControl('Tentar de novo');

    expect(screen.getByRole('button', { name: 'Aguarde' })).toBeDisabled();
    expect(screen.queryByText(FAILURE)).toBeNull();
  });

  it('is named in the list after Back, and can be retried on return', async () => {
    await sendUnconfirmedPaw();

    await pressControl('Voltar');
    await pressControl(FAILURE);
    await pressControl('Tentar de novo');

    expect(screen.getByText(/Toque de pata enviado/)).toBeOnTheScreen();
  });

  it('has a notice that can be closed', async () => {
    await sendUnconfirmedPaw();

    await pressControl('Fechar aviso');

    expect(screen.queryByText(FAILURE)).toBeNull();
  });
});

describe('a preset', () => {
  async function sendFailingPreset() {
    const app = await openFriend({ failuresByName: { sendPreset: 'unreachable' } });
    await pressControl(presets[0].text, 'radio');
    await pressControl('Enviar a mensagem');
    return app;
  }

  it('cannot be sent before one is selected, and is not for emergencies', async () => {
    await openFriend();

    expect(screen.getByText(/Rafa só vê ao abrir o app. Não use em emergências/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enviar a mensagem' })).toBeDisabled();
  });

  it('is not sent by its selection', async () => {
    const { services } = await openFriend();

    await pressControl(presets[0].text, 'radio');

    expect(getRequests(services, 'sendPreset')).toEqual([]);
  });

  it('is sent by the button, which clears the selection', async () => {
    const { services } = await openFriend();

    await pressControl('Ver as 12 mensagens');
    await pressControl(presets[11].text, 'radio');
    await pressControl('Enviar a mensagem');

    expect(getRequests(services, 'sendPreset')).toMatchObject([{ friendId: 'rafa', presetId: 12 }]);
    expect(screen.getByText(/Mensagem enviada hoje às 9:41/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('stays selected after a failure, whose notice quotes it', async () => {
    await sendFailingPreset();

    expect(screen.getByRole('radio', { name: presets[0].text })).toBeChecked();
    expect(screen.getByText(/O envio de “Pensei em você.*não foi confirmado/)).toBeOnTheScreen();
  });

  it('is the one that a retry sends, whatever is selected', async () => {
    const { services } = await sendFailingPreset();
    await pressControl(presets[1].text, 'radio');

    await pressControl('Tentar de novo');

    const [failed, retried] = getRequests(services, 'sendPreset');
    expect(retried).toEqual(failed);
  });

  it('shares no requestId with another preset', async () => {
    const { services } = await sendFailingPreset();

    await pressControl(presets[1].text, 'radio');
    await pressControl('Enviar a mensagem');

    const [failed, other] = getRequests(services, 'sendPreset');
    expect(other.requestId).not.toBe(failed.requestId);
  });
});

describe('the duo mission', () => {
  it('is marked', async () => {
    await openFriend({ friends: [{ ...rafa, duo: { ...rafa.duo, isDoneByFriend: true } }] });

    await pressControl('Marcar como feita');

    expect(screen.getByText('Rafa fez')).toBeOnTheScreen();
    expect(screen.getByText('Você fez')).toBeOnTheScreen();
  });

  it('is unmarked', async () => {
    await openFriend({ friends: [{ ...rafa, duo: { ...rafa.duo, isDoneBySelf: true } }] });

    await pressControl('Desmarcar');

    expect(screen.queryByText('Você fez')).toBeNull();
  });

  it('shows no failure when the refresh proves that only the response was lost', async () => {
    const { services } = await openFriend();
    loseNextResponse(services, 'setDuoDone');

    await pressControl('Marcar como feita');

    expect(screen.getByText('Você fez')).toBeOnTheScreen();
    expect(screen.queryByText(/não foi confirmada/)).toBeNull();
  });

  it("has its date in the heading when it is not today's", async () => {
    await openFriend({ friends: [{ ...rafa, duo: { ...rafa.duo, date: '2027-01-10' } }] });

    expect(
      screen.getByRole('heading', { name: 'Missão em dupla de 10 de janeiro' }),
    ).toBeOnTheScreen();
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

  expect(screen.getByText('hoje às 8:12')).toBeOnTheScreen();
  expect(screen.getByText(presets[7].text)).toBeOnTheScreen();
  expect(screen.queryByText(presets[8].text)).toBeNull();
  expect(screen.getByText('ontem à 1:05')).toBeOnTheScreen();
  expect(screen.getByText('em 8 de janeiro às 12:00')).toBeOnTheScreen();
  expect(screen.getByText(/versão mais nova do app/)).toBeOnTheScreen();
});

describe('a preset that is older than three paws', () => {
  const signals = [
    ...['p1', 'p2', 'p3'].map((id) => createFakeSignal({ id })),
    createFakeSignal({ kind: 'preset', presetId: 8, at: '2027-01-10T15:00:00.000Z' }),
  ];

  async function openList() {
    await renderApp({ tab: 'Friends', setUp: seedFriends({ signals }) });
  }

  it('is named in the list and shown on the friend screen while it is unread', async () => {
    await openList();

    await pressControl('Rafa. Mandou uma mensagem ontem às 12:00. Novidade');

    expect(screen.getByText(presets[7].text)).toBeOnTheScreen();
  });

  it('is in the expanded list once it has been read', async () => {
    await openList();
    await pressControl(/^Rafa/);
    await pressControl('Voltar');

    await pressControl('Rafa. Mandou um toque de pata hoje às 8:12.');
    await pressControl('Ver tudo (4)');

    expect(screen.getByText(presets[7].text)).toBeOnTheScreen();
  });
});

describe('removal', () => {
  it('states its consequences before any call', async () => {
    const { services } = await openFriend();

    await pressControl('Remover da lista');

    expect(screen.getByText(/sem nenhuma mensagem.*Seu código muda/)).toBeOnTheScreen();
    expect(getRequests(services, 'removeFriend')).toEqual([]);
  });

  it('states why it failed', async () => {
    await openFriend({ failuresByName: { removeFriend: 'unreachable' } });

    await pressControl('Remover da lista');
    await pressControl('Remover');

    expect(
      screen.getByText(/A remoção não foi confirmada. Não foi possível conectar/),
    ).toBeOnTheScreen();
  });

  async function removeWithoutRefresh() {
    const { services } = await openFriend();
    services.friendsApi.state.failuresByName.listFriends = 'hang';
    await pressControl('Remover da lista');
    await pressControl('Remover');
    await pressControl('Voltar para a lista');
  }

  it('empties the list', async () => {
    await removeWithoutRefresh();

    expect(screen.getByRole('heading', { name: 'Sua lista está vazia.' })).toBeOnTheScreen();
  });

  it('changes the code', async () => {
    await removeWithoutRefresh();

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
