import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { MediaSaver } from '@/services/interfaces/MediaSaver';

export const deviceMediaSaver: MediaSaver = {
  async saveToLibrary(url, fileName) {
    const isWriteOnly = true;
    if (!(await requestPermissionsAsync(isWriteOnly)).granted) return 'refused';
    const file = new File(Paths.cache, fileName);
    try {
      await File.downloadFileAsync(url, file, { idempotent: true });
      await Asset.create(file.uri);
      return 'saved';
    } finally {
      if (file.exists) file.delete();
    }
  },
};
