import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {ko} from 'date-fns/locale/ko';
import type {i18n as I18n} from 'i18next';
import {formatByteSize} from './formatByteSize';
import {formatDuration} from './formatDuration';
import {formatLevel} from './formatLevel';
import {formatTimer} from './formatTimer';
import {getStartOfLocalDate, toLocalDate, type LocalDate} from './localDate';

/** A Date, Unix milliseconds or an ISO timestamp. */
type Time = Date | number | string;

export interface Formatters {
  /** "Sun, 10 January", with the year if it differs from that of `today`. */
  formatDayHeading(date: LocalDate, today: LocalDate): string;
  /** "Sun, 10 Jan · 23:21", with the year if it differs from that of `today`. */
  formatDateTime(time: Time, today: LocalDate): string;
  /** "14 Dec 2026" */
  formatDate(date: LocalDate): string;
  /** "Mon, 14 December 2026" */
  formatFullDate(date: LocalDate): string;
  /** "Mon 14" */
  formatDayOfMonth(date: LocalDate): string;
  /** "January 2027" */
  formatMonth(date: LocalDate): string;
  /** "23:21" */
  formatTime(time: Time): string;
  /** "23:21:07" */
  formatTimeWithSeconds(time: Time): string;
  /** "1.5 s", "1 min 12 s", "9 h 22 min" */
  formatDuration(durationMs: number): string;
  /** "0:14", "1:02:03" */
  formatTimer(elapsedMs: number): string;
  /** "68", or "74.6" with one decimal */
  formatLevel(levelDb: number, decimalCount?: 0 | 1): string;
  /** "68 dB", or "74.6 dB" with one decimal */
  formatDecibels(levelDb: number, decimalCount?: 0 | 1): string;
  /** "2,000" */
  formatCount(count: number): string;
  /** "31 MB" */
  formatByteSize(sizeBytes: number): string;
}

/** The formatters keep the language that `i18n` has at this call. */
export function createFormatters(i18n: I18n): Formatters {
  const {language} = i18n;
  const t = i18n.getFixedT(language);
  const locale = language === 'ko' ? ko : enGB;
  let countFormat: Intl.NumberFormat | undefined;

  function formatLocalDate(date: LocalDate, pattern: string): string {
    return format(getStartOfLocalDate(date), pattern, {locale});
  }

  return {
    formatDayHeading(date, today) {
      const pattern = isSameYear(date, today)
        ? t('common.datePatterns.dayHeading')
        : t('common.datePatterns.dayHeadingWithYear');
      return formatLocalDate(date, pattern);
    },
    formatDateTime(time, today) {
      const pattern = isSameYear(toLocalDate(time), today)
        ? t('common.datePatterns.dateTime')
        : t('common.datePatterns.dateTimeWithYear');
      return format(time, pattern, {locale});
    },
    formatDate: date => formatLocalDate(date, t('common.datePatterns.date')),
    formatFullDate: date =>
      formatLocalDate(date, t('common.datePatterns.dayHeadingWithYear')),
    formatDayOfMonth: date =>
      formatLocalDate(date, t('common.datePatterns.dayOfMonth')),
    formatMonth: date => formatLocalDate(date, t('common.datePatterns.month')),
    formatTime: time => format(time, 'HH:mm'),
    formatTimeWithSeconds: time => format(time, 'HH:mm:ss'),
    formatDuration: durationMs => formatDuration(durationMs, t),
    formatTimer,
    formatLevel,
    formatDecibels: (levelDb, decimalCount) =>
      t('common.decibels', {level: formatLevel(levelDb, decimalCount)}),
    formatCount(count) {
      // Created on first use, because the constructor is a native call in Hermes.
      countFormat ??= new Intl.NumberFormat(language);
      return countFormat.format(count);
    },
    formatByteSize,
  };
}

function isSameYear(date: LocalDate, otherDate: LocalDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}
