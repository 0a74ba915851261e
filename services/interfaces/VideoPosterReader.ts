import type { ImageProps } from 'expo-image';

export interface VideoPosterReader {
  /** Returns the first frame of a local video. Rejects if the device cannot decode it. */
  readPoster(uri: string): Promise<ImageProps['source']>;
}
