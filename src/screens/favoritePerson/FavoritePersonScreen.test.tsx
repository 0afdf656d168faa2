import { screen } from '@testing-library/react-native';

import { seedFavoritePerson } from '../../../dev/seeds/seedFavoritePerson';
import { pressControl, renderApp } from '../../../test/renderApp';
import { designTokens } from '../../constants/designTokens';
import { favoritePerson } from '../../i18n/ptBR/favoritePerson';

const route = { name: 'FavoritePerson' };
const crisisRoute = { name: 'Crisis', params: {} };
const message = favoritePerson.message.text;

describe('the favourite person', () => {
  it('is called only after a tap, with the number shown as text', async () => {
    const { services } = await renderApp({ route, setUp: seedFavoritePerson });
    expect(screen.getByText('(11) 91234-5678')).toBeOnTheScreen();
    expect(services.dialer.requests).toEqual([]);

    await pressControl('Ligar para Mari Costa');

    expect(services.dialer.requests).toEqual([{ kind: 'call', target: '+5511912345678' }]);
  });

  it('gives the number to dial when the dialer does not open', async () => {
    const { services } = await renderApp({ route, setUp: seedFavoritePerson });
    services.dialer.isFailing = true;

    await pressControl('Ligar para Mari Costa');

    expect(screen.getByText(/disque \(11\) 91234-5678/)).toBeOnTheScreen();
  });

  it('receives the ready sentence through the share sheet', async () => {
    const { services } = await renderApp({ route, setUp: seedFavoritePerson });
    const shareText = jest.spyOn(services.textSharing, 'shareText');

    await pressControl('WhatsApp ou outro app');

    expect(shareText.mock.calls).toEqual([[message]]);
  });

  it('says so when no SMS app opens', async () => {
    const { services } = await renderApp({ route, setUp: seedFavoritePerson });
    services.dialer.isFailing = true;

    await pressControl('Enviar por SMS');

    expect(screen.getByText(/O app de SMS não abriu/)).toBeOnTheScreen();
  });

  it('leads to a dark editor when nobody is set', async () => {
    await renderApp({ route });

    await pressControl('Escolher uma pessoa');

    expect(screen.getByText('Telefone com DDD')).toHaveStyle({ color: designTokens.dark.text });
  });

  it('does not show a failed read as nobody set', async () => {
    const { services } = await renderApp({
      route,
      async setUp(context) {
        await seedFavoritePerson(context);
        context.services.storage.failingReadKeys = /favoritePerson/;
      },
    });
    expect(screen.queryByText('Ninguém foi escolhido.')).toBeNull();

    services.storage.failingReadKeys = null;
    await pressControl('Tentar de novo');

    expect(screen.getByRole('heading', { name: 'Mari Costa' })).toBeOnTheScreen();
  });
});

describe('the message on Crisis', () => {
  it('opens an SMS to the favourite person', async () => {
    const { services } = await renderApp({ route: crisisRoute, setUp: seedFavoritePerson });

    await pressControl('Enviar por SMS');

    expect(services.dialer.requests).toEqual([{ kind: 'sms', target: '+5511912345678', message }]);
  });

  it('offers only the share sheet when nobody is set', async () => {
    await renderApp({ route: crisisRoute });

    expect(screen.getByRole('button', { name: 'WhatsApp ou outro app' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enviar por SMS' })).toBeNull();
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Simulated read failure'))],
    ['never settles', () => new Promise(() => undefined)],
  ])('leaves the crisis line usable when the read %s', async (_description, readItem) => {
    const { services } = await renderApp();
    services.storage.getItem = readItem;

    await pressControl(/Linha de apoio em crise/);
    await pressControl('Ligar para 188');

    expect(services.dialer.requests).toEqual([{ kind: 'call', target: '188' }]);
  });
});
