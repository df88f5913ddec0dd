import type { Files } from '@journal/core/archive/transfer/files.ts';
import { getDocumentAsync } from 'expo-document-picker';

let lastDownload: string | undefined;

async function clear(): Promise<void> {
  if (lastDownload) URL.revokeObjectURL(lastDownload);
}

export const files: Files = {
  clear,

  async save({ name, mimeType, parts }) {
    await clear();
    lastDownload = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) } : null;
  },
};

export function keepStorage(): void {
  void navigator.storage.persist();
}
