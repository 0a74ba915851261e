import { z } from 'zod';
import { idSchema } from '@/domain/identifiers';
import { MAX_ALBUM_TITLE_LENGTH } from '@/domain/limits';
import { createTextSchema } from '@/domain/text';
import { audienceSchema } from '@/domain/visibility/audience';

export const albumTitleSchema = createTextSchema('A title', MAX_ALBUM_TITLE_LENGTH).min(1, 'Enter a title.');

export const newAlbumSchema = z.object({
  title: albumTitleSchema,
  audience: audienceSchema,
  isPortfolio: z.boolean().default(false),
  isDownloadEnabled: z.boolean().default(false),
});
export type AlbumValues = z.infer<typeof newAlbumSchema>;

/** An absent field keeps its value. */
export const albumChangesSchema = z
  .object({
    title: albumTitleSchema,
    audience: audienceSchema,
    isPortfolio: z.boolean(),
    isDownloadEnabled: z.boolean(),
    coverMediaId: idSchema.nullable(),
  })
  .partial();
export type AlbumChanges = z.infer<typeof albumChangesSchema>;
