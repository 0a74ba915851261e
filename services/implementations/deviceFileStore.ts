import { Directory, File, Paths } from 'expo-file-system';
import { readFileRange, writeCacheFile } from './deviceFileBytes';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';

function getStoreDirectory(): Directory {
  return new Directory(Paths.document, 'uploads');
}

export const deviceFileStore: LocalFileStore = {
  async importFile(sourceUri, fileName) {
    const directory = getStoreDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    const sourceFile = new File(sourceUri);
    // Android's picker returns the user's own file, not a copy in the cache, when it cannot tell the type.
    await (sourceUri.startsWith('content://') ? sourceFile.copy(file) : sourceFile.move(file));
    return file.size;
  },

  getFileUri(fileName) {
    const file = new File(getStoreDirectory(), fileName);
    return file.exists ? file.uri : null;
  },

  async readBytes(fileName, range) {
    return readFileRange(new File(getStoreDirectory(), fileName), range);
  },

  async writeTemporaryFile(bytes, extension) {
    return writeCacheFile(bytes, extension).uri;
  },

  async deleteFile(fileName) {
    const file = new File(getStoreDirectory(), fileName);
    if (file.exists) file.delete();
  },

  async getFreeByteCount() {
    return Paths.availableDiskSpace;
  },
};
