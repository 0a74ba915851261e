import { MEDIA_KIND_TITLES } from './mediaKindLabels';
import type { MediaView } from '@/domain/media/mediaViews';

/** What a screen reader says for an item. */
export function getMediaLabel({ kind, caption, altText }: MediaView): string {
  const description = altText || caption;
  return description ? `${MEDIA_KIND_TITLES[kind]}: ${description}` : MEDIA_KIND_TITLES[kind];
}
