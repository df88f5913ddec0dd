import type { ArchiveWorld } from '@journal/core/archive/archive.ts';
import { cipher } from './cipher';
import { files, keepStorage } from './storage';

export function archiveWorld(): ArchiveWorld {
  return { files, cipher, keepStorage, breathe: () => new Promise((resolve) => setTimeout(resolve)) };
}
