/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, durationMs);
    function finishWait(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
    signal?.addEventListener('abort', finishWait);
  });
}
