import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';

const route = { name: 'ChangePhone' };

it('lists the four steps in order', async () => {
  await renderApp({ route });

  const steps = screen.getAllByRole('heading', { name: /^Passo/ });

  expect(steps.map(({ props }) => props['aria-label'])).toEqual([
    'Passo 1: Exporte os dados',
    'Passo 2: Restaure os dados',
    'Passo 3: Apague tudo',
    'Passo 4: Adicione seus amigos de novo',
  ]);
});

it.each([
  ['Exportar dados', 'Exportar arquivo'],
  ['Restaurar dados', 'Escolher arquivo'],
  ['Apagar tudo', 'Exportar antes'],
])('opens %s', async (linkName, expectedButtonName) => {
  await renderApp({ route });

  await pressControl(linkName);

  expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
});
