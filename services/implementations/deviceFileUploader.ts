import { File, UploadType } from 'expo-file-system';
import type { FileUploader } from '@/services/interfaces/FileUploader';

export const deviceFileUploader: FileUploader = {
  putFile: (uri, url, { onProgress, signal }) =>
    new File(uri).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.BINARY_CONTENT,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
      signal,
    }),
};
