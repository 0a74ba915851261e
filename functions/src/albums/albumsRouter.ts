import { z } from 'zod';
import { getAlbums } from './albumDocuments';
import { createAlbumView, listAlbums } from './albumViews';
import { createAlbum, deleteAlbum, reorderAlbums, updateAlbum } from './writeAlbums';
import { albumChangesSchema, newAlbumSchema } from '@/domain/albums/albumSchemas';
import { idSchema } from '@/domain/identifiers';
import { MAX_REORDERED_ALBUMS } from '@/domain/limits';
import { cursorSchema } from '@/domain/pagination';
import { previewViewerSchema } from '@/domain/visibility/previewViewer';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createProfileReader } from '@/functions/src/access/createProfileReader';
import { createAccountSummary } from '@/functions/src/accounts/accountViews';
import { createNotFoundError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

const albumInputSchema = z.object({ albumId: idSchema });

const albumOrderSchema = z
  .array(idSchema)
  .overwrite((albumIds) => [...new Set(albumIds)])
  .min(1)
  .max(MAX_REORDERED_ALBUMS, `Move an album up to ${MAX_REORDERED_ALBUMS} places at a time.`);

export const albumsRouter = createRouter({
  listAlbums: memberProcedure
    .input(z.object({ ownerId: idSchema, viewAs: previewViewerSchema.optional(), cursor: cursorSchema }))
    .query(async ({ ctx, input }) => listAlbums(await createProfileReader(ctx, input.viewAs), input)),

  getAlbum: memberProcedure
    .input(albumInputSchema.extend({ viewAs: previewViewerSchema.optional() }))
    .query(async ({ ctx, input: { albumId, viewAs } }) => {
      const reader = await createProfileReader(ctx, viewAs);
      const document = await reader.readDocument(getAlbums(ctx.services.firestore).doc(albumId));
      const album = await createAlbumView(reader, albumId, document);
      if (!album) throw createNotFoundError();
      const access = await reader.requireOwnerAccess(album.ownerId);
      return { album, owner: await createAccountSummary(ctx.services, access) };
    }),

  createAlbum: memberProcedure
    .input(newAlbumSchema)
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      await new AccessReader(services, callerId).requireOwnerAccess(callerId);
      return { albumId: await createAlbum(services, callerId, input) };
    }),

  updateAlbum: memberProcedure
    .input(albumInputSchema.extend({ changes: albumChangesSchema }))
    .mutation(({ ctx, input }) => updateAlbum(ctx.services, ctx.callerId, input.albumId, input.changes)),

  reorderAlbums: memberProcedure
    .input(z.object({ albumIds: albumOrderSchema }))
    .mutation(({ ctx, input }) => reorderAlbums(ctx.services.firestore, ctx.callerId, input.albumIds)),

  deleteAlbum: memberProcedure
    .input(albumInputSchema)
    .mutation(({ ctx, input }) => deleteAlbum(ctx.services, ctx.callerId, input.albumId)),
});
