import { waitForDelay } from '@/lib/async/waitForDelay';

/** Reports each remaining second, then null. Returns false if it was aborted. */
export async function runCountdown(
  durationSec: number,
  signal: AbortSignal,
  onTick: (remainingSec: number | null) => void,
): Promise<boolean> {
  for (let remainingSec = durationSec; remainingSec > 0 && !signal.aborted; remainingSec -= 1) {
    onTick(remainingSec);
    await waitForDelay(1000, signal);
  }
  onTick(null);
  return !signal.aborted;
}
