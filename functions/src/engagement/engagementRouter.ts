import { z } from 'zod';
import { getComments, getLikes } from './engagementDocuments';
import { readEngagement, requireListedMedia } from './readEngagement';
import { writeCountedDocument } from './writeCountedDocument';
import { commentTextSchema, type CommentView } from '@/domain/engagement/engagement';
import { idSchema } from '@/domain/identifiers';
import { COMMENT_PAGE_SIZE } from '@/domain/limits';
import { cursorSchema, type Page } from '@/domain/pagination';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createAccountSummary } from '@/functions/src/accounts/accountViews';
import { listRelatedAccounts } from '@/functions/src/accounts/listRelatedAccounts';
import { ApiError, createNotFoundError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { createCreationFields } from '@/functions/src/firestore/createCreationFields';
import { readPage } from '@/functions/src/firestore/readPage';
import { requireOwnMedia, writeMedia } from '@/functions/src/media/writeMedia';
import { enqueueNotification } from '@/functions/src/notifications/notificationTasks';
import { countRequest } from '@/functions/src/rateLimits/countRequest';

/** Refuses a `mediaId` that is hidden from the caller, and a caller without an account. */
export const listedMediaProcedure = memberProcedure
  .input(z.object({ mediaId: idSchema }))
  .use(async ({ ctx, input, next }) => {
    const reader = new AccessReader(ctx.services, ctx.callerId);
    const [media] = await Promise.all([
      requireListedMedia(reader, input.mediaId),
      reader.requireOwnerAccess(ctx.callerId),
    ]);
    return next({ ctx: { reader, media } });
  });

export const engagementRouter = createRouter({
  getEngagement: memberProcedure
    .input(z.object({ mediaId: idSchema }))
    .query(({ ctx, input }) => readEngagement(new AccessReader(ctx.services, ctx.callerId), input.mediaId)),

  setLike: listedMediaProcedure
    .input(z.object({ isLiked: z.boolean() }))
    .mutation(async ({ ctx: { services, callerId, media }, input }) => {
      const like = { accountId: callerId, ...createCreationFields(services.getCurrentTime(), callerId) };
      await writeCountedDocument(
        getLikes(services.firestore, media.id).doc(callerId),
        'likeCount',
        input.isLiked ? like : null,
      );
      if (input.isLiked)
        await enqueueNotification(services, media.ownerId, {
          type: 'like',
          actorId: callerId,
          mediaId: media.id,
        });
    }),

  /** Only the owner sees who liked an item. */
  listLikers: listedMediaProcedure.input(z.object({ cursor: cursorSchema })).query(({ ctx, input }) => {
    const likes = getLikes(ctx.services.firestore, requireOwnMedia(ctx.media, ctx.callerId).id);
    return listRelatedAccounts(ctx, likes, ({ accountId }) => accountId, input.cursor);
  }),

  /** Newest first. Turning comments off hides them without deleting them. */
  listComments: listedMediaProcedure
    .input(z.object({ cursor: cursorSchema }))
    .query(async ({ ctx: { services, callerId, reader, media }, input }): Promise<Page<CommentView>> => {
      if (media.areCommentsOff) return { items: [], nextCursor: null };
      return readPage({
        query: getComments(services.firestore, media.id).orderBy('sortKey', 'desc'),
        cursor: input.cursor,
        pageSize: COMMENT_PAGE_SIZE,
        createItem: async (snapshot) => {
          const { authorId, text, createdAt } = snapshot.data();
          const author = await reader.readOwnerAccess(authorId);
          if (!author) return null;
          const canDelete = [authorId, media.ownerId].includes(callerId);
          return {
            id: snapshot.id,
            author: await createAccountSummary(services, author),
            text,
            createdAtMs: createdAt.toMillis(),
            canDelete,
          };
        },
      });
    }),

  /** The client assigns `commentId`, so a retry adds nothing. */
  addComment: listedMediaProcedure
    .input(z.object({ commentId: idSchema, text: commentTextSchema }))
    .mutation(async ({ ctx: { services, callerId, media }, input: { commentId, text } }) => {
      if (media.areCommentsOff) {
        throw new ApiError({
          code: 'FORBIDDEN',
          message: `media ${media.id} has areCommentsOff`,
          userMessage: 'Comments are off for this post.',
        });
      }
      await countRequest(services, callerId, 'comment');
      const commentRef = getComments(services.firestore, media.id).doc(commentId);
      await writeCountedDocument(commentRef, 'commentCount', {
        authorId: callerId,
        text,
        ...createCreationFields(services.getCurrentTime(), commentId),
      });
      await enqueueNotification(services, media.ownerId, {
        type: 'comment',
        actorId: callerId,
        mediaId: media.id,
        commentId,
      });
    }),

  deleteComment: listedMediaProcedure
    .input(z.object({ commentId: idSchema }))
    .mutation(async ({ ctx: { services, callerId, media }, input }) => {
      const commentRef = getComments(services.firestore, media.id).doc(input.commentId);
      const comment = (await commentRef.get()).data();
      if (!comment || ![comment.authorId, media.ownerId].includes(callerId)) throw createNotFoundError();
      await writeCountedDocument(commentRef, 'commentCount', null);
    }),

  setCommentsOff: listedMediaProcedure
    .input(z.object({ areCommentsOff: z.boolean() }))
    .mutation(async ({ ctx, input }) => {
      await writeMedia(ctx.services.firestore, input.mediaId, (media) => ({
        ...requireOwnMedia(media, ctx.callerId),
        areCommentsOff: input.areCommentsOff,
      }));
    }),
});
