import {
  addDaysToLocalDate,
  getStartOfLocalDate,
  type LocalDate,
  type LocalDateRange,
} from '@helpers/localDate';
import type {TimeInterval} from '@modules/monitoring/types/TimeInterval';
import type {ExportLog} from '../../types/ExportLog';
import {HOURS_OF_DAY} from '../hours';
import {sumMonitoredHours} from './sumMonitoredHours';

/** Tolerates the short pauses of playback and of capture rotation. */
const MIN_FULL_COVERAGE_MS = 55 * 60_000;

/** 'skipped' is the hour that does not exist when daylight saving time starts. */
export type Coverage = 'full' | 'partial' | 'none' | 'skipped';

export interface ChartCell {
  incidentCount: number;
  coverage: Coverage;
}

export type ChartRow =
  | {kind: 'day'; date: LocalDate; incidentCount: number; cells: ChartCell[]}
  /** Consecutive days with no monitoring and no incident. */
  | {kind: 'gap'; range: LocalDateRange};

/** Returns rows that together cover the log's range, oldest first. */
export function buildChartRows(
  {range, days}: ExportLog,
  monitoredIntervals: readonly TimeInterval[],
): ChartRow[] {
  const summaryByDate = new Map(days.map(day => [day.date, day.summary]));
  const monitoredByDate = sumMonitoredHours(monitoredIntervals);
  const dates = new Set([...summaryByDate.keys(), ...monitoredByDate.keys()]);

  const rows: ChartRow[] = [];
  let nextDate = range.from;
  for (const date of [...dates].sort()) {
    if (nextDate < date) {
      const to = addDaysToLocalDate(date, -1);
      rows.push({kind: 'gap', range: {from: nextDate, to}});
    }
    const summary = summaryByDate.get(date);
    const cells = HOURS_OF_DAY.map(hour => ({
      incidentCount: summary?.incidentCountByHour[hour] ?? 0,
      coverage: getCoverage(date, hour, monitoredByDate.get(date)?.[hour] ?? 0),
    }));
    const incidentCount = summary?.incidentCount ?? 0;
    rows.push({kind: 'day', date, incidentCount, cells});
    nextDate = addDaysToLocalDate(date, 1);
  }
  if (nextDate <= range.to) {
    rows.push({kind: 'gap', range: {from: nextDate, to: range.to}});
  }
  return rows;
}

function getCoverage(
  date: LocalDate,
  hour: number,
  monitoredMs: number,
): Coverage {
  if (monitoredMs > 0) {
    return monitoredMs >= MIN_FULL_COVERAGE_MS ? 'full' : 'partial';
  }
  const time = getStartOfLocalDate(date);
  time.setHours(hour);
  return time.getHours() === hour ? 'none' : 'skipped';
}
