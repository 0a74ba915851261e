import type { Readable } from 'node:stream';

export interface ObjectPart {
  partNumber: number;
  byteCount: number;
}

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
  /** Writes a body of any length with bounded memory. If `body` fails, no object appears. */
  writeStream(key: string, body: Readable, contentType: string): Promise<void>;
  /** Returns the upload's id. */
  createMultipartUpload(key: string): Promise<string>;
  /** Returns a URL that accepts one PUT body of exactly the part's `byteCount`. */
  createPartUrl(key: string, uploadId: string, part: ObjectPart, signedAt: Date): Promise<string>;
  /** Returns the finished parts in order. An upload that was completed, aborted or has expired has none. */
  listParts(key: string, uploadId: string): Promise<ObjectPart[]>;
  /** Joins the finished parts into the object. */
  completeMultipartUpload(key: string, uploadId: string): Promise<void>;
  /** Succeeds if the upload does not exist. */
  abortMultipartUpload(key: string, uploadId: string): Promise<void>;
  copyObject(sourceKey: string, destinationKey: string): Promise<void>;
  /** Succeeds if the object does not exist. */
  deleteObject(key: string): Promise<void>;
  /** Deletes every object whose key starts with `prefix`, which ends in "/". */
  deletePrefix(prefix: string): Promise<void>;
}
