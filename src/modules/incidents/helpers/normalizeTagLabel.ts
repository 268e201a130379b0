/** Zero-width space, word joiner and Hangul filler, which arrive with pasted text. */
const INVISIBLE_CHARACTERS = /[\u200B\u2060\u3164]/g;

export function normalizeTagLabel(input: string): string {
  return input
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}
