import { z } from 'zod';
import { idSchema } from '@/domain/identifiers';

/** The viewer as whom an owner previews their own profile. */
export const previewViewerSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['public', 'follower', 'friend']) }),
  z.object({ type: z.literal('circle'), circleId: idSchema }),
  z.object({ type: z.literal('account'), accountId: idSchema }),
]);
export type PreviewViewer = z.infer<typeof previewViewerSchema>;
