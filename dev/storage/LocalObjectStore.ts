import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, readdir, rm, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import {
  copyObjectFile,
  getObjectPath,
  readSigningSecret,
  signRequest,
  writeObjectFile,
} from './objectFiles';
import { readStoreMode } from './storeMode';
import { SIGNED_URL_LIFETIME_SEC } from '@/domain/limits';
import type { ObjectPart, ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';

/** Each finished part is an object under this prefix, named for its number. */
function getPartPrefix(uploadId: string): string {
  return `parts/${uploadId}/`;
}

/** Keeps objects in `directory`. Its signed URLs address the object server at `serverUrl`. */
export class LocalObjectStore implements ObjectStore {
  private readonly secret: string;

  constructor(
    private readonly directory: string,
    private readonly serverUrl: string,
  ) {
    this.secret = readSigningSecret(directory);
  }

  async createUploadUrl(key: string, byteCount: number, signedAt: Date): Promise<string> {
    return this.createSignedUrl('PUT', key, byteCount, signedAt);
  }

  async createDownloadUrl(key: string, signedAt: Date): Promise<string> {
    return this.createSignedUrl('GET', key, 0, signedAt);
  }

  async getByteCount(key: string): Promise<number | null> {
    this.checkMode();
    try {
      return (await stat(getObjectPath(this.directory, key))).size;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  async readObject(key: string): Promise<Readable> {
    this.checkMode();
    return (await open(getObjectPath(this.directory, key))).createReadStream();
  }

  async writeObject(key: string, body: Buffer): Promise<void> {
    this.checkMode();
    await writeObjectFile(this.directory, key, [body]);
  }

  async writeStream(key: string, body: Readable): Promise<void> {
    this.checkMode();
    await writeObjectFile(this.directory, key, body);
  }

  async createMultipartUpload(): Promise<string> {
    this.checkMode();
    return randomUUID();
  }

  createPartUrl(_key: string, uploadId: string, part: ObjectPart, signedAt: Date): Promise<string> {
    return this.createUploadUrl(getPartPrefix(uploadId) + part.partNumber, part.byteCount, signedAt);
  }

  async listParts(_key: string, uploadId: string): Promise<ObjectPart[]> {
    this.checkMode();
    const partDirectory = getObjectPath(this.directory, getPartPrefix(uploadId));
    if (!existsSync(partDirectory)) return [];
    const partNumbers = (await readdir(partDirectory)).map(Number).sort((first, second) => first - second);
    return Promise.all(
      partNumbers.map(async (partNumber) => ({
        partNumber,
        byteCount: (await this.getByteCount(getPartPrefix(uploadId) + partNumber)) ?? 0,
      })),
    );
  }

  async completeMultipartUpload(key: string, uploadId: string): Promise<void> {
    const parts = await this.listParts(key, uploadId);
    if (parts.length === 0) throw new Error(`uploadId ${uploadId} has no parts`);
    await writeObjectFile(this.directory, key, this.readParts(uploadId, parts));
    await this.deletePrefix(getPartPrefix(uploadId));
  }

  abortMultipartUpload(_key: string, uploadId: string): Promise<void> {
    return this.deletePrefix(getPartPrefix(uploadId));
  }

  async copyObject(sourceKey: string, destinationKey: string): Promise<void> {
    this.checkMode();
    await copyObjectFile(this.directory, sourceKey, destinationKey);
  }

  async deleteObject(key: string): Promise<void> {
    this.checkMode();
    await rm(getObjectPath(this.directory, key), { force: true });
  }

  async deletePrefix(prefix: string): Promise<void> {
    this.checkMode();
    await rm(getObjectPath(this.directory, prefix), { force: true, recursive: true });
  }

  private async *readParts(uploadId: string, parts: ObjectPart[]): AsyncIterable<Buffer> {
    for (const { partNumber } of parts) yield* await this.readObject(getPartPrefix(uploadId) + partNumber);
  }

  private checkMode(): void {
    const mode = readStoreMode(this.directory);
    if (mode === 'fail' || mode === 'refuse') throw new Error(`the object store's mode is "${mode}"`);
  }

  private createSignedUrl(method: string, key: string, byteCount: number, signedAt: Date): string {
    const expiresAtMs = signedAt.getTime() + SIGNED_URL_LIFETIME_SEC * 1000;
    const signature = signRequest(this.secret, { method, key, expiresAtMs, byteCount });
    return `${this.serverUrl}/${key}?expires=${expiresAtMs}&signature=${signature}`;
  }
}
