import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';
import { DOUBLE_TAP_MS } from '../../domain/interaction/doubleTap';

async function tapAt(name, pageY) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 200, pageY } });
  await advanceTime();
}

it.each([
  ['ignores a quick second tap at the same point', 150, 805, 'Passo 2 de 3'],
  ['accepts a quick second tap at another point', 150, 700, 'Passo 3 de 3'],
  ['accepts a later tap at the same point', DOUBLE_TAP_MS, 800, 'Passo 3 de 3'],
])('%s of a new screen', async (_behavior, intervalMs, pageY, expectedStep) => {
  await renderApp({ isFirstRun: true });
  await tapAt('Começar', 800);
  await advanceTime(intervalMs);

  await tapAt('Continuar', pageY);

  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

it('accepts rapid taps on a repeatable control', async () => {
  await renderApp({ route: { name: 'CuteAnimals' } });

  await tapAt('Próxima', 500);
  await tapAt('Próxima', 500);

  expect(screen.getByText('3 de 10')).toBeOnTheScreen();
});

it("ignores another control's second tap on a repeatable control", async () => {
  await renderApp();
  await tapAt('Ajustes', 80);
  await advanceTime(DOUBLE_TAP_MS);

  await tapAt('Voltar', 80);
  await tapAt('Ajustes', 80);

  expect(screen.getByText('Olá.')).toBeOnTheScreen();
});
