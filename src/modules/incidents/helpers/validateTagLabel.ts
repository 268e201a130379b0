import {countGraphemes} from 'unicode-segmenter/grapheme';
import {MAX_TAG_LABEL_LENGTH, type TagLabelError} from '../types/Tag';
import {normalizeTagLabel} from './normalizeTagLabel';

/** A label keeps these because emoji need them, but they have no glyph. */
const JOINERS_AND_VARIATION_SELECTORS = /\u200C|\u200D|\uFE0E|\uFE0F/g;

export function validateTagLabel(
  input: string,
  existingLabels: string[],
): TagLabelError | null {
  const label = normalizeTagLabel(input);
  if (foldLabel(label) === '') {
    return 'empty';
  }
  if (countGraphemes(label) > MAX_TAG_LABEL_LENGTH) {
    return 'tooLong';
  }
  const isDuplicate = existingLabels.map(foldLabel).includes(foldLabel(label));
  return isDuplicate ? 'duplicate' : null;
}

/** Upper-casing first also folds characters such as ß, which expands to SS. */
function foldLabel(label: string): string {
  return label
    .replace(JOINERS_AND_VARIATION_SELECTORS, '')
    .trim()
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase();
}
