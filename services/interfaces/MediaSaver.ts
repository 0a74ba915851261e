export interface MediaSaver {
  /** Downloads a file into the photo library. Requests the permission on first use. */
  saveToLibrary(url: string, fileName: string): Promise<'saved' | 'refused'>;
}
