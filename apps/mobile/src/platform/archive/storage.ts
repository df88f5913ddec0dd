import type { Files } from '@journal/core/archive/transfer/files.ts';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORTS = 'exports';
/** Where expo-document-picker puts its copy, on both platforms. */
const PICKED = 'DocumentPicker';

async function clear(): Promise<void> {
  for (const name of [EXPORTS, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export const files: Files = {
  clear,

  // The copy outlives the share sheet, since on Android the receiving app may read it later.
  async save({ name, mimeType, parts }) {
    await clear();
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true });
    for (const part of parts) await file.write(part, { append: true });
    await shareAsync(file.uri, { mimeType });
  },

  async pick() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { size: file.size, read: () => file.bytes().finally(() => file.delete()) };
  },
};

/** A phone does not evict an app's documents. */
export function keepStorage(): void {}
