import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createMoodEntry } from '../../dev/seeds/sampleDiary';
import fixture from '../../test/fixtures/export-v1.json';
import { pressControl } from '../../test/renderApp';
import { renderWithDeviceServices } from '../../test/renderWithDeviceServices';
import { deviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_TEXT = '%PDF-1.4';

function renderWithFiles(routeName) {
  return renderWithDeviceServices(
    { files: deviceFiles },
    {
      route: { name: routeName },
      setUp: ({ repositories }) =>
        repositories.moodEntries.mergeRecords([createMoodEntry(0, 4, 2)]),
    },
  );
}

function createFile(text, ...segments) {
  const file = new File(...segments);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(text);
  return file;
}

/** Makes the picker return a file of the user's, or its own copy when it is asked for one. */
function pickDocument(text) {
  const original = createFile(text, Paths.document, 'Download', 'ao-lado.json');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    const { uri, size } = copyToCacheDirectory
      ? createFile(text, Paths.cache, 'DocumentPicker', '1.json')
      : original;
    return { canceled: false, assets: [{ uri, size, name: original.name }] };
  });
  return original;
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => {
  Paths.cache.create({ intermediates: true, idempotent: true });
  // The sheet resolves with no value, whether the user shares or cancels.
  shareAsync.mockReset().mockResolvedValue(undefined);
  // In Expo Go on Android, the file at `uri` is outside the app's reach.
  printToFileAsync.mockImplementation(async ({ base64 }) => ({
    uri: 'file:///expo-go/cache/Print/1.pdf',
    numberOfPages: 1,
    base64: base64 ? btoa(PDF_TEXT) : undefined,
  }));
});

afterEach(() => jest.restoreAllMocks());

describe('an export', () => {
  const EXPORT = 'Exportar arquivo';
  const FAILURE_NOTICE = /^Não foi possível criar ou enviar o arquivo/;

  it('hands the share sheet a file with the records', async () => {
    await renderWithFiles('Export');

    await pressControl(EXPORT);

    expect(JSON.parse(await getSharedFile().text()).data.moodEntries).toMatchObject([{ mood: 4 }]);
  });

  it('claims no success after a cancel, and can be repeated', async () => {
    await renderWithFiles('Export');

    await pressControl(EXPORT);

    expect(screen.getByText(/^O app não sabe se o arquivo foi guardado/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: EXPORT })).toBeEnabled();
  });

  it('shows a notice when the share sheet fails', async () => {
    shareAsync.mockRejectedValue(new Error('Failed to share the file'));
    await renderWithFiles('Export');

    await pressControl(EXPORT);

    expect(screen.getByText(FAILURE_NOTICE)).toBeOnTheScreen();
  });

  it('shows a notice, and shares nothing, on a full disk', async () => {
    await renderWithFiles('Export');
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await pressControl(EXPORT);

    expect(screen.getByText(FAILURE_NOTICE)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('a PDF', () => {
  it("is shared without access to the print module's file", async () => {
    await renderWithFiles('ReportPreview');

    await pressControl('Criar PDF');

    expect(getSharedFile().name).toMatch(/^resumo-para-consulta.*\.pdf$/);
    expect(await getSharedFile().text()).toBe(PDF_TEXT);
    expect(screen.getByRole('button', { name: 'Criar PDF' })).toBeEnabled();
  });

  it('shows a notice when printing fails', async () => {
    printToFileAsync.mockRejectedValue(new Error('An error occurred while writing the PDF data'));
    await renderWithFiles('ReportPreview');

    await pressControl('Criar PDF');

    expect(screen.getByText(/^Não foi possível criar ou enviar o PDF/)).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  const PICK = 'Escolher arquivo';
  const UNREADABLE_NOTICE = /^Não foi possível abrir este arquivo/;

  it("reviews the picked file, keeps the user's original and leaves no copy", async () => {
    const original = pickDocument(JSON.stringify(fixture));
    await renderWithFiles('Restore');

    await pressControl(PICK);

    expect(screen.getByRole('button', { name: 'Restaurar' })).toBeOnTheScreen();
    expect(original.exists).toBe(true);
    expect(new File(Paths.cache, 'DocumentPicker', '1.json').exists).toBe(false);
  });

  it('shows no notice after a cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await renderWithFiles('Restore');

    await pressControl(PICK);

    expect(screen.queryByText(UNREADABLE_NOTICE)).toBeNull();
    expect(screen.getByRole('button', { name: PICK })).toBeEnabled();
  });

  it('shows a notice when the picker fails', async () => {
    getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));
    await renderWithFiles('Restore');

    await pressControl(PICK);

    expect(screen.getByText(UNREADABLE_NOTICE)).toBeOnTheScreen();
  });

  it('shows a notice when the provider cannot deliver the file', async () => {
    pickDocument('{}');
    jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('FileNotFoundException'));
    await renderWithFiles('Restore');

    await pressControl(PICK);

    expect(screen.getByText(UNREADABLE_NOTICE)).toBeOnTheScreen();
  });
});
