import type {Incident} from '@modules/incidents/types/Incident';

export function isTagged(incident: Incident): boolean {
  return incident.tagIds.length > 0;
}
