/** Files that the OS does not purge. They are addressed by name, since the app's directory moves on updates. */
export interface LocalFileStore {
  /** Moves a picker or camera output into the store and returns its byte count. */
  importFile(sourceUri: string, fileName: string): Promise<number>;
  /** Returns null if the file does not exist. */
  getFileUri(fileName: string): string | null;
  /** Succeeds if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
