import { getMediaIdFromKey } from '@/domain/media/storageKeys';
import type { ApiClient } from '@/services/api/createApiClient';
import type { FileUploader } from '@/services/interfaces/FileUploader';
import { ExpiredUrlError, type MediaStore } from '@/services/interfaces/MediaStore';

/** Transfers files directly to the object store, with URLs that the API signs. */
export class HttpMediaStore implements MediaStore {
  constructor(
    private readonly api: ApiClient,
    private readonly fileUploader: FileUploader,
  ) {}

  async putOriginal(
    uri: string,
    key: string,
    onProgress: (sentByteCount: number) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    const { url } = await this.api.uploads.createUploadUrl.mutate(
      { mediaId: getMediaIdFromKey(key) },
      { signal },
    );
    const { status, body } = await this.fileUploader.putFile(uri, url, { onProgress, signal });
    if (status >= 200 && status < 300) return;
    if (status < 500 && /expired/i.test(body))
      throw new ExpiredUrlError(`the upload URL for key ${key} has expired`);
    throw new Error(`the PUT for key ${key} returned status ${status}`);
  }

  async getUrl(key: string): Promise<string> {
    return (await this.api.media.getFileUrl.query({ key })).url;
  }

  async remove(key: string): Promise<void> {
    await this.api.uploads.cancelUpload.mutate({ mediaId: getMediaIdFromKey(key) });
  }
}
