import { getFileRoleFromKey, getMediaIdFromKey } from '@/domain/media/storageKeys';
import { listUploadParts } from '@/domain/media/uploadParts';
import type { ApiClient } from '@/services/api/createApiClient';
import type { FileUploader, PutOptions, TransferOptions } from '@/services/interfaces/FileUploader';
import { ExpiredUrlError, type MediaStore, type PutOriginalOptions } from '@/services/interfaces/MediaStore';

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
    { signal, signedUrl }: PutOriginalOptions = {},
  ): Promise<void> {
    const file = { mediaId: getMediaIdFromKey(key), fileRole: getFileRoleFromKey(key) };
    const url = signedUrl ?? (await this.api.uploads.createUploadUrl.mutate(file, { signal })).url;
    await this.sendBytes(uri, key, url, { onProgress, signal });
  }

  async putOriginalInParts(
    uri: string,
    key: string,
    byteCount: number,
    { onProgress, signal }: TransferOptions,
  ): Promise<void> {
    const { multipart } = this.api;
    const mediaId = getMediaIdFromKey(key);
    const missingPartNumbers = await multipart.openUpload.mutate({ mediaId }, { signal });
    for (const { partNumber, ...range } of listUploadParts(byteCount)) {
      if (!missingPartNumbers.includes(partNumber)) continue;
      onProgress(range.offset);
      const { url } = await multipart.createPartUrl.mutate({ mediaId, partNumber }, { signal });
      await this.sendBytes(uri, key, url, {
        range,
        signal,
        onProgress: (sentByteCount) => onProgress(range.offset + sentByteCount),
      });
    }
    await multipart.assembleParts.mutate({ mediaId }, { signal });
  }

  async getUrl(key: string): Promise<string> {
    return (await this.api.media.getFileUrl.query({ key })).url;
  }

  async remove(key: string): Promise<void> {
    await this.api.uploads.cancelUpload.mutate({ mediaId: getMediaIdFromKey(key) });
  }

  private async sendBytes(uri: string, key: string, url: string, options: PutOptions): Promise<void> {
    const { status, body } = await this.fileUploader.putFile(uri, url, options);
    if (status >= 200 && status < 300) return;
    if (status < 500 && /expired/i.test(body))
      throw new ExpiredUrlError(`the upload URL for key ${key} has expired`);
    throw new Error(`the PUT for key ${key} returned status ${status}`);
  }
}
