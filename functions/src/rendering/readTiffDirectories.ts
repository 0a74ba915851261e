const BYTES_PER_TYPE: Record<number, 1 | 2 | 4> = { 1: 1, 2: 1, 3: 2, 4: 4, 13: 4 };
const ENTRY_BYTE_COUNT = 12;
const SUB_DIRECTORIES_TAG = 330;
const MAX_DIRECTORY_COUNT = 32;
/** Enough for a camera's make and for a list of subdirectories. */
const MAX_VALUE_COUNT = 32;

/** The first values of each integer or text field, by tag. */
export type TiffDirectory = Map<number, number[]>;

export function hasTiffSignature(file: Buffer): boolean {
  return ['49492a00', '4d4d002a'].includes(file.toString('hex', 0, 4));
}

/** Returns the first directory, then those chained to it and below it. Offsets past the end read as 0. */
export function readTiffDirectories(file: Buffer): TiffDirectory[] {
  const isLittleEndian = file.toString('latin1', 0, 2) === 'II';
  function readInteger(offset: number, byteCount: number): number {
    if (offset + byteCount > file.length) return 0;
    return isLittleEndian ? file.readUIntLE(offset, byteCount) : file.readUIntBE(offset, byteCount);
  }

  function readValues(entryOffset: number): number[] {
    const valueByteCount = BYTES_PER_TYPE[readInteger(entryOffset + 2, 2)];
    if (!valueByteCount) return [];
    const valueCount = readInteger(entryOffset + 4, 4);
    const start = valueCount * valueByteCount <= 4 ? entryOffset + 8 : readInteger(entryOffset + 8, 4);
    return Array.from({ length: Math.min(valueCount, MAX_VALUE_COUNT) }, (_, index) =>
      readInteger(start + index * valueByteCount, valueByteCount),
    );
  }

  const directories: TiffDirectory[] = [];
  // Iterating a set also visits what is added meanwhile, and visits a cycle once.
  const offsets = new Set([readInteger(4, 4)]);
  for (const offset of offsets) {
    if (offset === 0 || directories.length === MAX_DIRECTORY_COUNT) continue;
    const directory: TiffDirectory = new Map();
    const end = offset + 2 + readInteger(offset, 2) * ENTRY_BYTE_COUNT;
    for (let entryOffset = offset + 2; entryOffset < end; entryOffset += ENTRY_BYTE_COUNT)
      directory.set(readInteger(entryOffset, 2), readValues(entryOffset));
    directories.push(directory);
    for (const next of [readInteger(end, 4), ...(directory.get(SUB_DIRECTORIES_TAG) ?? [])])
      offsets.add(next);
  }
  return directories;
}
