import {
  addDaysToLocalDate,
  type LocalDate,
  type LocalDateRange,
} from '@helpers/localDate';
import type {RangeChoice} from '../types/RangeChoice';

/** `recordedRange` runs from the first incident's date to the last one's. */
export function resolveRange(
  choice: RangeChoice,
  recordedRange: LocalDateRange | null,
  today: LocalDate,
): LocalDateRange {
  switch (choice.preset) {
    case 'all':
      return recordedRange ?? {from: today, to: today};
    case 'last7Days':
      return {from: addDaysToLocalDate(today, -6), to: today};
    case 'last30Days':
      return {from: addDaysToLocalDate(today, -29), to: today};
    case null:
      return choice.range;
  }
}
