import {
  createAudience,
  getStricterAudience,
  PRIVACY_LEVELS,
  type Audience,
  type MediaAudience,
  type MediaPrivacy,
} from '@/domain/visibility/audience';
import { isAudienceWithin, isLooserLevel } from '@/domain/visibility/compareAudiences';

/** The levels that a picker offers in an album. The album's own is offered only where it can be narrowed or is in use. */
export function listAlbumLevels(albumAudience: Audience, selectedPrivacy?: MediaPrivacy): MediaPrivacy[] {
  const { privacy: albumPrivacy, circleIds, accountIds } = albumAudience;
  const isAlbumLevelOffered = selectedPrivacy === albumPrivacy || circleIds.length + accountIds.length > 1;
  const levels = PRIVACY_LEVELS.filter((level) =>
    level === albumPrivacy ? isAlbumLevelOffered : !isLooserLevel(level, albumPrivacy),
  );
  return ['inherit', ...levels];
}

/**
 * The audience of a draft after its album changes. A chosen audience is kept if it is stricter than the new
 * album's, and leaving an album keeps the audience that the album gave. Null means that none was chosen.
 */
export function getAudienceForAlbum(
  chosenAudience: MediaAudience | null,
  previousAlbumAudience: Audience | null,
  albumAudience: Audience | null,
): MediaAudience | null {
  if (!albumAudience) return chosenAudience && getStricterAudience(chosenAudience, previousAlbumAudience);
  if (!chosenAudience || chosenAudience.privacy === 'inherit') return createAudience('inherit');
  const audience = { ...chosenAudience, privacy: chosenAudience.privacy };
  const isStricter =
    !isLooserLevel(audience.privacy, albumAudience.privacy) && !isAudienceWithin(albumAudience, audience);
  return isStricter ? audience : createAudience('inherit');
}
