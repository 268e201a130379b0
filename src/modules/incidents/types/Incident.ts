import {z} from 'zod';

export const MAX_NOTE_LENGTH = 2000;

export const incidentSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  durationMs: z.number().nonnegative(),
  peakDb: z.number(),
  leqDb: z.number(),
  thresholdDb: z.number(),
  calibrationOffsetDb: z.number(),
  /** Relative to the document directory. Null when there is no clip. */
  audioUri: z.string().nullable(),
  audioDeleted: z.boolean(),
  /** 'pending' means that the clip has not been extracted yet. */
  audioUnavailableReason: z
    .enum(['pending', 'storageFull', 'extractionFailed'])
    .nullable(),
  /** The position of startedAt in the clip. 0 until a clip is extracted. */
  preRollMs: z.number().nonnegative(),
  /** Includes pre-roll and post-roll. 0 until a clip is extracted. */
  clipDurationMs: z.number().nonnegative(),
  tagIds: z.array(z.string()),
  note: z.string(),
  updatedAt: z.iso.datetime(),
});

export type Incident = z.infer<typeof incidentSchema>;

/** The fields that can change. Measurements cannot. */
export type IncidentChanges = Partial<
  Pick<
    Incident,
    | 'audioUri'
    | 'audioDeleted'
    | 'audioUnavailableReason'
    | 'preRollMs'
    | 'clipDurationMs'
    | 'tagIds'
    | 'note'
  >
>;

/** The maximum level of each of the equal intervals from startedAt to endedAt. */
export const levelSamplesSchema = z.array(z.number());
