export interface ChosenDirectory {
  /** Downloads a file into the directory. */
  saveFile(url: string, fileName: string): Promise<void>;
}

export interface MediaSaver {
  /** Downloads a file into the photo library. Requests the permission on first use. */
  saveToLibrary(url: string, fileName: string): Promise<'saved' | 'refused'>;
  /** Asks where to save audio, which a photo library does not take. Returns null if the member cancels. */
  chooseDirectory(): Promise<ChosenDirectory | null>;
}
