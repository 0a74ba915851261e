import type { ByteRange } from '@/domain/media/uploadParts';

export interface TransferOptions {
  onProgress: (sentByteCount: number) => void;
  signal?: AbortSignal;
}

export interface PutOptions extends TransferOptions {
  /** Sends only this part of the file. */
  range?: ByteRange;
}

interface TransferResponse {
  status: number;
  body: string;
}

export interface FileUploader {
  /** Streams a local file as the body of a PUT. Resolves for any HTTP status, and rejects without a response. */
  putFile(uri: string, url: string, options: PutOptions): Promise<TransferResponse>;
}
