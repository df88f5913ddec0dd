import type { ArchiveWorld } from '../archive/archive.ts';
import { joinBytes, utf8, type Bytes, type PickedFile } from '../archive/transfer/files.ts';
import { webCipher } from '../archive/transfer/web-cipher.ts';

export interface TestArchiveWorld extends ArchiveWorld {
  /** What was handed to the share sheet and is still in the cache, oldest first. */
  shared: { name: string; bytes: Bytes }[];
  /** What the file picker answers with. */
  chosen: PickedFile | null;
  storageRequests: number;
}

export function pickedFile(content: Bytes | string): PickedFile {
  const bytes = typeof content === 'string' ? utf8(content) : content;
  return { size: bytes.length, read: async () => bytes };
}

export function testArchiveWorld(): TestArchiveWorld {
  const world: TestArchiveWorld = {
    shared: [],
    chosen: null,
    storageRequests: 0,
    files: {
      save: async ({ name, parts }) => void world.shared.push({ name, bytes: joinBytes(parts) }),
      pick: async () => world.chosen,
      clear: async () => void (world.shared = []),
    },
    cipher: webCipher,
    breathe: async () => undefined,
    keepStorage: () => void (world.storageRequests += 1),
  };
  return world;
}
