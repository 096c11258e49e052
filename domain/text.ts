import { z } from 'zod';

/** Counts code points, as `isText` does in the security rules. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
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

/** Folds case, accents, full-width forms and repeated white space, for comparing search terms. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
