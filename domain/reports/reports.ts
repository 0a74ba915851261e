import { z } from 'zod';
import { idSchema } from '@/domain/identifiers';
import { MAX_REPORT_NOTE_LENGTH } from '@/domain/limits';
import { createTextSchema } from '@/domain/text';

/** Each reason with its label. */
export const REPORT_REASONS = {
  harassment: 'Harassment or hate',
  sexualContent: 'Sexual content or nudity without consent',
  violence: 'Violence or self-harm',
  copyright: 'Stolen work',
  impersonation: 'Pretending to be someone else',
  spam: 'Spam or a scam',
  other: 'Something else',
} as const;
export type ReportReason = keyof typeof REPORT_REASONS;

const reportTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('account'), id: idSchema }),
  z.object({ type: z.literal('media'), id: idSchema }),
  z.object({ type: z.literal('comment'), id: idSchema, mediaId: idSchema }),
  z.object({ type: z.literal('message'), id: idSchema, senderId: idSchema }),
  z.object({ type: z.literal('event'), id: idSchema }),
  z.object({ type: z.literal('broadcast'), id: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportNoteSchema = createTextSchema('A note', MAX_REPORT_NOTE_LENGTH);

export const reportSchema = z.object({
  target: reportTargetSchema,
  reason: z.enum(Object.keys(REPORT_REASONS) as [ReportReason]),
  note: reportNoteSchema.default(''),
});
export type Report = z.infer<typeof reportSchema>;
