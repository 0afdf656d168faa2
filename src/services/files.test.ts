import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PRINT_RESULT = { uri: 'file:///denied/Print/1.pdf', base64: btoa('%PDF-1.4') };
const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');

function createFile(...path) {
  const file = new File(...path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write('ação 🐕');
  return file;
}

const createInboxCopy = () => createFile(temporaryDirectory, 'br.app.aolado-Inbox', 'ao-lado.json');
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeAll(() => Paths.cache.create({ intermediates: true, idempotent: true }));
afterEach(() => jest.restoreAllMocks());

it('shares the latest JSON under its file name', async () => {
  await deviceFiles.shareJson('ao-lado.json', '["an earlier and longer export"]');
  await deviceFiles.shareJson('ao-lado.json', '["ação 🐕"]');

  expect(getSharedFile().name).toBe('ao-lado.json');
  expect(await getSharedFile().text()).toBe('["ação 🐕"]');
});

it('shares a printed PDF under its file name', async () => {
  printToFileAsync.mockResolvedValue(PRINT_RESULT);

  await deviceFiles.sharePdf('resumo.pdf', '<p>ação</p>');

  expect(getSharedFile()).toMatchObject({ name: 'resumo.pdf', exists: true });
  expect(await getSharedFile().text()).toBe('%PDF-1.4');
});

it("prints without the phone's font scale", async () => {
  printToFileAsync.mockResolvedValue(PRINT_RESULT);

  await deviceFiles.sharePdf('resumo.pdf', '<p>ação</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

it("gives the size before the text, and deletes the iOS picker's copy after reading", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const copy = createFile(Paths.cache, 'DocumentPicker', '1.json');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri }] });

  const pickedFile = await deviceFiles.pickFile();

  expect(pickedFile.sizeBytes).toBe(11);
  expect(await pickedFile.readText()).toBe('ação 🐕');
  expect(copy.exists).toBe(false);
});

it("reads the user's file in place on Android, and keeps it", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const original = createFile(Paths.document, 'Download', '1.json');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: original.uri, size: 11 }] });

  const text = await (await deviceFiles.pickFile()).readText();

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect(text).toBe('ação 🐕');
  expect(original.exists).toBe(true);
});

it('purges the copies in the cache and nothing else', async () => {
  const directoryNames = ['shared', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];
  const copies = directoryNames.map((name) => createFile(Paths.cache, name, 'copy'));
  const photo = createFile(Paths.document, 'photos', '1.jpg');

  await deviceFiles.purgeCachedCopies();

  expect(copies.filter(({ exists }) => exists)).toEqual([]);
  expect(photo.exists).toBe(true);
});

it('purges the other directories, and rejects, when one deletion fails', async () => {
  createFile(Paths.cache, 'shared', 'copy');
  const printCopy = createFile(Paths.cache, 'Print', 'copy');
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Simulated deletion failure');
  });

  await expect(deviceFiles.purgeCachedCopies()).rejects.toThrow('Simulated deletion failure');

  expect(printCopy.exists).toBe(false);
});

describe('the iOS inbox', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('is deleted when the picker returns', async () => {
    const inboxCopy = createInboxCopy();
    const { uri } = createFile(Paths.cache, 'DocumentPicker', '1.json');
    getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });

    await deviceFiles.pickFile();

    expect(inboxCopy.exists).toBe(false);
  });

  it('is deleted when the picker fails', async () => {
    const inboxCopy = createInboxCopy();
    getDocumentAsync.mockRejectedValue(new Error('Simulated full disk'));

    await expect(deviceFiles.pickFile()).rejects.toThrow('Simulated full disk');

    expect(inboxCopy.exists).toBe(false);
  });

  it('is purged, while other temporary files stay', async () => {
    const inboxCopy = createInboxCopy();
    const otherFile = createFile(temporaryDirectory, 'other.tmp');

    await deviceFiles.purgeCachedCopies();

    expect([inboxCopy.exists, otherFile.exists]).toEqual([false, true]);
  });
});
