import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { seedFavoritePerson } from '../../../dev/seeds/seedFavoritePerson';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { designTokens } from '../../constants/designTokens';
import { TEXT_STYLES } from '../../constants/typography';
import { contact } from '../../i18n/ptBR/contact';

const route = { name: 'FavoritePerson' };
const message = contact.message.support;

async function seedUnreadablePerson(context) {
  await seedFavoritePerson(context);
  context.services.storage.failingReadKeys = /favoritePerson/;
}

describe('the favourite person', () => {
  it('shows the number as text, and does not dial by itself', async () => {
    const { services } = await renderApp({ route, setUp: seedFavoritePerson });

    expect(screen.getByText('(11) 91234-5678')).toBeOnTheScreen();
    expect(services.dialer.requests).toEqual([]);
  });

  it('shows a larger number under large text', async () => {
    await renderApp({
      route,
      async setUp(context) {
        await seedFavoritePerson(context);
        await context.repositories.settings.writeFields({ textScale: 1.5 });
      },
    });

    const { fontSize } = StyleSheet.flatten(screen.getByText('(11) 91234-5678').props.style);
    expect(fontSize).toBeGreaterThan(TEXT_STYLES.scene.fontSize);
  });

  it('is called after a tap', async () => {
    const { services } = await renderApp({ route, setUp: seedFavoritePerson });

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

    await pressControl('Outro app ou outra pessoa');

    expect(shareText.mock.calls).toEqual([[message]]);
  });

  it('shows a notice when no SMS app opens', async () => {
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
    await renderApp({ route, setUp: seedUnreadablePerson });

    expect(screen.queryByText('Nenhuma pessoa escolhida')).toBeNull();
  });

  it('appears after the retry of a failed read', async () => {
    const { services } = await renderApp({ route, setUp: seedUnreadablePerson });

    services.storage.failingReadKeys = null;
    await pressControl('Tentar de novo');

    expect(screen.getByRole('heading', { name: 'Mari Costa' })).toBeOnTheScreen();
  });
});

it.each([
  ['Pessoa favorita. Ninguém ainda', undefined, 'Telefone com DDD'],
  ['Mari Costa. Ligar ou escrever', seedFavoritePerson, '(11) 91234-5678'],
  ['Pessoa favorita. Ligar ou escrever', seedUnreadablePerson, 'Mensagem pronta'],
])('opens a dark screen from the SOS tile "%s"', async (tileName, setUp, expectedText) => {
  await renderApp({ tab: 'Sos', setUp });
  await advanceTime(11_000);
  await pressControl('Ver outras opções');

  await pressControl(tileName);

  const { color } = StyleSheet.flatten(screen.getByText(expectedText).props.style);
  expect([designTokens.dark.text, designTokens.dark.textMuted]).toContain(color);
});
