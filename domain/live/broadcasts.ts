import { z } from 'zod';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { MAX_BROADCAST_TITLE_LENGTH, MAX_LIVE_COMMENT_LENGTH } from '@/domain/limits';
import { createTextSchema } from '@/domain/text';
import { audienceSchema, type Audience, type PrivacyLevel } from '@/domain/visibility/audience';

export const BROADCAST_LEVELS: readonly PrivacyLevel[] = ['fans', 'friends', 'circle', 'individuals'];

export const newBroadcastSchema = z.object({
  title: createTextSchema('A title', MAX_BROADCAST_TITLE_LENGTH).min(1, 'Enter a title.'),
  audience: audienceSchema
    .refine(
      ({ privacy }) => BROADCAST_LEVELS.includes(privacy),
      'Go live to your fans, your friends, a circle or individuals.',
    )
    .refine(
      ({ privacy, circleIds }) => privacy !== 'circle' || circleIds.length > 0,
      'Choose at least one circle.',
    )
    .refine(
      ({ privacy, accountIds }) => privacy !== 'individuals' || accountIds.length > 0,
      'Choose at least one person.',
    ),
});
export type BroadcastValues = z.infer<typeof newBroadcastSchema>;

export const liveCommentSchema = createTextSchema('A comment', MAX_LIVE_COMMENT_LENGTH).min(1);

export type BroadcastState = 'scheduled' | 'live' | 'ended';

/** `empty` means that the media server had recorded no picture. */
export type RecordingState = 'unsaved' | 'saving' | 'saved' | 'empty' | 'discarded';

export interface BroadcastSummary {
  id: string;
  host: AccountSummary;
  title: string;
}

export interface BroadcastView extends BroadcastSummary {
  state: BroadcastState;
  viewerCount: number;
  /** 0 until the broadcast has ended. */
  durationSec: number;
  hostDetails: { audience: Audience; recordingState: RecordingState } | null;
}

/** The host publishes and a viewer reads. */
export type StreamAction = 'publish' | 'read';

/** Opens one connection to the media server within STREAM_TOKEN_LIFETIME_SEC. */
export interface StreamAccess {
  url: string;
  token: string;
}
