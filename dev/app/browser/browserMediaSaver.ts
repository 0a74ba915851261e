import type { MediaSaver } from '@/services/interfaces/MediaSaver';

async function saveFile(url: string, fileName: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`the download of ${fileName} returned status ${response.status}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
}

/** The browser's downloads take the role of the photo library and of a chosen directory. */
export const browserMediaSaver: MediaSaver = {
  saveToLibrary: (url, fileName) => saveFile(url, fileName).then(() => 'saved'),
  chooseDirectory: () => Promise.resolve({ saveFile }),
};
