import type { AccountSummary } from '@/domain/accounts/accountViews';
import { MAX_COMMENT_LENGTH } from '@/domain/limits';
import { createTextSchema } from '@/domain/text';

export const commentTextSchema = createTextSchema('A comment', MAX_COMMENT_LENGTH).min(
  1,
  'Write a comment first.',
);

export interface Engagement {
  mediaId: string;
  likeCount: number;
  isLiked: boolean;
  /** The comments that the viewer can see. */
  commentCount: number;
  areCommentsOff: boolean;
}

export interface CommentView {
  id: string;
  author: AccountSummary;
  text: string;
  createdAtMs: number;
  canDelete: boolean;
}
