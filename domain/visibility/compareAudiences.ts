import {
  createAudience,
  PRIVACY_LEVELS,
  type Audience,
  type MediaPrivacy,
  type PrivacyLevel,
} from './audience';
import type { ProtectedContent } from './canViewContent';

export function isLooserLevel(privacy: MediaPrivacy, otherPrivacy: PrivacyLevel): boolean {
  return privacy !== 'inherit' && PRIVACY_LEVELS.indexOf(privacy) < PRIVACY_LEVELS.indexOf(otherPrivacy);
}

/** True if `outer` admits everyone whom `inner` admits, whatever the follows and circle memberships are. */
export function isAudienceWithin(inner: Audience, outer: Audience): boolean {
  if (inner.privacy === 'private' || outer.privacy === 'public') return true;
  if (inner.privacy === 'friends' && outer.privacy === 'fans') return true;
  return (
    inner.privacy === outer.privacy &&
    inner.circleIds.every((circleId) => outer.circleIds.includes(circleId)) &&
    inner.accountIds.every((accountId) => outer.accountIds.includes(accountId))
  );
}

type ContentAudiences = Omit<ProtectedContent, 'ownerId'>;

/** A viewer must be in every returned audience. */
function listRequiredAudiences({ audience, albumAudience }: ContentAudiences): Audience[] {
  const { privacy } = audience;
  if (privacy === 'inherit') return [albumAudience ?? createAudience('private')];
  return [{ ...audience, privacy }, ...(albumAudience ? [albumAudience] : [])];
}

/** False only if no viewer can gain access when `previous` becomes `next`. */
export function canWidenAccess(previous: ContentAudiences, next: ContentAudiences): boolean {
  const nextAudiences = listRequiredAudiences(next);
  return !listRequiredAudiences(previous).every((outer) =>
    nextAudiences.some((inner) => isAudienceWithin(inner, outer)),
  );
}
