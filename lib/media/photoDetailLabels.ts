import { format, parseISO } from 'date-fns';
import type { PhotoDetails } from '@/domain/media/photoDetails';

/** Cameras show longer exposures as decimals. */
const MAX_FRACTIONAL_EXPOSURE_SEC = 0.25;

function formatDecimal(value: number): string {
  return String(Number(value.toFixed(1)));
}

function formatExposureTime(timeSec: number): string {
  return timeSec <= MAX_FRACTIONAL_EXPOSURE_SEC
    ? `1/${Math.round(1 / timeSec)}`
    : `${formatDecimal(timeSec)} s`;
}

/** ["23 mm", "f/5.6", "1/60"], without the values that are missing. */
export function listExposureLabels({ focalLengthMm, fNumber, exposureTimeSec }: PhotoDetails): string[] {
  return [
    focalLengthMm && `${formatDecimal(focalLengthMm)} mm`,
    fNumber && `f/${formatDecimal(fNumber)}`,
    exposureTimeSec && formatExposureTime(exposureTimeSec),
  ].filter((label) => typeof label === 'string');
}

/** ["FUJIFILM X-T5", "XF23mmF2", "23 mm", "f/5.6", "1/60", "ISO 400"], without the values that are missing. */
export function listPhotoDetailLabels(details: PhotoDetails): string[] {
  const { camera, lens, iso } = details;
  return [camera, lens, ...listExposureLabels(details), iso && `ISO ${iso}`].filter(
    (label) => typeof label === 'string',
  );
}

export function formatCaptureTime(capturedAt: string): string {
  return format(parseISO(capturedAt), 'd MMM yyyy, HH:mm');
}
