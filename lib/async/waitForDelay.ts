/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, delayMs);
    function finishWait(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
    signal?.addEventListener('abort', finishWait);
  });
}
