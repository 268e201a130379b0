import type {Formatters} from '@helpers/createFormatters';
import {toLocalDate, type LocalDate} from '@helpers/localDate';
import type {TimeInterval} from '../types/TimeInterval';

const DAY_MS = 86_400_000;

/** Adds a date wherever the time alone would be ambiguous. */
export function formatSessionBounds(
  {startMs, endMs}: TimeInterval,
  today: LocalDate,
  {formatDateTime, formatTime}: Formatters,
): {start: string; end: string} {
  if (endMs - startMs >= DAY_MS) {
    return {
      start: formatDateTime(startMs, today),
      end: formatDateTime(endMs, today),
    };
  }
  const hasEndedToday = toLocalDate(endMs) === today;
  return {
    start: hasEndedToday ? formatTime(startMs) : formatDateTime(startMs, today),
    end: formatTime(endMs),
  };
}
