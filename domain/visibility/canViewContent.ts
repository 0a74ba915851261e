import type { Audience, MediaAudience } from './audience';
import type { Viewer } from './relationship';

export interface ProtectedContent {
  ownerId: string;
  audience: MediaAudience;
  /** The audience of the album that holds the content. Null or absent outside an album. */
  albumAudience?: Audience | null;
}

function isViewerInAudience({ id, relationship }: Viewer, audience: MediaAudience): boolean {
  switch (audience.privacy) {
    case 'public':
      return true;
    case 'fans':
      return relationship.isFollower;
    case 'friends':
      return relationship.isFollower && relationship.isFollowee;
    case 'circle':
      return audience.circleIds.some((circleId) => relationship.circleIds.includes(circleId));
    case 'individuals':
      return audience.accountIds.includes(id);
    case 'private':
    case 'inherit':
      return false;
  }
}

/** The one access decision. firestore.rules mirrors it for documents that clients read directly. */
export function canViewContent(
  viewer: Viewer,
  { ownerId, audience, albumAudience }: ProtectedContent,
): boolean {
  if (viewer.id === ownerId) return true;
  if (viewer.relationship.isBlocked) return false;
  if (!albumAudience) return isViewerInAudience(viewer, audience);
  return (
    isViewerInAudience(viewer, albumAudience) &&
    (audience.privacy === 'inherit' || isViewerInAudience(viewer, audience))
  );
}
