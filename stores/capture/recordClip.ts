import {
  BYTES_PER_MEGABYTE,
  MAX_RECORDING_BYTES,
  MAX_RECORDING_SEC,
  RECORDING_TOLERANCE_SEC,
} from '@/domain/limits';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';
import type { RecordingOptions } from '@/services/interfaces/VideoRecorder';
import { showErrorToast, showToast } from '@/stores/toastStore';

const TICK_INTERVAL_MS = 250;
const SPACE_CHECK_INTERVAL_MS = 2000;
/** A recorder needs room to finish its file. On a full disk, Android discards the recording. */
const RESERVED_BYTES = 60 * BYTES_PER_MEGABYTE;

interface ClipOptions {
  fileStore: LocalFileStore;
  stopSignal: AbortSignal;
  onElapsed: (elapsedSec: number) => void;
}

/** Runs a recorder within the length, size and storage limits. However it is stopped, the clip is kept. */
export async function recordClip(
  runRecorder: (options: RecordingOptions) => Promise<string>,
  { fileStore, stopSignal, onElapsed }: ClipOptions,
): Promise<{ uri: string; durationSec: number }> {
  const controller = new AbortController();
  const stopRecorder = (): void => controller.abort();
  stopSignal.addEventListener('abort', stopRecorder);

  async function stopIfStorageIsFull(): Promise<void> {
    if ((await fileStore.getFreeByteCount()) > RESERVED_BYTES) return;
    stopRecorder();
    showToast({ message: 'Your phone is full, so the recording stopped. It has been kept.' });
  }

  const startTimeMs = Date.now();
  const getElapsedSec = (): number => Math.min((Date.now() - startTimeMs) / 1000, MAX_RECORDING_SEC);
  const intervals = [
    setInterval(() => onElapsed(getElapsedSec()), TICK_INTERVAL_MS),
    setInterval(() => void stopIfStorageIsFull().catch(showErrorToast), SPACE_CHECK_INTERVAL_MS),
  ];
  // The recorder stops itself on the exact frame. This timer covers one that does not, within the server's tolerance.
  const limitTimer = setTimeout(stopRecorder, (MAX_RECORDING_SEC + RECORDING_TOLERANCE_SEC / 2) * 1000);
  onElapsed(0);
  try {
    const uri = await runRecorder({
      maxDurationSec: MAX_RECORDING_SEC,
      maxByteCount: MAX_RECORDING_BYTES - RESERVED_BYTES,
      stopSignal: controller.signal,
    });
    return { uri, durationSec: getElapsedSec() };
  } finally {
    intervals.forEach((interval) => clearInterval(interval));
    clearTimeout(limitTimer);
  }
}
