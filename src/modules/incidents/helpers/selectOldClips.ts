import {addDaysToLocalDate, type LocalDate} from '@helpers/localDate';
import type {ClipSelection, IncidentClip} from '../types/IncidentClip';

/** Counts calendar days, so the clips of one day are never split. */
export function selectOldClips(
  clips: readonly IncidentClip[],
  maxAgeDays: number,
  today: LocalDate,
): ClipSelection {
  const cutoffDate = addDaysToLocalDate(today, -maxAgeDays);
  return {cutoffDate, clips: clips.filter(clip => clip.date < cutoffDate)};
}
