import { isRecordingKind, type MediaKind } from './mediaSchemas';
import {
  BYTES_PER_MEGABYTE,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_RECORDING_BYTES,
  MAX_RECORDING_SEC,
  RECORDING_TOLERANCE_SEC,
} from '@/domain/limits';

/** Reasons why a file can never be posted, with the message that its owner reads. */
export const REJECTION_MESSAGES = {
  emptyFile: 'This file is empty.',
  photoTooLarge: `This photo is larger than ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB.`,
  tooManyPixels: `This photo has more than ${MAX_PHOTO_PIXELS / 1_000_000} megapixels.`,
  unsupportedFormat: 'This file is not a JPEG, HEIC, PNG, WebP, AVIF, GIF, TIFF, DNG, NEF, CR2 or ARW photo.',
  missingRawPreview: 'This RAW file has no preview image inside. Export it as a JPEG first.',
  recordingTooLarge: `This recording is larger than ${MAX_RECORDING_BYTES / BYTES_PER_MEGABYTE / 1000} GB.`,
  recordingTooLong: `This recording is longer than ${MAX_RECORDING_SEC / 60} minutes.`,
  videoResolutionTooHigh: 'This video’s resolution is higher than 4K.',
  unsupportedRecording: 'This file is not an MP4, MOV or M4A recording that Dayroll can play.',
  corruptFile: 'This file is damaged or incomplete.',
} as const;
export type RejectionReason = keyof typeof REJECTION_MESSAGES;

/** `processingError` is the only failure that uploading the same file again can fix. */
export type MediaFailureReason = RejectionReason | 'processingError';

export function getByteCountRejection(byteCount: number, kind: MediaKind): RejectionReason | null {
  if (byteCount === 0) return 'emptyFile';
  if (isRecordingKind(kind)) return byteCount > MAX_RECORDING_BYTES ? 'recordingTooLarge' : null;
  return byteCount > MAX_PHOTO_BYTES ? 'photoTooLarge' : null;
}

export function getDurationRejection(durationSec: number): RejectionReason | null {
  return durationSec > MAX_RECORDING_SEC + RECORDING_TOLERANCE_SEC ? 'recordingTooLong' : null;
}
