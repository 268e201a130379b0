/**
 * Soft hyphen, zero-width space, direction marks and overrides, word joiner and
 * Hangul filler, which arrive with pasted text.
 */
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u3164]/g;
const SPACES_AND_CONTROL_CHARACTERS = /[\s\p{Cc}]+/gu;

export function normalizeTagLabel(input: string): string {
  return input
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SPACES_AND_CONTROL_CHARACTERS, ' ')
    .trim()
    .normalize('NFC');
}
