import type {Formatters} from '@helpers/createFormatters';
import type {LocalDateRange} from '@helpers/localDate';

/** "14 Dec 2026 – 11 Jan 2027", or one date for a range of one day. */
export function formatPeriod(
  {from, to}: LocalDateRange,
  {formatDate}: Formatters,
): string {
  return from === to
    ? formatDate(from)
    : `${formatDate(from)} – ${formatDate(to)}`;
}
