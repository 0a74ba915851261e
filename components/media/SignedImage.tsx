import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import type { SignedFile } from '@/domain/media/mediaViews';
import { useImageSource } from '@/hooks/media/useImageSource';

const FADE_DURATION_MS = 120;

interface SignedImageProps extends Omit<ImageProps, 'source'> {
  file: SignedFile;
  thumbHash?: string;
}

/** Every image from the object store. It is fitted, not cropped, unless `contentFit` says otherwise. */
export function SignedImage({
  file,
  thumbHash,
  contentFit = 'contain',
  ...props
}: SignedImageProps): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      transition={FADE_DURATION_MS}
      {...props}
      {...useImageSource(file)}
      recyclingKey={file.key}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      placeholder={thumbHash ? { thumbhash: thumbHash } : undefined}
      placeholderContentFit="fill"
    />
  );
}
