import { onSnapshot, type Query, type QuerySnapshot } from 'firebase/firestore';
import { isUnavailableError } from '@/services/api/apiErrors';

const SLOW_AFTER_MS = 6000;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

interface ListenerCallbacks {
  /** Called only with the server's data. */
  onSnapshot: (snapshot: QuerySnapshot) => void;
  /** The listener is slow, disconnected or has failed, and is trying again. */
  onStale: () => void;
  /** The rules refused the listener, which is final. */
  onRefused: (error: unknown) => void;
}

/** Returns a function that unsubscribes. */
export function subscribeWithBackoff(query: Query, callbacks: ListenerCallbacks): () => void {
  let backoffMs = MIN_BACKOFF_MS;
  let timer: ReturnType<typeof setTimeout>;
  let unsubscribe: () => void;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function handleSnapshot(snapshot: QuerySnapshot): void {
    // The SDK reconnects by itself, and meanwhile answers from its memory, which starts empty.
    if (snapshot.metadata.fromCache) return restartTimer(callbacks.onStale, SLOW_AFTER_MS);
    clearTimeout(timer);
    backoffMs = MIN_BACKOFF_MS;
    callbacks.onSnapshot(snapshot);
  }

  function handleError(error: unknown): void {
    clearTimeout(timer);
    if (isUnavailableError(error)) return callbacks.onRefused(error);
    callbacks.onStale();
    restartTimer(startListener, backoffMs);
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  function startListener(): void {
    restartTimer(callbacks.onStale, SLOW_AFTER_MS);
    unsubscribe = onSnapshot(query, { includeMetadataChanges: true }, handleSnapshot, handleError);
  }

  startListener();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
