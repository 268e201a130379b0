import {
  getStartOfLocalDate,
  toLocalDate,
  type LocalDate,
  type LocalDateRange,
} from '@helpers/localDate';

/** Returns the first and last date of the month `monthOffset` after that of `date`. */
export function getMonthRange(
  date: LocalDate,
  monthOffset = 0,
): LocalDateRange {
  const start = getStartOfLocalDate(date);
  const year = start.getFullYear();
  const monthIndex = start.getMonth() + monthOffset;
  return {
    from: toLocalDate(new Date(year, monthIndex, 1)),
    to: toLocalDate(new Date(year, monthIndex + 1, 0)),
  };
}
