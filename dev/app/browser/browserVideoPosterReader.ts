import type { VideoPosterReader } from '@/services/interfaces/VideoPosterReader';

export const browserVideoPosterReader: VideoPosterReader = {
  async readPoster(uri) {
    const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
    await video.play();
    video.pause();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return { uri: canvas.toDataURL('image/jpeg') };
  },
};
