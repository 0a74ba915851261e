import { MAX_WATERMARK_LENGTH } from '@/domain/limits';
import { createTextSchema } from '@/domain/text';

export const WATERMARK_OPACITY = 0.6;

/** One line. Control characters are replaced, since Pango markup cannot hold them. */
export const watermarkTextSchema = createTextSchema('A watermark', MAX_WATERMARK_LENGTH)
  .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
  .refine((text) => /[^\s\p{Cf}]/u.test(text), 'Enter the watermark’s text.');

/** Returns the account's watermark text, or its handle if that text would draw nothing. */
export function getWatermarkText(watermarkText: string, handle: string): string {
  return watermarkTextSchema.safeParse(watermarkText).data ?? `@${handle}`;
}

/** The server and the editor's preview share this layout. The results have the unit of the arguments. */
export function getWatermarkLayout(width: number, height: number): { fontSize: number; margin: number } {
  const fontSize = Math.min(0.04 * Math.sqrt(width * height), Math.min(width, height) / 4);
  return { fontSize, margin: 0.6 * fontSize };
}
