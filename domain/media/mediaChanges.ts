import { z } from 'zod';
import { altTextSchema, captionSchema, keywordsSchema, locationNameSchema } from './mediaSchemas';
import { idSchema } from '@/domain/identifiers';
import { MAX_SELECTION_SIZE } from '@/domain/limits';
import { mediaAudienceSchema } from '@/domain/visibility/audience';

export const SELECTION_LIMIT_MESSAGE = `Select up to ${MAX_SELECTION_SIZE} items at a time.`;

export const mediaSelectionSchema = z.object({
  mediaIds: z
    .array(idSchema)
    .overwrite((mediaIds) => [...new Set(mediaIds)])
    .min(1, 'Select at least one item.')
    .max(MAX_SELECTION_SIZE, SELECTION_LIMIT_MESSAGE),
});

/** An absent field keeps each item's value. */
export const mediaChangesSchema = z
  .object({
    caption: captionSchema,
    altText: altTextSchema,
    keywords: keywordsSchema,
    locationName: locationNameSchema,
    isLocationShown: z.boolean(),
    albumId: idSchema.nullable(),
    audience: mediaAudienceSchema,
  })
  .partial();
export type MediaChanges = z.infer<typeof mediaChangesSchema>;

/** With `needsConfirmation`, nothing was changed: the move could show `widenedCount` items to new viewers. */
export type MediaUpdateResult = { status: 'updated' } | { status: 'needsConfirmation'; widenedCount: number };
