import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '../../src/services/files';

function downloadFile(fileName: string, content: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
}

/** The preview downloads what a phone would share. A PDF arrives as the HTML that it prints. */
export const browserFiles: Files = {
  shareJson: async (fileName, json) => downloadFile(fileName, json, 'application/json'),
  sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html, 'text/html'),
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
  purgeCachedCopies: async () => undefined,
};
