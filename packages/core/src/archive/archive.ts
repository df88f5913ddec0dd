export type ArchiveWorld = object;

export interface Archive {
  erase(): Promise<void>;
}

export function createArchive(_parts: object, _world: ArchiveWorld): Archive {
  return { erase: async () => undefined };
}
