import type { MediaKind } from '@/domain/media/mediaSchemas';
import { formatCount } from '@/lib/formatting/numbers';

export const MEDIA_KIND_TITLES: Record<MediaKind, string> = {
  photo: 'Photo',
  strip: 'Photo strip',
  video: 'Video',
  audio: 'Recording',
};

export function getMediaNoun(kind: MediaKind): string {
  return MEDIA_KIND_TITLES[kind].toLowerCase();
}

/** "3 photos" or "1 video", and "4 items" for a mix. `count` can exceed the items that are known. */
export function formatMediaCount(items: { kind: MediaKind }[], count = items.length): string {
  const [kind, otherKind] = new Set(items.map((item) => item.kind));
  return formatCount(count, kind && !otherKind && count === items.length ? getMediaNoun(kind) : 'item');
}
