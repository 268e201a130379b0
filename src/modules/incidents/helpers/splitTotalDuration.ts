interface TotalDuration {
  format: 'seconds' | 'minutesAndSeconds' | 'minutes' | 'hoursAndMinutes';
  /** The count of the format's first unit. */
  major: number;
  /** The count of its second unit, if it has one, as two digits. */
  minor?: string;
}

/** Returns parts short enough for a figure. In English: 42 s, 6:12 min, 25 min, 1:05 h. */
export function splitTotalDuration(durationMs: number): TotalDuration {
  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds < 60) {
    return {format: 'seconds', major: totalSeconds};
  }
  if (totalSeconds < 600) {
    return {format: 'minutesAndSeconds', ...divideBySixty(totalSeconds)};
  }
  const totalMinutes = Math.round(totalSeconds / 60);
  if (totalMinutes < 60) {
    return {format: 'minutes', major: totalMinutes};
  }
  return {format: 'hoursAndMinutes', ...divideBySixty(totalMinutes)};
}

function divideBySixty(count: number) {
  return {
    major: Math.floor(count / 60),
    minor: String(count % 60).padStart(2, '0'),
  };
}
