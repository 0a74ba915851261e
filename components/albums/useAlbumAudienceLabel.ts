import { PRIVACY_LABELS } from '@/components/audience/privacyLabels';
import type { AlbumView } from '@/domain/albums/albumViews';
import { useCirclesQuery } from '@/hooks/circles/useCircles';

/** The album's level or, for its owner alone, the names of its circles. */
export function useAlbumAudienceLabel({ privacy, audience }: AlbumView): string {
  const circleIds = audience?.circleIds ?? [];
  const circles = useCirclesQuery(circleIds.length > 0).data ?? [];
  const names = circles.filter(({ id }) => circleIds.includes(id)).map(({ name }) => name);
  return names.join(', ') || PRIVACY_LABELS[privacy].label;
}
