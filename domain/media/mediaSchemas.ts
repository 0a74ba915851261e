import { z } from 'zod';
import { watermarkTextSchema } from './watermark';
import { idSchema } from '@/domain/identifiers';
import { MAX_SELECTION_INDEX } from '@/domain/journal/journalSortKey';
import {
  MAX_ALT_TEXT_LENGTH,
  MAX_CAPTION_LENGTH,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  MAX_LOCATION_NAME_LENGTH,
} from '@/domain/limits';
import { createTextSchema } from '@/domain/text';
import { mediaAudienceSchema } from '@/domain/visibility/audience';

export const mediaKindSchema = z.enum(['photo', 'strip', 'video', 'audio']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

/** A recording has a duration, and its `display` rendition is an MP4 or M4A file. */
export function isRecordingKind(kind: MediaKind): kind is 'video' | 'audio' {
  return kind === 'video' || kind === 'audio';
}

export const mediaPurposeSchema = z.enum(['post', 'avatar', 'attachment', 'eventCover']);
export type MediaPurpose = z.infer<typeof mediaPurposeSchema>;

export type MediaStatus = 'uploading' | 'processing' | 'ready' | 'failed';

/** Splits typed text at commas and "#", and returns distinct lower-case keywords. */
export function parseKeywords(text: string): string[] {
  const keywords = text
    .normalize('NFC')
    .toLowerCase()
    .split(/[,#，、\n]/)
    .map((keyword) => keyword.trim().replace(/\s+/g, ' '));
  return [...new Set(keywords.filter((keyword) => keyword !== ''))];
}

export const keywordsSchema = z
  .array(createTextSchema('A keyword', MAX_KEYWORD_LENGTH))
  .overwrite((keywords) => parseKeywords(keywords.join(',')))
  .max(MAX_KEYWORD_COUNT, `Add up to ${MAX_KEYWORD_COUNT} keywords.`);

export const captionSchema = createTextSchema('A caption', MAX_CAPTION_LENGTH);
export const altTextSchema = createTextSchema('Alt text', MAX_ALT_TEXT_LENGTH);
export const locationNameSchema = createTextSchema('A location', MAX_LOCATION_NAME_LENGTH);

/** What Compose sets for all the items of a post. */
export const postDetailsSchema = z.object({
  caption: captionSchema.default(''),
  altText: altTextSchema.default(''),
  keywords: keywordsSchema.default([]),
  locationName: locationNameSchema.default(''),
  isLocationShown: z.boolean().default(false),
  albumId: idSchema.nullable().default(null),
  audience: mediaAudienceSchema,
});
export type PostDetails = z.infer<typeof postDetailsSchema>;

export const newUploadSchema = z.object({
  mediaId: idSchema,
  postId: idSchema,
  purpose: mediaPurposeSchema,
  kind: mediaKindSchema,
  selectionIndex: z.int().min(0).max(MAX_SELECTION_INDEX),
  byteCount: z.int().min(0),
  /** The size of the editor's export, which is uploaded beside the original. */
  editedByteCount: z.int().min(1).nullable().default(null),
  watermarkText: watermarkTextSchema.nullable().default(null),
  deviceTimeZone: z.string().max(64),
  details: postDetailsSchema,
});
export type NewUpload = z.infer<typeof newUploadSchema>;
