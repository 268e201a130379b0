import {z} from 'zod';
import {LANGUAGES} from '@locales/languages';

export interface SettingRange {
  minimum: number;
  maximum: number;
  /** The increment that the controls offer. */
  step: number;
}

export const SETTING_RANGES = {
  thresholdDb: {minimum: 30, maximum: 100, step: 1},
  minEventMs: {minimum: 500, maximum: 5000, step: 500},
  hangMs: {minimum: 2000, maximum: 30_000, step: 1000},
  maxClipMs: {minimum: 60_000, maximum: 1_800_000, step: 60_000},
  calibrationOffsetDb: {minimum: -20, maximum: 20, step: 1},
} satisfies Record<string, SettingRange>;

function createRangeSchema({minimum, maximum}: SettingRange) {
  return z.number().min(minimum).max(maximum);
}

export const settingsSchema = z.object({
  thresholdDb: createRangeSchema(SETTING_RANGES.thresholdDb),
  minEventMs: createRangeSchema(SETTING_RANGES.minEventMs),
  hangMs: createRangeSchema(SETTING_RANGES.hangMs),
  maxClipMs: createRangeSchema(SETTING_RANGES.maxClipMs),
  calibrationOffsetDb: createRangeSchema(SETTING_RANGES.calibrationOffsetDb),
  isImpulseDetectionEnabled: z.boolean(),
  crashReporting: z.boolean(),
  locale: z.enum(['system', ...LANGUAGES]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  thresholdDb: 55,
  minEventMs: 1000,
  hangMs: 5000,
  maxClipMs: 600_000,
  calibrationOffsetDb: 0,
  isImpulseDetectionEnabled: true,
  crashReporting: true,
  locale: 'system',
};
