import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import type { ByteRange } from '@/domain/media/uploadParts';

/** `File.slice` would read the whole file. */
export function readFileRange(file: File, { offset, byteCount }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export function writeCacheFile(bytes: Uint8Array, extension: string): File {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(bytes);
  return file;
}
