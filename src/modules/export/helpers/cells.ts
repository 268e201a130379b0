import type {CellObject} from 'xlsx';
import type {LocalDate} from '@helpers/localDate';
import {sanitizeText} from './sanitizeText';

const SECONDS_PER_DAY = 86_400;
/** The serial number of 1970-01-01 in Excel's 1900 date system. */
const UNIX_EPOCH_SERIAL = 25_569;
const MAX_CELL_TEXT_LENGTH = 32_767;
/** Spreadsheets decode _xHHHH_ as a character unless its underscore is escaped. */
const ESCAPE_SEQUENCE_START = /_(?=x[0-9a-f]{1,4}_)/gi;

// Dates and times are serial numbers built from local parts. SheetJS's own Date
// conversion applies the zone's offset of 1899, which is 52 s off in Asia/Seoul.

export function createDateCell(date: LocalDate): CellObject {
  // A date-only ISO string is parsed as UTC midnight.
  const unixDay = Date.parse(date) / 1000 / SECONDS_PER_DAY;
  return {t: 'n', v: unixDay + UNIX_EPOCH_SERIAL, z: 'yyyy-mm-dd'};
}

export function createTimeCell(timestamp: string): CellObject {
  const time = new Date(timestamp);
  const secondOfDay =
    time.getHours() * 3600 + time.getMinutes() * 60 + time.getSeconds();
  return {t: 'n', v: secondOfDay / SECONDS_PER_DAY, z: 'hh:mm:ss'};
}

export function createDecimalCell(value: number): CellObject {
  return {t: 'n', v: value, z: '0.0'};
}

export function createCountCell(count: number): CellObject {
  return {t: 'n', v: count, z: '0'};
}

/**
 * Returns no cell for empty text, so that a filter treats it as blank. A string
 * cell is never evaluated as a formula.
 */
export function createTextCell(text: string): CellObject | undefined {
  if (text === '') {
    return undefined;
  }
  const escapedText = text
    .replace(ESCAPE_SEQUENCE_START, '_x005F_')
    .slice(0, MAX_CELL_TEXT_LENGTH);
  return {t: 's', v: sanitizeText(escapedText)};
}
