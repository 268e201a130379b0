import type {Incident} from '../types/Incident';

const SEVERE_EXCESS_DB = 15;

export function isSeverePeak({
  peakDb,
  thresholdDb,
}: Pick<Incident, 'peakDb' | 'thresholdDb'>): boolean {
  return peakDb - thresholdDb >= SEVERE_EXCESS_DB;
}
