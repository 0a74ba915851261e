import { formatCount } from '@/lib/formatting/numbers';

export interface TransferSample {
  timeMs: number;
  remainingByteCount: number;
}

/** Extrapolates from the first sample to the last. Returns null unless bytes were sent between them. */
export function estimateRemainingSec(samples: TransferSample[]): number | null {
  const first = samples[0];
  const last = samples.at(-1);
  if (!first || !last) return null;
  const sentByteCount = first.remainingByteCount - last.remainingByteCount;
  if (sentByteCount <= 0) return null;
  const elapsedSec = (last.timeMs - first.timeMs) / 1000;
  return (last.remainingByteCount * elapsedSec) / sentByteCount;
}

export function formatRemainingTime(remainingSec: number): string {
  const minuteCount = Math.round(remainingSec / 60);
  if (minuteCount === 0) return 'Less than a minute left';
  if (minuteCount === 1) return 'About a minute left';
  if (minuteCount < 60) return `About ${minuteCount} minutes left`;
  return `About ${formatCount(Math.round(minuteCount / 60), 'hour')} left`;
}
