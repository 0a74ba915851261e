import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';

export interface ArchiveEntry {
  path: string;
  openStream: () => Promise<Readable>;
}

/** Streams a ZIP file into the store, one entry at a time, and returns its size. Media is stored without compression. */
export async function writeArchive(
  objectStore: ObjectStore,
  key: string,
  entries: ArchiveEntry[],
): Promise<number> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const abortArchive = (error: Error): void => void output.destroy(error);
  zip.on('error', abortArchive);
  for (const { path, openStream } of entries) {
    zip.addReadStreamLazy(path, { compress: path.endsWith('.json') }, (provideStream) => {
      openStream().then((stream) => provideStream(null, stream.on('error', abortArchive)), abortArchive);
    });
  }
  zip.end();
  await Promise.all([finished(output), objectStore.writeStream(key, output, 'application/zip')]);
  return (await objectStore.getByteCount(key)) ?? 0;
}
