import { fireEvent, screen } from '@testing-library/react-native';

import { generateHistory, seedHistory } from '../../../dev/seeds/generateHistory';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

function renderExport() {
  return renderApp({
    route: { name: 'Export' },
    setUp: ({ repositories }) => seedHistory(repositories, 3),
  });
}

it('says beforehand that the file holds health data, and no photos or friends', async () => {
  await renderExport();

  expect(screen.getByText(/tem dados de saúde/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Não vai no arquivo' })).toBeOnTheScreen();
  expect(screen.getByText('Fotos')).toBeOnTheScreen();
});

it('shares one versioned file with every record and no photo id', async () => {
  const { services, repositories } = await renderExport();
  await repositories.favoritePerson.updateValue((person) => ({ ...person, photoId: 'photo-1' }));

  await pressControl('Exportar arquivo');

  const [{ fileName, content }] = services.files.cachedFiles;
  expect(fileName).toBe('ao-lado-2027-01-11.json');
  expect(JSON.parse(content)).toEqual({
    format: 'ao-lado-export',
    version: 1,
    exportedAt: expect.stringMatching(/^2027-01-11T/),
    isComplete: true,
    data: generateHistory(3),
  });
});

it('does not claim that the file was kept', async () => {
  await renderExport();

  await pressControl('Exportar arquivo');

  expect(screen.getByText(/O app não sabe se o arquivo foi guardado/)).toBeOnTheScreen();
});

it('shares once on a double tap', async () => {
  const { services } = await renderExport();
  const button = screen.getByRole('button', { name: 'Exportar arquivo' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(services.files.cachedFiles).toHaveLength(1);
});

it('asks before it omits damaged data, and marks the file as incomplete', async () => {
  const { services } = await renderExport();
  services.storage.values.set('aolado:moodEntries:2026-03', '{');

  await pressControl('Exportar arquivo');
  expect(screen.getByText(/está danificada e não pode ir no arquivo/)).toBeOnTheScreen();
  expect(services.files.cachedFiles).toEqual([]);

  await pressControl('Exportar sem essa parte');
  expect(JSON.parse(services.files.cachedFiles[0].content).isComplete).toBe(false);
});

it('creates no file after a failed read', async () => {
  const { services } = await renderExport();
  services.storage.failingReadKeys = /screeners/;

  await pressControl('Exportar arquivo');

  expect(screen.getByText(/O arquivo não foi criado/)).toBeOnTheScreen();
  expect(services.files.cachedFiles).toEqual([]);
});

it('reports a file that could not be written', async () => {
  const { services } = await renderExport();
  services.files.isFailing = true;

  await pressControl('Exportar arquivo');

  expect(screen.getByText(/Não foi possível criar ou enviar o arquivo/)).toBeOnTheScreen();
});
