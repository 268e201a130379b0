import type {LocalDate, LocalDateRange} from '@helpers/localDate';

/** The other bound moves to `date` too if the range would be reversed. */
export function moveRangeBound(
  range: LocalDateRange,
  bound: keyof LocalDateRange,
  date: LocalDate,
): LocalDateRange {
  const movedRange = {...range, [bound]: date};
  return movedRange.from <= movedRange.to ? movedRange : {from: date, to: date};
}
