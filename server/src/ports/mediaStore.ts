import type { Readable } from 'node:stream';

export interface ByteRange {
  start: number;
  /** Inclusive, as in HTTP. */
  end: number;
}

/** Videos and pictures by key. A key is a plain file name. */
export interface MediaStore {
  /** Stores all of the content or nothing. */
  write(key: string, content: Readable): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Null if there is no such file. */
  sizeOf(key: string): Promise<number | null>;
  /** Succeeds if the file is already gone. */
  remove(key: string): Promise<void>;
}
