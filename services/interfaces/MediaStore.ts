import type { TransferOptions } from './FileUploader';

export interface PutOriginalOptions {
  signal?: AbortSignal;
  /** A URL that the API has already signed for the key. It saves a request. */
  signedUrl?: string;
}

export interface MediaStore {
  /** Sends the file byte for byte to the staging key of an upload record. */
  putOriginal(
    uri: string,
    key: string,
    onProgress: (sentByteCount: number) => void,
    options?: PutOriginalOptions,
  ): Promise<void>;
  /** Like `putOriginal`, and skips the parts that an earlier call has finished. */
  putOriginalInParts(uri: string, key: string, byteCount: number, options: TransferOptions): Promise<void>;
  /** Returns a signed URL, if the caller may have the object. */
  getUrl(key: string): Promise<string>;
  /** Removes the upload that owns `key`, with its record. */
  remove(key: string): Promise<void>;
}

/** The signature expired before the transfer started. A new URL fixes it. */
export class ExpiredUrlError extends Error {}
