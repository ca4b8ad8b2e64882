// Hermes has no Intl.Segmenter. A flag, or a base with its marks, skin tone and joined parts, is one character.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]){0,15}/gu;

/** The text as the characters that a reader sees, so that an emoji is one. */
export const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

export const fitsLength = (text: string, limit: number): boolean =>
  text.length <= limit || charactersOf(text).length <= limit;

const PLAIN_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss', ς: 'σ', '’': "'" };

/** The form in which search compares text: no case, accents or full-width forms. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[đıłøßς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** A test of folded text that holds when it contains every word of the query. */
export function matcherFor(query: string): (folded: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (folded) => words.every((word) => folded.includes(word));
}

/** Orders dates, times and timestamps, without the cost of a collator. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
