import type { VideoRecorder } from '@/services/interfaces/VideoRecorder';

/** expo-camera cannot record in a browser, so this opens the camera a second time for a MediaRecorder. */
export const browserVideoRecorder: VideoRecorder = {
  async recordVideo(camera, { maxDurationSec, stopSignal }) {
    const limitReached = new Promise((resolve) => {
      setTimeout(resolve, maxDurationSec * 1000);
      stopSignal.addEventListener('abort', resolve);
    });
    const facingMode = camera.props.facing === 'front' ? 'user' : 'environment';
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: true,
      video: { facingMode, width: 1280, height: 720 },
    });
    const recorder = new MediaRecorder(stream);
    const chunks: Blob[] = [];
    const hasFirstChunk = new Promise((resolve) => recorder.addEventListener('dataavailable', resolve));
    const hasStopped = new Promise((resolve) => recorder.addEventListener('stop', resolve));
    recorder.addEventListener('dataavailable', ({ data }) => chunks.push(data));
    recorder.start(1000);

    await Promise.all([limitReached, hasFirstChunk]);
    recorder.stop();
    await hasStopped;
    stream.getTracks().forEach((track) => track.stop());
    return URL.createObjectURL(new Blob(chunks, { type: chunks[0]?.type }));
  },
};
