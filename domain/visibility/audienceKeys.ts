import type { Audience } from './audience';
import type { Viewer } from './relationship';

// Content that a viewer can view shares a key with that viewer. Keys narrow a query; they grant nothing.

export function getAudienceKeys(audience: Audience): string[] {
  switch (audience.privacy) {
    case 'circle':
      return audience.circleIds.map((circleId) => `circle:${circleId}`);
    case 'individuals':
      return audience.accountIds.map((accountId) => `account:${accountId}`);
    case 'private':
      return [];
    default:
      return [audience.privacy];
  }
}

/** With at most 25 circles per member, the result fits the 30 values of an `array-contains-any` filter. */
export function getViewerKeys({ id, relationship }: Viewer): string[] {
  return [
    'public',
    ...(relationship.isFollower ? ['fans'] : []),
    ...(relationship.isFollower && relationship.isFollowee ? ['friends'] : []),
    ...relationship.circleIds.map((circleId) => `circle:${circleId}`),
    `account:${id}`,
  ];
}
