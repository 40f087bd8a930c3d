import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Counts grapheme clusters, so a flag or a family emoji is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function truncateCharacters(text: string, maxLength: number): string {
  return [...splitGraphemes(text)].slice(0, maxLength).join('');
}

export function createLimitedTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, {
      error: `Use ${maxLength} characters or fewer`,
    });
}

/** Like `createLimitedTextSchema`, but blank input becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string> {
  return createLimitedTextSchema(maxLength).transform((text) => text || null);
}
