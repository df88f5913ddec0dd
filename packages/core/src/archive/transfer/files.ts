export type Bytes = Uint8Array<ArrayBuffer>;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  parts: Bytes[];
}

export interface PickedFile {
  /** Known before reading, so that an oversized file is refused at once. */
  size: number;
  read(): Promise<Bytes>;
}

export interface Files {
  /** Hands the file to the share sheet, or downloads it. */
  save(file: OutgoingFile): Promise<void>;
  /** Null when the person cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that sharing left in the app's cache. */
  clear(): Promise<void>;
}

/** `unsaved` when the device would not take the file, most often for want of room. */
export type Saved = { kind: 'saved'; sessions: number } | { kind: 'unsaved' };

export function saveFile(files: Files, file: OutgoingFile, sessions: number): Promise<Saved> {
  return files.save(file).then(
    () => ({ kind: 'saved', sessions }),
    () => ({ kind: 'unsaved' }),
  );
}

export function utf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

export function joinBytes(parts: Uint8Array[]): Bytes {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((offset, part) => (joined.set(part, offset), offset + part.length), 0);
  return joined;
}
