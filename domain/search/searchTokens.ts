import { foldText } from '@/domain/text';

const MAX_TOKEN_LENGTH = 30;

/** Splits text into folded words. Punctuation, "@", "#" and "_" separate words. */
export function splitSearchWords(text: string): string[] {
  const words =
    foldText(text)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.map((word) => Array.from(word).slice(0, MAX_TOKEN_LENGTH).join(''));
}

/** Returns every prefix of every word, and of each text written without its separators. */
export function createSearchTokens(texts: string[]): string[] {
  const words = texts.flatMap((text) => {
    const textWords = splitSearchWords(text);
    return [...textWords, ...splitSearchWords(textWords.join(''))];
  });
  const prefixes = words.flatMap((word) => {
    const characters = Array.from(word);
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)];
}
