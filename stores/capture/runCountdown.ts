function waitOneSecond(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, 1000);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
    signal.addEventListener('abort', finishWait);
  });
}

/** Reports each remaining second, then null. Returns false if it was aborted. */
export async function runCountdown(
  durationSec: number,
  signal: AbortSignal,
  onTick: (remainingSec: number | null) => void,
): Promise<boolean> {
  for (let remainingSec = durationSec; remainingSec > 0 && !signal.aborted; remainingSec -= 1) {
    onTick(remainingSec);
    await waitOneSecond(signal);
  }
  onTick(null);
  return !signal.aborted;
}
