import { z } from 'zod';
import { MAX_KEYWORD_LENGTH } from '@/domain/limits';
import { mediaKindSchema } from '@/domain/media/mediaSchemas';
import { splitSearchWords } from '@/domain/search/searchTokens';
import { createTextSchema, foldText } from '@/domain/text';

export const journalFilterSchema = z.object({
  kind: mediaKindSchema.optional(),
  keyword: createTextSchema('A keyword', MAX_KEYWORD_LENGTH).optional(),
});
export type JournalFilter = z.infer<typeof journalFilterSchema>;

export const journalCriteriaSchema = journalFilterSchema.extend({
  /** The list starts at this journal date and continues with earlier ones. */
  startDate: z.iso.date().optional(),
});
export type JournalCriteria = z.infer<typeof journalCriteriaSchema>;

/** yyyy-MM. */
export const journalMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** Returns the folded words of `keywords`. A keyword without a word, such as an emoji, is one term. */
export function getKeywordTerms(keywords: string[]): string[] {
  const terms = keywords.flatMap((keyword) => {
    const words = splitSearchWords(keyword);
    return words.length > 0 ? words : [foldText(keyword.replace(/#/g, '').trim())];
  });
  return [...new Set(terms.filter((term) => term !== ''))];
}
