import type { AlbumReference } from '@/domain/albums/albumViews';
import type { MediaView } from '@/domain/media/mediaViews';
import { getStricterAudience, type MediaAudience } from '@/domain/visibility/audience';

/** Returns the value that all the items have, or undefined if they differ. */
export function getSharedValue<Value>(
  items: MediaView[],
  getValue: (media: MediaView) => Value,
): Value | undefined {
  const values = items.map(getValue);
  return new Set(values.map((value) => JSON.stringify(value))).size === 1 ? values[0] : undefined;
}

/** The audience that the items have once they are in `album`, where null is no album and undefined is their own. */
export function getSharedAudience(
  items: MediaView[],
  album: AlbumReference | null | undefined,
): MediaAudience | undefined {
  return getSharedValue(items, ({ ownerDetails }) =>
    ownerDetails && album === null
      ? getStricterAudience(ownerDetails.audience, ownerDetails.album?.audience ?? null)
      : ownerDetails?.audience,
  );
}
