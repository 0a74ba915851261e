import type { CameraView } from 'expo-camera';

export interface RecordingOptions {
  maxDurationSec: number;
  maxByteCount: number;
  /** Aborting ends the recording and keeps it. */
  stopSignal: AbortSignal;
}

export interface VideoRecorder {
  /** Records until a limit or the signal, then returns the URI of a file in the purgeable cache. */
  recordVideo(camera: CameraView, options: RecordingOptions): Promise<string>;
}
