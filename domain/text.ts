import { z } from 'zod';

/** Counts code points, as `isText` does in the security rules. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}

/** Returns a schema that trims and NFC-normalizes a string, then bounds its character count. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => {
      const length = countCharacters(text);
      return length >= minLength && length <= maxLength;
    }, `expected ${minLength} to ${maxLength} characters`);
}

/** Letters that Unicode does not decompose. */
const FOLDED_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

/** Folds case, accents, full-width forms and repeated white space, for comparing search terms. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[æðđıłøœßς]/g, (letter) => FOLDED_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export function matchesSearchQuery(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
