import { BYTES_PER_MEGABYTE, MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@/domain/limits';

/** Reasons why a file can never be posted, with the message that its owner reads. */
export const REJECTION_MESSAGES = {
  emptyFile: 'This file is empty.',
  photoTooLarge: `This photo is larger than ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB.`,
  tooManyPixels: `This photo has more than ${MAX_PHOTO_PIXELS / 1_000_000} megapixels.`,
  unsupportedFormat: 'This file is not a JPEG, HEIC, PNG, WebP, AVIF, GIF or TIFF photo.',
  corruptFile: 'This file is damaged or incomplete.',
} as const;
export type RejectionReason = keyof typeof REJECTION_MESSAGES;

/** `processingError` is the only failure that uploading the same file again can fix. */
export type MediaFailureReason = RejectionReason | 'processingError';

export function getByteCountRejection(byteCount: number): RejectionReason | null {
  if (byteCount === 0) return 'emptyFile';
  return byteCount > MAX_PHOTO_BYTES ? 'photoTooLarge' : null;
}
