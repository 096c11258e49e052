const SCHEME = '(?:https?|flockway)://';
/** Excludes CJK punctuation, which no space separates from the text after it. */
const URL_CHARACTER = '[^\\s()<>"“”、。「」（），！？]';
/** A URL contains parentheses only in pairs, as in `/wiki/Alder_(river)`. */
const PARENTHESIZED_PART = `\\(${URL_CHARACTER}*\\)`;
const FINAL_CHARACTER = `(?![.,;:!?’])${URL_CHARACTER}`;

/** The capture group makes `split` return each URL. */
const URL_PATTERN = new RegExp(
  `(${SCHEME}(?:${URL_CHARACTER}|${PARENTHESIZED_PART})*(?:${FINAL_CHARACTER}|${PARENTHESIZED_PART}))`,
  'i',
);

export interface TextSegment {
  text: string;
  isUrl: boolean;
}

/** Splits `text` into web and Flockway URLs and the text between them. */
export function splitTextAtUrls(text: string): TextSegment[] {
  return text
    .split(URL_PATTERN)
    .map((part, index) => ({ text: part, isUrl: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
