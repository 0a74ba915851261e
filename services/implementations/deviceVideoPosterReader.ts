import { createVideoPlayer } from 'expo-video';
import type { VideoPosterReader } from '@/services/interfaces/VideoPosterReader';

const POSTER_SIZE = 480;

export const deviceVideoPosterReader: VideoPosterReader = {
  async readPoster(uri) {
    const player = createVideoPlayer(null);
    try {
      // On iOS, `replaceAsync` resolves before the player has the item, and without one there are no thumbnails.
      const sourceChange = new Promise<void>((resolve) =>
        player.addListener('sourceChange', ({ source }) => source && resolve()),
      );
      await Promise.all([sourceChange, player.replaceAsync(uri)]);
      const [poster] = await player.generateThumbnailsAsync([0], {
        maxWidth: POSTER_SIZE,
        maxHeight: POSTER_SIZE,
      });
      return poster;
    } finally {
      player.release();
    }
  },
};
