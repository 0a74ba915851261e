import { z } from 'zod';
import { idSchema } from '@/domain/identifiers';
import { MAX_AUDIENCE_ACCOUNTS, MAX_AUDIENCE_CIRCLES } from '@/domain/limits';

/** Ordered from the loosest level to the strictest. */
export const PRIVACY_LEVELS = ['public', 'fans', 'friends', 'circle', 'individuals', 'private'] as const;
export type PrivacyLevel = (typeof PRIVACY_LEVELS)[number];
export type MediaPrivacy = PrivacyLevel | 'inherit';

export interface Audience<Privacy extends MediaPrivacy = PrivacyLevel> {
  privacy: Privacy;
  circleIds: string[];
  accountIds: string[];
}
export type MediaAudience = Audience<MediaPrivacy>;

export function createAudience<Privacy extends MediaPrivacy>(privacy: Privacy): Audience<Privacy> {
  return { privacy, circleIds: [], accountIds: [] };
}

/** Sorts the grants and drops those that the level does not use, so that equal audiences are identical. */
function normalizeAudience<Privacy extends MediaPrivacy>(audience: Audience<Privacy>): Audience<Privacy> {
  return {
    privacy: audience.privacy,
    circleIds: audience.privacy === 'circle' ? [...new Set(audience.circleIds)].sort() : [],
    accountIds: audience.privacy === 'individuals' ? [...new Set(audience.accountIds)].sort() : [],
  };
}

const grantsSchema = z.object({
  circleIds: z
    .array(idSchema)
    .max(MAX_AUDIENCE_CIRCLES, `Choose up to ${MAX_AUDIENCE_CIRCLES} circles.`)
    .default([]),
  accountIds: z
    .array(idSchema)
    .max(MAX_AUDIENCE_ACCOUNTS, `Choose up to ${MAX_AUDIENCE_ACCOUNTS} people.`)
    .default([]),
});

export const audienceSchema = grantsSchema
  .extend({ privacy: z.enum(PRIVACY_LEVELS) })
  .overwrite(normalizeAudience);

export const mediaAudienceSchema = grantsSchema
  .extend({ privacy: z.enum([...PRIVACY_LEVELS, 'inherit']) })
  .overwrite(normalizeAudience);

/**
 * Returns the stricter of an item's audience and its album's. Everyone who can view the item is in the
 * result, but not the reverse: use it for indexes and labels, and `canViewContent` for access.
 */
export function getStricterAudience(audience: MediaAudience, albumAudience: Audience | null): Audience {
  const { privacy } = audience;
  if (privacy === 'inherit') return albumAudience ?? createAudience('private');
  if (albumAudience && PRIVACY_LEVELS.indexOf(albumAudience.privacy) > PRIVACY_LEVELS.indexOf(privacy)) {
    return albumAudience;
  }
  return { ...audience, privacy };
}
