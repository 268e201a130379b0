import type {Incident} from './Incident';

export type NoAudioReason =
  | NonNullable<Incident['audioUnavailableReason']>
  | 'deleted'
  | 'missing'
  | 'unreadable';
