import { setAudioModeAsync, type AudioRecorder, type RecordingStatus } from 'expo-audio';
import type { RecordingOptions } from '@/services/interfaces/VideoRecorder';

const POLL_INTERVAL_MS = 100;
/** The level meter shows this range below full scale. */
const METER_RANGE_DB = 55;

/** Records until the limit, the signal or an interruption, then returns the file's URI. `onLevel` gets 0 to 1. */
export async function recordAudio(
  recorder: AudioRecorder,
  { maxDurationSec, stopSignal }: RecordingOptions,
  onLevel: (level: number) => void,
): Promise<string> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  await recorder.prepareToRecordAsync();

  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let subscription: { remove: () => void } | undefined;
  try {
    const { url, error } = await new Promise<RecordingStatus>((resolve, reject) => {
      subscription = recorder.addListener(
        'recordingStatusUpdate',
        (status) => status.isFinished && resolve(status),
      );
      recorder.record({ forDuration: maxDurationSec });

      let hasStarted = false;
      function stopRecorder(): void {
        clearInterval(pollTimer);
        stopSignal.removeEventListener('abort', stopRecorder);
        recorder.stop().catch(reject);
      }
      // Android runs no timers in the background, where the app can be killed before the file is finished.
      stopSignal.addEventListener('abort', stopRecorder);
      pollTimer = setInterval(() => {
        const { isRecording, canRecord, metering = -METER_RANGE_DB } = recorder.getStatus();
        // expo-audio pauses for a call and in the background. A paused file is unreadable until it is stopped.
        const isInterrupted = hasStarted && !isRecording && canRecord;
        hasStarted ||= isRecording;
        if (stopSignal.aborted || isInterrupted) stopRecorder();
        else onLevel(Math.max(0, 1 + metering / METER_RANGE_DB));
      }, POLL_INTERVAL_MS);
    });
    if (!url) throw new Error(`the audio recorder finished without a file, with error "${error}"`);
    return url;
  } finally {
    clearInterval(pollTimer);
    subscription?.remove();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }
}
