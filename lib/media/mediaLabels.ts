import type { MediaView } from '@/domain/media/mediaViews';

/** What a screen reader says for an item. */
export function getMediaLabel({ caption }: MediaView): string {
  return caption ? `Photo: ${caption}` : 'Photo';
}
