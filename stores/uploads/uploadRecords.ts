import { z } from 'zod';
import { localMediaSchema } from './localMedia';
import { mediaPurposeSchema, postDetailsSchema } from '@/domain/media/mediaSchemas';

export const uploadPostSchema = z.object({
  id: z.string(),
  purpose: mediaPurposeSchema,
  details: postDetailsSchema,
  watermarkText: z.string().nullish(),
  createdAtMs: z.number(),
});
export type UploadPost = z.infer<typeof uploadPostSchema>;

/** An item stays `queued` while it transfers, so a restart resumes it. `cancelled` waits to be removed from the server. */
export const uploadItemSchema = localMediaSchema.extend({
  postId: z.string(),
  status: z.enum(['queued', 'processing', 'failed', 'cancelled']),
  failureCount: z.number(),
  failure: z.object({ message: z.string(), canRetry: z.boolean() }).nullable(),
});
export type UploadItem = z.infer<typeof uploadItemSchema>;
export type UploadItemChange = Partial<Pick<UploadItem, 'status' | 'failureCount' | 'failure'>>;
