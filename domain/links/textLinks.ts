/** Punctuation at the end belongs to the sentence. The capture group makes `split` keep each URL. */
const URL_PATTERN = /((?:https?|flockway):\/\/\S*[^\s.,;:!?)”’])/i;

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
