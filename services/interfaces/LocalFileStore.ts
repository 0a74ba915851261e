import type { ByteRange } from '@/domain/media/uploadParts';

/** Files that the OS does not purge. They are addressed by name, since the app's directory moves on updates. */
export interface LocalFileStore {
  /** Moves a picker or camera output into the store and returns its byte count. */
  importFile(sourceUri: string, fileName: string): Promise<number>;
  /** Returns null if the file does not exist. */
  getFileUri(fileName: string): string | null;
  /** Returns fewer bytes at the end of the file. */
  readBytes(fileName: string, range: ByteRange): Promise<Uint8Array>;
  /** Writes a file into the purgeable cache and returns its URI, for `importFile`. */
  writeTemporaryFile(bytes: Uint8Array, extension: string): Promise<string>;
  /** Succeeds if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
