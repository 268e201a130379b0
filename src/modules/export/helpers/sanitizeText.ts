const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Matches a surrogate pair, or one code unit that XML or UTF-8 cannot hold. The
 * `u` flag is avoided, because Babel's transform of it consumes the character
 * before a lone low surrogate.
 */
const PAIR_OR_INVALID_UNIT =
  // eslint-disable-next-line no-control-regex
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\x00-\x08\x0B-\x1F\uD800-\uDFFF\uFFFE\uFFFF]/g;

/** Converts line breaks to LF, and replaces what would make a file unreadable. */
export function sanitizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(PAIR_OR_INVALID_UNIT, match =>
      match.length === 2 ? match : REPLACEMENT_CHARACTER,
    );
}
