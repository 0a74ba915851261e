import { File, UploadType } from 'expo-file-system';
import { readFileRange, writeCacheFile } from './deviceFileBytes';
import type { FileUploader } from '@/services/interfaces/FileUploader';

export const deviceFileUploader: FileUploader = {
  async putFile(uri, url, { onProgress, signal, range }) {
    // `File.upload` sends whole files only, so a part becomes a file of its own.
    const file = range ? writeCacheFile(readFileRange(new File(uri), range), 'part') : new File(uri);
    try {
      return await file.upload(url, {
        httpMethod: 'PUT',
        uploadType: UploadType.BINARY_CONTENT,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
        signal,
      });
    } finally {
      if (range && file.exists) file.delete();
    }
  },
};
