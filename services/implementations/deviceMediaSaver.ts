import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { MediaSaver } from '@/services/interfaces/MediaSaver';

/** The directory picker rejects with one of these when it is dismissed, on Android and on iOS. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function withDownloadedFile(
  url: string,
  fileName: string,
  saveFile: (file: File) => Promise<unknown>,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  try {
    await File.downloadFileAsync(url, file, { idempotent: true });
    await saveFile(file);
  } finally {
    if (file.exists) file.delete();
  }
}

export const deviceMediaSaver: MediaSaver = {
  async saveToLibrary(url, fileName) {
    const isWriteOnly = true;
    if (!(await requestPermissionsAsync(isWriteOnly)).granted) return 'refused';
    await withDownloadedFile(url, fileName, (file) => Asset.create(file.uri));
    return 'saved';
  },

  async chooseDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return {
        saveFile: (url, fileName) =>
          withDownloadedFile(url, fileName, (file) => file.copy(directory, { overwrite: true })),
      };
    } catch (error) {
      if (PICKER_CANCELLED_CODES.includes((error as { code?: string }).code ?? '')) return null;
      throw error;
    }
  },
};
