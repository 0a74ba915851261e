/** "0:42", or "00:42" with `minuteDigitCount` 2. */
export function formatDuration(durationSec: number, minuteDigitCount = 1): string {
  const wholeSeconds = Math.floor(durationSec);
  const minutes = String(Math.floor(wholeSeconds / 60)).padStart(minuteDigitCount, '0');
  return `${minutes}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** A recording's length to the nearest second, and never "0:00". */
export function formatRecordingLength(durationSec: number): string {
  return formatDuration(Math.max(1, Math.round(durationSec)));
}
