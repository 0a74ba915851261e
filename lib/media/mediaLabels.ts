import type { MediaView } from '@/domain/media/mediaViews';

/** What a screen reader says for an item. */
export function getMediaLabel({ caption, altText }: MediaView): string {
  const description = altText || caption;
  return description ? `Photo: ${description}` : 'Photo';
}
