import {countGraphemes} from 'unicode-segmenter/grapheme';
import {MAX_TAG_LABEL_LENGTH, type TagLabelError} from '../types/Tag';
import {normalizeTagLabel} from './normalizeTagLabel';

export function validateTagLabel(
  input: string,
  existingLabels: string[],
): TagLabelError | null {
  const label = normalizeTagLabel(input);
  if (label === '') {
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
  return label.normalize('NFKC').toUpperCase().toLowerCase();
}
