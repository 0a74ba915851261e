import type { Readable } from 'node:stream';

/** A signed URL is valid for SIGNED_URL_LIFETIME_SEC from `signedAt`. */
export interface ObjectStore {
  /** Returns a URL that accepts one PUT body of exactly `byteCount` bytes. */
  createUploadUrl(key: string, byteCount: number, signedAt: Date): Promise<string>;
  /** Returns a URL for GET requests, with range support. */
  createDownloadUrl(key: string, signedAt: Date): Promise<string>;
  /** Returns null if the object does not exist. */
  getByteCount(key: string): Promise<number | null>;
  readObject(key: string): Promise<Readable>;
  writeObject(key: string, body: Buffer, contentType: string): Promise<void>;
  copyObject(sourceKey: string, destinationKey: string): Promise<void>;
  /** Succeeds if the object does not exist. */
  deleteObject(key: string): Promise<void>;
  /** Deletes every object whose key starts with `prefix`, which ends in "/". */
  deletePrefix(prefix: string): Promise<void>;
}
