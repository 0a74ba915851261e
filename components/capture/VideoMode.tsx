import type { ReactElement } from 'react';
import { CameraPreview } from './CameraPreview';
import { CaptureLayout } from './CaptureLayout';
import type { CaptureModeProps } from './captureTypes';
import { useCamera } from '@/hooks/capture/useCamera';
import { useClipRecording } from '@/hooks/capture/useClipRecording';
import { useServices } from '@/hooks/session/useServices';

const VIDEO_SIZE = { width: 1080, height: 1920 };
/** Ten minutes come to 750 MB. */
const VIDEO_BITS_PER_SEC = 10_000_000;

export function VideoMode(mode: CaptureModeProps): ReactElement {
  const { videoRecorder } = useServices();
  const camera = useCamera();
  const { task, elapsedSec, startRecording } = useClipRecording({
    file: { kind: 'video', ...VIDEO_SIZE },
    timerSec: mode.settings.timerSec,
    runRecorder: (options) => videoRecorder.recordVideo(camera.requireView(), options),
    onCapture: mode.onCapture,
  });
  return (
    <CaptureLayout
      {...mode}
      camera={camera}
      elapsedSec={elapsedSec}
      shutter={{ label: 'Record video', face: 'record', task, onPress: startRecording }}
    >
      <CameraPreview
        camera={camera}
        settings={mode.settings}
        shape={VIDEO_SIZE}
        mode="video"
        ratio="16:9"
        videoQuality="1080p"
        videoBitrate={VIDEO_BITS_PER_SEC}
      />
    </CaptureLayout>
  );
}
