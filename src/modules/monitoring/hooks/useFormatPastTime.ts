import {toLocalDate} from '@helpers/localDate';
import {useFormatters} from '@hooks/useFormatters';
import {useToday} from '@hooks/useToday';

/** Returns a formatter that adds the date to a time that is not of today. */
export function useFormatPastTime(): (timeMs: number) => string {
  const {formatDateTime, formatTime} = useFormatters();
  const today = useToday();
  return timeMs =>
    toLocalDate(timeMs) === today
      ? formatTime(timeMs)
      : formatDateTime(timeMs, today);
}
