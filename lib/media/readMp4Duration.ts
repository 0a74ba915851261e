import type { ByteRange } from '@/domain/media/uploadParts';

type ReadBytes = (range: ByteRange) => Promise<Uint8Array>;

/** Holds a box header with a 64-bit size, or a movie header up to its duration. */
const READ_BYTE_COUNT = 32;
/** The movie box is among the first, unless the file is fragmented and so states no duration. */
const MAX_BOX_COUNT = 32;

async function readView(readBytes: ReadBytes, offset: number): Promise<DataView> {
  const bytes = new Uint8Array(READ_BYTE_COUNT);
  bytes.set(await readBytes({ offset, byteCount: READ_BYTE_COUNT }));
  return new DataView(bytes.buffer);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Returns the offset of the content of the first box of `type` from `start`. */
async function findBox(
  readBytes: ReadBytes,
  type: string,
  start: number,
  end: number,
): Promise<number | null> {
  for (let offset = start, boxCount = 0; offset < end && boxCount < MAX_BOX_COUNT; boxCount += 1) {
    const header = await readView(readBytes, offset);
    const hasLargeSize = header.getUint32(0) === 1;
    if (String.fromCharCode(...new Uint8Array(header.buffer, 4, 4)) === type)
      return offset + (hasLargeSize ? 16 : 8);
    offset += hasLargeSize ? getUint64(header, 8) : header.getUint32(0);
  }
  return null;
}

/** Reads the length of an MP4, MOV or M4A file in seconds from its header. Returns null if it states none. */
export async function readMp4Duration(readBytes: ReadBytes, fileByteCount: number): Promise<number | null> {
  const movieOffset = await findBox(readBytes, 'moov', 0, fileByteCount);
  const headerOffset = movieOffset && (await findBox(readBytes, 'mvhd', movieOffset, fileByteCount));
  if (!headerOffset) return null;
  const header = await readView(readBytes, headerOffset);
  const [timescale, duration] =
    header.getUint8(0) === 1
      ? [header.getUint32(20), getUint64(header, 24)]
      : [header.getUint32(12), header.getUint32(16)];
  // All bits set means that the duration is unknown.
  const isKnown = timescale > 0 && duration > 0 && duration !== 2 ** 32 - 1 && duration < 2 ** 63;
  return isKnown ? duration / timescale : null;
}
