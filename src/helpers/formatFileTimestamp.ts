import {format} from 'date-fns/format';

/** Returns the local time for a file name: "2026-03-10_02-04-05". */
export function formatFileTimestamp(timestamp: string): string {
  return format(timestamp, 'yyyy-MM-dd_HH-mm-ss');
}
