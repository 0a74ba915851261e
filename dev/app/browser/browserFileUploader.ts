import type { FileUploader } from '@/services/interfaces/FileUploader';

/** XMLHttpRequest reports upload progress, which fetch does not. */
export const browserFileUploader: FileUploader = {
  async putFile(uri, url, { onProgress, signal, range }) {
    const blob = await (await fetch(uri, { signal })).blob();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      request.upload.onprogress = (event) => onProgress(event.loaded);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = (event) =>
        reject(new Error(`the PUT request ended with "${event.type}"`));
      signal?.addEventListener('abort', () => request.abort());
      request.send(range ? blob.slice(range.offset, range.offset + range.byteCount) : blob);
    });
  },
};
