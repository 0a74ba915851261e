import { withTimeout } from '@/services/api/withTimeout';

const WRITE_TIMEOUT_MS = 15_000;

/** Offline, the SDK holds a write in memory and never settles. This rejects instead; the write may still arrive later. */
export async function confirmWrite(write: Promise<unknown>): Promise<void> {
  await withTimeout(write, WRITE_TIMEOUT_MS);
}
