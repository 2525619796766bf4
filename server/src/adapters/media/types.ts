export interface MediaFile {
  key: string;
  modifiedAt: Date;
}

/** Stores JPEG files under flat keys that the server generates (`<uuid>.jpg`). */
export interface MediaStorage {
  write(key: string, content: Buffer): Promise<void>;
  /** Returns null when the key does not exist. */
  read(key: string): Promise<Buffer | null>;
  /** Succeeds when the key does not exist. */
  delete(key: string): Promise<void>;
  /** Yields the files whose key starts with `prefix`, in any order. */
  list(prefix: string): AsyncIterable<MediaFile>;
}
