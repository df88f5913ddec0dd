import type { ArchiveWorld } from '@journal/core/archive/archive.ts';

export function archiveWorld(): ArchiveWorld {
  return {} as ArchiveWorld;
}
