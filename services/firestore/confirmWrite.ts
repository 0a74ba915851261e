import { ConnectionError } from '@/services/api/apiErrors';

const WRITE_TIMEOUT_MS = 15_000;

/** Offline, the SDK holds a write in memory and never settles. This rejects instead; the write may still arrive later. */
export async function confirmWrite(write: Promise<unknown>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new ConnectionError(`the write was not confirmed within ${WRITE_TIMEOUT_MS} ms`)),
      WRITE_TIMEOUT_MS,
    );
  });
  await Promise.race([write, timeout]).finally(() => clearTimeout(timer));
}
