import {getStartOfLocalDate, type LocalDate} from '@helpers/localDate';
import {isSeverePeak} from '@modules/incidents/helpers/isSeverePeak';
import type {Incident} from '@modules/incidents/types/Incident';
import type {TimeInterval} from '../types/TimeInterval';

export const DAY_COLUMN_COUNT = 72;
const TICK_HOURS = [0, 6, 12, 18, 24];
/** Keeps a day of incidents barely over the threshold from filling the plot. */
const MIN_LEVEL_SPAN_DB = 25;

interface DayBar {
  columnIndex: number;
  /** From 0 at the day's lowest threshold to 1 at the top of the plot. */
  heightRatio: number;
  isSevere: boolean;
}

/** A horizontal ratio is a fraction of the day's real length: 23, 24 or 25 hours. */
export interface DayChartLayout {
  /** At most one for each column, as high as the column's loudest incident. */
  bars: DayBar[];
  monitoredSpans: {leftRatio: number; widthRatio: number}[];
  ticks: {hour: number; leftRatio: number}[];
}

/** `incidents` must start on `date`, and `monitoredIntervals` lie within it. */
export function buildDayChart(
  date: LocalDate,
  incidents: readonly Incident[],
  monitoredIntervals: readonly TimeInterval[],
): DayChartLayout {
  const dayStartMs = getStartOfLocalDate(date).getTime();
  const dayLengthMs = getStartOfLocalDate(date, 1).getTime() - dayStartMs;
  const getLeftRatio = (timeMs: number) => (timeMs - dayStartMs) / dayLengthMs;

  return {
    bars: buildBars(incidents, getLeftRatio),
    monitoredSpans: monitoredIntervals.map(({startMs, endMs}) => ({
      leftRatio: getLeftRatio(startMs),
      widthRatio: (endMs - startMs) / dayLengthMs,
    })),
    ticks: TICK_HOURS.map(hour => ({
      hour,
      leftRatio: getLeftRatio(getStartOfLocalDate(date).setHours(hour)),
    })),
  };
}

function buildBars(
  incidents: readonly Incident[],
  getLeftRatio: (timeMs: number) => number,
): DayBar[] {
  const minLevelDb = Math.min(...incidents.map(({thresholdDb}) => thresholdDb));
  const levelSpanDb = Math.max(
    MIN_LEVEL_SPAN_DB,
    ...incidents.map(({peakDb}) => peakDb - minLevelDb),
  );
  const barsByColumn = new Map<number, DayBar>();

  for (const incident of incidents) {
    const leftRatio = getLeftRatio(Date.parse(incident.startedAt));
    const columnIndex = Math.floor(leftRatio * DAY_COLUMN_COUNT);
    const bar = barsByColumn.get(columnIndex) ?? {
      columnIndex,
      heightRatio: 0,
      isSevere: false,
    };
    barsByColumn.set(columnIndex, {
      columnIndex,
      heightRatio: Math.max(
        bar.heightRatio,
        (incident.peakDb - minLevelDb) / levelSpanDb,
      ),
      isSevere: bar.isSevere || isSeverePeak(incident),
    });
  }
  return [...barsByColumn.values()];
}
