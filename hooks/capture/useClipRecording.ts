import { useState } from 'react';
import { useCaptureTask, type CaptureTask } from './useCaptureTask';
import { useServices } from '@/hooks/session/useServices';
import type { RecordingOptions } from '@/services/interfaces/VideoRecorder';
import type { PickedFile } from '@/services/library/pickPhotos';
import { recordClip } from '@/stores/capture/recordClip';

interface ClipRecordingOptions {
  file: Pick<PickedFile, 'kind' | 'width' | 'height'>;
  timerSec: number;
  runRecorder: (options: RecordingOptions) => Promise<string>;
  onCapture: (file: PickedFile) => void;
}

interface ClipRecording {
  task: CaptureTask;
  /** Null unless it is recording. */
  elapsedSec: number | null;
  startRecording: () => Promise<void>;
}

/** What Video and Audio modes share: the countdown, then a hands-free recording. */
export function useClipRecording({
  file,
  timerSec,
  runRecorder,
  onCapture,
}: ClipRecordingOptions): ClipRecording {
  const { fileStore } = useServices();
  const task = useCaptureTask();
  const [elapsedSec, setElapsedSec] = useState<number | null>(null);

  async function startRecording(): Promise<void> {
    const clip = await task.runTask(async ({ countDown, stopSignal }) =>
      (await countDown(timerSec))
        ? recordClip(runRecorder, { fileStore, stopSignal, onElapsed: setElapsedSec })
        : null,
    );
    setElapsedSec(null);
    if (clip) onCapture({ ...file, ...clip, name: '' });
  }

  return { task, elapsedSec, startRecording };
}
