import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';
import {MAX_NOTE_LENGTH} from '../types/Incident';

/**
 * Returns `editedNote`, with only the inserted text shortened to fit
 * MAX_NOTE_LENGTH graphemes. TextInput's maxLength counts UTF-16 code units.
 */
export function limitNote(previousNote: string, editedNote: string): string {
  if (countGraphemes(editedNote) <= MAX_NOTE_LENGTH) {
    return editedNote;
  }
  const previous = [...splitGraphemes(previousNote)];
  if (previous.length === MAX_NOTE_LENGTH) {
    // A Korean IME rewrites the previous syllable when it starts the next one,
    // so shortening its edit would alter existing text.
    return previousNote;
  }

  const edited = [...splitGraphemes(editedNote)];
  const prefixLength = countCommonPrefix(previous, edited);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    edited.slice(prefixLength).reverse(),
  );
  return [
    ...edited.slice(0, MAX_NOTE_LENGTH - suffixLength),
    ...edited.slice(edited.length - suffixLength),
  ].join('');
}

function countCommonPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex(
    (grapheme, index) => grapheme !== second[index],
  );
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}
