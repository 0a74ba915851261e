import { open, rm, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { getObjectPath, readSigningSecret, signRequest, writeObjectFile } from './objectFiles';
import { readStoreMode } from './storeMode';
import { SIGNED_URL_LIFETIME_SEC } from '@/domain/limits';
import type { ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';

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

  async copyObject(sourceKey: string, destinationKey: string): Promise<void> {
    await writeObjectFile(this.directory, destinationKey, await this.readObject(sourceKey));
  }

  async deleteObject(key: string): Promise<void> {
    this.checkMode();
    await rm(getObjectPath(this.directory, key), { force: true });
  }

  async deletePrefix(prefix: string): Promise<void> {
    this.checkMode();
    await rm(getObjectPath(this.directory, prefix), { force: true, recursive: true });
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
