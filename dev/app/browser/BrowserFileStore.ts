import { del, entries, get, set } from 'idb-keyval';
import type { ByteRange } from '@/domain/media/uploadParts';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';

/** Keeps files in IndexedDB, so that drafts and the upload queue survive a reload. */
export class BrowserFileStore implements LocalFileStore {
  private constructor(private readonly objectUrls: Map<string, string>) {}

  static async open(): Promise<BrowserFileStore> {
    const files = await entries<string, Blob>();
    return new BrowserFileStore(
      new Map(files.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)])),
    );
  }

  async importFile(sourceUri: string, fileName: string): Promise<number> {
    const blob = await (await fetch(sourceUri)).blob();
    await set(fileName, blob);
    this.objectUrls.set(fileName, URL.createObjectURL(blob));
    return blob.size;
  }

  getFileUri(fileName: string): string | null {
    return this.objectUrls.get(fileName) ?? null;
  }

  async readBytes(fileName: string, { offset, byteCount }: ByteRange): Promise<Uint8Array> {
    const blob = await get<Blob>(fileName);
    if (!blob) throw new Error(`fileName ${fileName} does not exist`);
    return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
  }

  async writeTemporaryFile(bytes: Uint8Array): Promise<string> {
    return URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  }

  async deleteFile(fileName: string): Promise<void> {
    this.objectUrls.delete(fileName);
    await del(fileName);
  }

  async getFreeByteCount(): Promise<number> {
    // A page that is not on localhost or https has no StorageManager.
    const { quota = Infinity, usage = 0 } = isSecureContext ? await navigator.storage.estimate() : {};
    return quota - usage;
  }
}
