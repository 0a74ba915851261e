import { UPLOAD_PART_BYTES } from '@/domain/limits';

export interface ByteRange {
  offset: number;
  byteCount: number;
}

interface UploadPart extends ByteRange {
  /** Starts at 1. */
  partNumber: number;
}

export function listUploadParts(fileByteCount: number): UploadPart[] {
  return Array.from({ length: Math.ceil(fileByteCount / UPLOAD_PART_BYTES) }, (_, index) => ({
    partNumber: index + 1,
    offset: index * UPLOAD_PART_BYTES,
    byteCount: Math.min(UPLOAD_PART_BYTES, fileByteCount - index * UPLOAD_PART_BYTES),
  }));
}
