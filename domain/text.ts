import { z } from 'zod';

/** Counts code points, so that an emoji outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns a schema for trimmed, NFC-normalised text. `label` starts the message that the user reads. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `${label} can have up to ${maxLength.toLocaleString('en-US')} characters.`,
    );
}

/** Latin letters that have no Unicode decomposition, with the spelling that people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Removes case and accents, for comparing text as people type it. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđðþı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
