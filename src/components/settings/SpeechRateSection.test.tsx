import { screen } from '@testing-library/react-native';

import { exportAndRestore } from '../../../test/exportAndRestore';
import { pressControl, renderApp } from '../../../test/renderApp';

it('keeps the chosen speech rate through an export and a restore', async () => {
  const { repositories } = await renderApp({ route: { name: 'Comfort' } });
  await pressControl('Rápida', 'radio');
  screen.unmount();
  jest.useRealTimers();

  const restored = await exportAndRestore(repositories);

  expect(await restored.settings.readFields()).toMatchObject({ speechRate: 'fast' });
});
