import type {PlaybackPhase, PlaybackStatus} from '../types/PlaybackController';

/** Returns 'idle' unless the current clip is that of `incidentId`. */
export function getPlaybackPhase(
  status: PlaybackStatus,
  incidentId: string,
): PlaybackPhase {
  const isCurrent =
    status.phase !== 'idle' && status.clip.incidentId === incidentId;
  return isCurrent ? status.phase : 'idle';
}
