import { countCharacters, normalizeSearchText } from '@/domain/text';
import { PUBLIC_ID_ALPHABET, PUBLIC_ID_LENGTH } from '@/domain/users/publicId';
import { MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH } from '@/domain/users/userProfile';

export const MAX_USER_QUERY_LENGTH = 100;

/** Han and Hangul, in which one character can be a whole name. */
const SYLLABLE_PATTERN = /[\u3400-\u9fff\uac00-\ud7a3\u{20000}-\u{323af}]/u;
const PUBLIC_ID_PATTERN = new RegExp(`(?:^|ID)([${PUBLIC_ID_ALPHABET}]{${PUBLIC_ID_LENGTH}})$`);

/** Returns the form in which nicknames and queries are compared. */
export function toSearchTerm(text: string): string {
  // Folding splits Hangul syllables and voiced kana, which NFC joins again, and can lengthen a ligature.
  const characters = Array.from(normalizeSearchText(text).normalize('NFC'));
  return characters.slice(0, MAX_NICKNAME_LENGTH).join('');
}

export function isSearchable(query: string): boolean {
  const term = toSearchTerm(query);
  return countCharacters(term) >= MIN_NICKNAME_LENGTH || SYLLABLE_PATTERN.test(term);
}

/** Returns every term that finds `nickname`: its substrings, because Firestore matches only whole values. */
export function listSearchTerms(nickname: string): string[] {
  const characters = Array.from(toSearchTerm(nickname));
  const substrings = new Set<string>();
  for (let startIndex = 0; startIndex < characters.length; startIndex += 1) {
    for (let endIndex = startIndex + 1; endIndex <= characters.length; endIndex += 1) {
      substrings.add(characters.slice(startIndex, endIndex).join('').trim());
    }
  }
  return [...substrings].filter(isSearchable);
}

/** Reads a public ID as people type or paste it, such as "48k2-7qpm" or "Add me: ID 48K2 7QPM". */
export function parsePublicId(query: string): string | null {
  const compactQuery = normalizeSearchText(query)
    .replace(/[ :#.\u2010-\u2015-]/g, '')
    .toUpperCase();
  return PUBLIC_ID_PATTERN.exec(compactQuery)?.[1] ?? null;
}
