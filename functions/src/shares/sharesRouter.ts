import { z } from 'zod';
import { getRepostId, getReposts } from './shareDocuments';
import { idSchema } from '@/domain/identifiers';
import { ACCOUNT_PAGE_SIZE } from '@/domain/limits';
import { cursorSchema } from '@/domain/pagination';
import { getStricterAudience } from '@/domain/visibility/audience';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getAlbums, requireOwnAlbum } from '@/functions/src/albums/albumDocuments';
import { createNotFoundError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { getCircles, requireOwnCircle } from '@/functions/src/circles/circleDocuments';
import { listedMediaProcedure } from '@/functions/src/engagement/engagementRouter';
import { createCreationFields } from '@/functions/src/firestore/createCreationFields';
import { readPage } from '@/functions/src/firestore/readPage';
import { readMediaWithOwner } from '@/functions/src/media/readMediaWithOwner';

export const sharesRouter = createRouter({
  /**
   * Whether a recipient can see an item. An exact answer would tell the caller who is in another member's
   * audience, so it is `unknown` for a restricted item of someone else's.
   */
  checkRecipient: listedMediaProcedure
    .input(z.object({ accountId: idSchema }))
    .query(
      async ({
        ctx: { services, callerId, reader, media },
        input,
      }): Promise<'visible' | 'hidden' | 'unknown'> => {
        await reader.requireOwnerAccess(input.accountId);
        if (media.ownerId === callerId)
          return (await new AccessReader(services, input.accountId).canViewContent(media))
            ? 'visible'
            : 'hidden';
        const { privacy } = getStricterAudience(media.audience, await reader.readAlbumAudience(media));
        return privacy === 'public' || input.accountId === media.ownerId ? 'visible' : 'unknown';
      },
    ),

  shareToCircle: listedMediaProcedure
    .input(z.object({ circleId: idSchema }))
    .mutation(async ({ ctx: { services, callerId, media }, input }) => {
      requireOwnCircle((await getCircles(services.firestore).doc(input.circleId).get()).data(), callerId);
      const share = {
        circleId: input.circleId,
        mediaId: media.id,
        sourceOwnerId: media.ownerId,
        sharedAtMs: services.getCurrentTime().getTime(),
      };
      await services.taskScheduler.enqueueTask({ type: 'shareToCircle', sharerId: callerId, share });
    }),

  addRepost: listedMediaProcedure
    .input(z.object({ albumId: idSchema }))
    .mutation(async ({ ctx: { services, callerId, media }, input }) => {
      requireOwnAlbum((await getAlbums(services.firestore).doc(input.albumId).get()).data(), callerId);
      await getReposts(services.firestore)
        .doc(getRepostId(input))
        .set({
          ...input,
          ownerId: callerId,
          sourceOwnerId: media.ownerId,
          ...createCreationFields(services.getCurrentTime(), media.id),
        });
    }),

  removeRepost: memberProcedure
    .input(z.object({ albumId: idSchema, mediaId: idSchema }))
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      requireOwnAlbum((await getAlbums(services.firestore).doc(input.albumId).get()).data(), callerId);
      await getReposts(services.firestore).doc(getRepostId(input)).delete();
    }),

  /** A repost whose source is hidden is listed only for the album's owner, with a null `source`. */
  listReposts: memberProcedure
    .input(z.object({ albumId: idSchema, cursor: cursorSchema }))
    .query(async ({ ctx: { services, callerId }, input }) => {
      const reader = new AccessReader(services, callerId);
      const album = await reader.readDocument(getAlbums(services.firestore).doc(input.albumId));
      if (!album || album.deletedAt || !(await reader.canViewContent(album))) throw createNotFoundError();
      return readPage({
        query: getReposts(services.firestore)
          .where('albumId', '==', input.albumId)
          .orderBy('sortKey', 'desc'),
        cursor: input.cursor,
        pageSize: ACCOUNT_PAGE_SIZE,
        createItem: async (snapshot) => {
          const { mediaId } = snapshot.data();
          const source = await readMediaWithOwner(reader, mediaId);
          return source || album.ownerId === callerId ? { mediaId, source } : null;
        },
      });
    }),
});
