import { fireEvent, screen } from '@testing-library/react-native';

import { generateHistory, seedHistory } from '../../../dev/seeds/generateHistory';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

function renderExport() {
  return renderApp({
    route: { name: 'Export' },
    setUp: ({ repositories }) => seedHistory(repositories, 3),
  });
}

it('states in advance that the file contains health data, and no photos or friends', async () => {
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
  expect(JSON.parse(content)).toMatchObject({
    format: 'ao-lado-export',
    version: 2,
    exportedAt: expect.stringMatching(/^2027-01-11T/),
    isComplete: true,
    data: generateHistory(3),
  });
  expect(content).not.toContain('photo');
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

describe.each([
  [
    'damaged',
    (storage) => storage.values.set('aolado:moodEntries:2026-03', '{'),
    /está danificada/,
  ],
  [
    'unreadable',
    (storage) => (storage.failingReadKeys = /screeners/),
    /não conseguiu ler uma parte/,
  ],
])('with a %s key', (_name, breakStorage, expectedText) => {
  async function startExport() {
    const { services } = await renderExport();
    breakStorage(services.storage);
    await pressControl('Exportar arquivo');
    return services;
  }

  it('asks before it makes a file', async () => {
    const { files } = await startExport();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(files.cachedFiles).toEqual([]);
  });

  it('exports the rest on request, marked as incomplete', async () => {
    const { files } = await startExport();

    await pressControl('Exportar sem essa parte');

    expect(JSON.parse(files.cachedFiles[0].content)).toMatchObject({
      isComplete: false,
      data: { moodEntries: generateHistory(3).moodEntries },
    });
  });
});

it('creates no file when the keys cannot be listed', async () => {
  const { services } = await renderExport();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('Simulated failure'));

  await pressControl('Exportar arquivo');

  expect(screen.getByText(/O arquivo não foi criado/)).toBeOnTheScreen();
  expect(services.files.cachedFiles).toEqual([]);
});

describe('the row in Ajustes', () => {
  async function exportFromSettings(setUp) {
    await renderApp({ route: { name: 'Settings' }, setUp });
    await pressControl(/^Exportar dados/);
    await pressControl('Exportar arquivo');
    await pressControl('Voltar');
  }

  it('shows when the last file was made', async () => {
    await exportFromSettings();

    expect(screen.getByText('Último arquivo criado em 11 de janeiro de 2027')).toBeOnTheScreen();
  });

  it('shows no date for a file that could not be written', async () => {
    await exportFromSettings(({ services }) => (services.files.isFailing = true));

    expect(screen.getByRole('button', { name: /^Exportar dados/ })).not.toHaveAccessibleName(
      /Último arquivo/,
    );
  });
});

it('reports a file that could not be written', async () => {
  const { services } = await renderExport();
  services.files.isFailing = true;

  await pressControl('Exportar arquivo');

  expect(screen.getByText(/Não foi possível criar ou enviar o arquivo/)).toBeOnTheScreen();
});
