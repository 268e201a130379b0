export const HOURS_OF_DAY = Array.from({length: 24}, (_, hour) => hour);

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;

export function isNightHour(hour: number): boolean {
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** Returns "00" to "24". */
export function formatHour(hour: number): string {
  return String(hour).padStart(2, '0');
}
