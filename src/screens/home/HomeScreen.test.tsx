import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { STARTUP_TIMEOUT_MS } from '../../stores/sessionStore';

const createPendingPromise = () => new Promise(() => undefined);

it('opens without waiting for the server', async () => {
  await renderApp({ setUp: ({ services }) => (services.friendsApi.state.failure = 'hang') });

  expect(screen.getByText('Olá.')).toBeOnTheScreen();
});

it('opens when the fonts fail to load', async () => {
  await renderApp({
    setUp: ({ services }) => (services.launchScreen.loadFonts = () => Promise.reject(new Error())),
  });

  expect(screen.getByText('Olá.')).toBeOnTheScreen();
});

it('opens after the start-up timeout when getItem never settles', async () => {
  await renderApp({ setUp: ({ services }) => (services.storage.getItem = createPendingPromise) });

  await advanceTime(STARTUP_TIMEOUT_MS);

  expect(screen.getByRole('tab', { name: 'SOS' })).toBeOnTheScreen();
});

it('hides the splash screen only after it has mounted', async () => {
  const tabCounts = [];
  const hideSplash = () => tabCounts.push(screen.queryAllByRole('tab').length);

  await renderApp({ setUp: ({ services }) => (services.launchScreen.hideSplash = hideSplash) });

  expect(tabCounts).toEqual([5]);
});

describe('when every read is rejected', () => {
  async function setUp({ services, repositories }) {
    await repositories.settings.writeFields({ nickname: 'Ana' });
    services.storage.failingReadKeys = /./;
  }

  it('shows a notice and does not repeat first run', async () => {
    await renderApp({ setUp });

    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Começar' })).toBeNull();
  });

  it('shows the data after a retry', async () => {
    const { services } = await renderApp({ setUp });
    services.storage.failingReadKeys = null;

    await pressControl('Tentar de novo');

    expect(screen.getByText('Olá, Ana.')).toBeOnTheScreen();
    expect(screen.queryByText(/não conseguiu ler/)).toBeNull();
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"na', /danificada/],
  ['an invalid field', '{"version":1,"data":{"fur":99}}', /danificada/],
  ['a newer format', '{"version":99,"data":{}}', /versão mais nova/],
])('a stored value with %s', (_case, storedText, expectedNotice) => {
  const setUp = ({ services }) => services.storage.setItem('aolado:companion', storedText);

  it('is reported', async () => {
    await renderApp({ setUp });

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  it('is kept when its notice is closed', async () => {
    const { services } = await renderApp({ setUp });

    await pressControl('Fechar aviso');

    expect(screen.queryByText(expectedNotice)).toBeNull();
    expect(services.storage.values.get('aolado:companion')).toBe(storedText);
  });
});
