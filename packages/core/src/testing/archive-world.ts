import type { ArchiveWorld } from '../archive/archive.ts';

export function testArchiveWorld(_shared: object): ArchiveWorld {
  return {};
}
