import type { Files, PickedFile } from '../../src/services/files';

export interface FakeFiles extends Files {
  /** The shared files that are still in the cache. A PDF's content is its HTML. */
  cachedFiles: { fileName: string; content: string }[];
  /** `pickFile` returns this file. Null simulates a cancelled picker. */
  pickedFile: PickedFile | null;
  isFailing: boolean;
}

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createFakeFiles(): FakeFiles {
  async function cacheFile(fileName: string, content: string): Promise<void> {
    if (files.isFailing) throw new Error(`Simulated failure to write ${fileName}`);
    files.cachedFiles.push({ fileName, content });
  }

  const files: FakeFiles = {
    cachedFiles: [],
    pickedFile: null,
    isFailing: false,
    shareJson: cacheFile,
    sharePdf: cacheFile,
    pickFile: async () => files.pickedFile,
    purgeCachedCopies: async () => void (files.cachedFiles = []),
  };
  return files;
}
