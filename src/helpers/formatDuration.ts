import type {TFunction} from 'i18next';
import {roundDurationMs} from './roundDurationMs';

const MAX_FRACTIONAL_DURATION_MS = 10_000;

/** Uses at most two units: "1.5 s", "42 s", "1 min 12 s", "9 h 22 min". */
export function formatDuration(durationMs: number, t: TFunction): string {
  if (durationMs < MAX_FRACTIONAL_DURATION_MS) {
    const seconds = roundDurationMs(durationMs) / 1000;
    return t('common.duration.seconds', {seconds});
  }

  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds < 60) {
    return t('common.duration.seconds', {seconds: totalSeconds});
  }

  if (totalSeconds < 3600) {
    const minutes = Math.floor(totalSeconds / 60);
    const seconds = totalSeconds % 60;
    return seconds === 0
      ? t('common.duration.minutes', {minutes})
      : t('common.duration.minutesSeconds', {minutes, seconds});
  }

  const totalMinutes = Math.round(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return minutes === 0
    ? t('common.duration.hours', {hours})
    : t('common.duration.hoursMinutes', {hours, minutes});
}
