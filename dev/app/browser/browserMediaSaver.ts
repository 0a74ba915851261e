import type { MediaSaver } from '@/services/interfaces/MediaSaver';

/** The browser's downloads take the role of the photo library. */
export const browserMediaSaver: MediaSaver = {
  async saveToLibrary(url, fileName) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`the download of ${fileName} returned status ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    return 'saved';
  },
};
