import { createHash } from 'node:crypto';
import type { AccessReader } from './AccessReader';
import type { MediaAudience } from '@/domain/visibility/audience';

/** The listed items of a post that have the same audience and album, and so the same viewers. */
interface AccessGroup {
  audience: MediaAudience;
  albumId: string | null;
  mediaCount: number;
}

/** Keyed by `getAccessKey`. Groups give a viewer an exact count without a read of every item. */
export type AccessGroups = Record<string, AccessGroup>;

export function getAccessKey({ audience, albumId }: Omit<AccessGroup, 'mediaCount'>): string {
  const identity = JSON.stringify([audience.privacy, audience.circleIds, audience.accountIds, albumId]);
  return createHash('sha256').update(identity).digest('hex').slice(0, 32);
}

interface VisibleGroups {
  accessKeys: string[];
  mediaCount: number;
}

export async function readVisibleGroups(
  reader: AccessReader,
  ownerId: string,
  groups: AccessGroups,
): Promise<VisibleGroups> {
  const entries = Object.entries(groups).filter(([, group]) => group.mediaCount > 0);
  const decisions = await Promise.all(
    entries.map(([, group]) => reader.canViewContent({ ownerId, ...group })),
  );
  const visibleEntries = entries.filter((_, index) => decisions[index]);
  return {
    accessKeys: visibleEntries.map(([accessKey]) => accessKey),
    mediaCount: visibleEntries.reduce((sum, [, group]) => sum + group.mediaCount, 0),
  };
}
