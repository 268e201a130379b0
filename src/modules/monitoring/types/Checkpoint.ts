import {z} from 'zod';
import {clipRangeSchema} from '@modules/clips/types/ClipRange';
import {
  incidentSchema,
  levelSamplesSchema,
} from '@modules/incidents/types/Incident';
import {sessionSchema} from './MonitoringSession';

const incidentDraftSchema = z.object({
  incident: incidentSchema,
  levelSamples: levelSamplesSchema,
  clipRange: clipRangeSchema,
});

export const checkpointSchema = z.object({
  session: sessionSchema,
  lastSampleAt: z.iso.datetime(),
  /** The open incident, once it is long enough, and any whose save failed. */
  drafts: z.array(incidentDraftSchema),
});

/** Everything that is needed to save an incident and extract its clip. */
export type IncidentDraft = z.infer<typeof incidentDraftSchema>;
/** Everything that is needed to finish a session after a forced close. */
export type Checkpoint = z.infer<typeof checkpointSchema>;
