import type { VideoRecorder } from '@/services/interfaces/VideoRecorder';

const STOP_REPEAT_INTERVAL_MS = 500;

export const deviceVideoRecorder: VideoRecorder = {
  async recordVideo(camera, { maxDurationSec, maxByteCount, stopSignal }) {
    const stopRecording = (): void => {
      if (stopSignal.aborted) camera.stopRecording();
    };
    stopSignal.addEventListener('abort', stopRecording);
    // The camera ignores a stop that arrives before it has started.
    const stopTimer = setInterval(stopRecording, STOP_REPEAT_INTERVAL_MS);
    try {
      // The server copies H.264 without re-encoding it. iOS would otherwise record HEVC.
      const video = await camera.recordAsync({
        maxDuration: maxDurationSec,
        maxFileSize: maxByteCount,
        codec: 'avc1',
      });
      if (!video) throw new Error('recordAsync returned no file');
      return video.uri;
    } finally {
      clearInterval(stopTimer);
      stopSignal.removeEventListener('abort', stopRecording);
    }
  },
};
