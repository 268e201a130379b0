/** A calendar date in the device's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

/** Both ends are included. */
export interface LocalDateRange {
  from: LocalDate;
  to: LocalDate;
}

/** `time` is a Date, Unix milliseconds or an ISO timestamp. */
export function toLocalDate(time: Date | number | string): LocalDate {
  const date = new Date(time);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns the first instant of `date`, `dayOffset` days later. */
export function getStartOfLocalDate(date: LocalDate, dayOffset = 0): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)) + dayOffset,
  );
}

export function addDaysToLocalDate(
  date: LocalDate,
  dayCount: number,
): LocalDate {
  return toLocalDate(getStartOfLocalDate(date, dayCount));
}

export function listLocalDates({from, to}: LocalDateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = from; date <= to; date = addDaysToLocalDate(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** Returns the month of `date` as YYYY-MM. */
export function getLocalMonth(date: LocalDate): string {
  return date.slice(0, 7);
}
