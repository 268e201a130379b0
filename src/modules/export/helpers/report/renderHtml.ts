import escapeHtml from 'escape-html';
import {sanitizeText} from '../sanitizeText';

/** Markup that is inserted without escaping. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | null | Html | Html[];

/** A template tag that escapes every string. Null renders nothing. */
export function renderHtml(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  const parts = literals.map(
    (literal, index) => literal + toMarkup(values[index] ?? null),
  );
  return {markup: parts.join('')};
}

function toMarkup(value: HtmlValue): string {
  if (value === null) {
    return '';
  }
  if (typeof value !== 'object') {
    return escapeHtml(sanitizeText(String(value)));
  }
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}
