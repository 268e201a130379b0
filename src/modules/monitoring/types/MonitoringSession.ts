import {z} from 'zod';

const pauseIntervalSchema = z.object({
  startedAt: z.iso.datetime(),
  /** Null while the pause lasts. */
  endedAt: z.iso.datetime().nullable(),
  /** 'noSignal' is a gap in the samples, or digital silence, that ended by itself. */
  reason: z.enum(['interruption', 'restartFailed', 'playback', 'noSignal']),
});

export const sessionSchema = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  state: z.enum(['listening', 'recording', 'stopped']),
  /** leqDb and peakDb are null while sampleCount is 0. */
  leqDb: z.number().nullable(),
  peakDb: z.number().nullable(),
  sampleCount: z.number().nonnegative(),
  energySum: z.number().nonnegative(),
  /** After 'clockChanged', monitoring continued in a new session. */
  stopReason: z
    .enum(['user', 'endedBySystem', 'permissionRevoked', 'clockChanged'])
    .nullable(),
  pauseIntervals: z.array(pauseIntervalSchema),
});

export type MonitoringSession = z.infer<typeof sessionSchema>;
export type StopReason = NonNullable<MonitoringSession['stopReason']>;
export type PauseInterval = z.infer<typeof pauseIntervalSchema>;
export type PauseReason = PauseInterval['reason'];
