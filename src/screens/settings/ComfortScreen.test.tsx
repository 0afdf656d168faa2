import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';
import { designTokens, mutedTokens } from '../../constants/designTokens';

const route = { name: 'Comfort' };

it('applies the dark scheme to other screens at once', async () => {
  await renderApp({ route: { name: 'Settings' } });
  await pressControl(/^Conforto/);

  await pressControl('Escuro', 'radio');
  await pressControl('Voltar');

  expect(screen.getByText('Apelido')).toHaveStyle({ color: designTokens.dark.text });
});

it('shows the sample in the muted palette at once', async () => {
  await renderApp({ route });

  await pressControl('Cores suaves', 'switch');

  expect(screen.getByText('Exemplo')).toHaveStyle({ color: mutedTokens.light.primary });
});

it('keeps the muted palette on a screen that is always dark', async () => {
  await renderApp({
    route: { name: 'Ball' },
    setUp: ({ repositories }) => repositories.settings.writeFields({ isPaletteMuted: true }),
  });

  expect(screen.getByText('CVV 188')).toHaveStyle({ color: mutedTokens.dark.crisis });
});

it('shows the sample with the wide line spacing at once', async () => {
  await renderApp({ route });

  await pressControl('Mais espaço entre linhas', 'switch');

  expect(screen.getByText(/^Os textos e as cores/)).toHaveStyle({ lineHeight: 28 });
});

it('offers no text size below 100%', async () => {
  await renderApp({ route });

  expect(screen.getByRole('button', { name: 'Diminuir o texto' })).toBeDisabled();
});

it('raises the text size up to 200% and announces each step', async () => {
  const { services, repositories } = await renderApp({ route });

  for (let stepCount = 0; stepCount < 4; stepCount += 1) await pressControl('Aumentar o texto');

  expect(services.accessibility.announcements).toEqual(['125%', '150%', '175%', '200%']);
  expect(screen.getByRole('button', { name: 'Aumentar o texto' })).toBeDisabled();
  expect(screen.getByText('Som')).toHaveStyle({ fontSize: 32 });
  expect(await repositories.settings.readFields()).toEqual({ textScale: 2 });
});

it.each([
  ['Movimento', { isMotionEnabled: false }],
  ['Som', { isSoundEnabled: false }],
  ['Vibração', { isVibrationEnabled: false }],
  ['Vibrar na respiração', { isBreathingVibrationEnabled: true }],
])('stores the switch %s', async (name, expected) => {
  const { repositories } = await renderApp({ route });

  await pressControl(name, 'switch');

  expect(await repositories.settings.readFields()).toEqual(expected);
});

it('states that breathing vibration needs the vibration switch', async () => {
  await renderApp({ route });

  await pressControl('Vibrar na respiração', 'switch');
  await pressControl('Vibração', 'switch');

  expect(screen.getByText(/só vibra com a opção Vibração ligada/)).toBeOnTheScreen();
});

it('leaves a switch unchanged and shows a notice when the write fails', async () => {
  const { services } = await renderApp({ route });
  services.storage.isFull = true;

  await pressControl('Som', 'switch');

  expect(screen.getByRole('switch', { name: 'Som' })).toBeChecked();
  expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
});
