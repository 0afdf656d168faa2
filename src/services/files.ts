import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createErrorLogger } from '../domain/common/logError';

const SHARED_DIRECTORY_NAME = 'shared';

/** Cache directories in which this app or an Expo module leaves copies of the user's data. */
const COPY_DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** A4 in points. Without `textZoom`, Android applies the phone's font scale to the page. */
const PRINT_OPTIONS = { width: 595, height: 842, textZoom: 100 };

export interface PickedFile {
  sizeBytes: number;
  /** Can be called only once, because it deletes the copy that the iOS picker made. */
  readText(): Promise<string>;
}

/** The share methods also resolve when the user cancels the share sheet. */
export interface Files {
  shareJson(fileName: string, json: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Returns null on cancel. */
  pickFile(): Promise<PickedFile | null>;
  /** A share target may read its file after the sheet closes, so this runs at the next launch. */
  purgeCachedCopies(): Promise<void>;
}

function prepareSharedFile(fileName: string): File {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  file.parentDirectory.create({ idempotent: true });
  if (file.exists) file.delete();
  return file;
}

/**
 * Returns the directories in which the iOS document picker leaves its own copy of a picked file,
 * tmp/<bundle id>-Inbox. expo-document-picker copies that file to the cache and does not delete it.
 */
function listInboxDirectories(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory.list().filter(({ name }) => name.endsWith('-Inbox'));
}

async function deleteEntry(entry: Directory | File): Promise<void> {
  if (entry.exists) entry.delete();
}

async function deleteInboxDirectories(): Promise<void> {
  await Promise.all(listInboxDirectories().map(deleteEntry));
}

/** The purge at the next launch repeats a failed deletion. */
const logDeletionError = createErrorLogger('Deleting a copy of a picked file');

export const deviceFiles: Files = {
  async shareJson(fileName, json) {
    const file = prepareSharedFile(fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async sharePdf(fileName, html) {
    const file = prepareSharedFile(fileName);
    // Expo Go on Android denies access to expo-print's own file, which the next launch purges.
    const { base64 } = await printToFileAsync({ html, base64: true, ...PRINT_OPTIONS });
    if (!base64) throw new Error('printToFileAsync returned no base64 data');
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async pickFile() {
    // Expo Go on Android denies access to the picker's copy, so there the original is read in place.
    const isCopied = Platform.OS === 'ios';
    // Messaging and drive apps often change the MIME type, so every type is offered.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: isCopied,
    }).finally(() => deleteInboxDirectories().catch(logDeletionError));
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      sizeBytes: asset.size ?? file.size,
      async readText() {
        try {
          return await file.text();
        } finally {
          if (isCopied) await deleteEntry(file).catch(logDeletionError);
        }
      },
    };
  },
  async purgeCachedCopies() {
    await Promise.all([
      ...COPY_DIRECTORY_NAMES.map((name) => deleteEntry(new Directory(Paths.cache, name))),
      deleteInboxDirectories(),
    ]);
  },
};
