import type {LocalDateRange} from '@helpers/localDate';

export const RANGE_PRESETS = ['all', 'last7Days', 'last30Days'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** A preset follows new records and the current date. A custom range is fixed. */
export type RangeChoice =
  {preset: RangePreset} | {preset: null; range: LocalDateRange};
