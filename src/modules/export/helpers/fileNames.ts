import {formatFileTimestamp} from '@helpers/formatFileTimestamp';
import type {LocalDateRange} from '@helpers/localDate';

export const REPORT_FILE_NAME = 'report.html';
export const CHECKSUM_FILE_NAME = 'SHA256SUMS';
export const CLIP_DIRECTORY_NAME = 'clips';

const MIN_ROW_NUMBER_LENGTH = 3;

export function getExportFileName(
  {from, to}: LocalDateRange,
  extension: 'xlsx' | 'zip',
): string {
  return `noise-log_${from}_${to}.${extension}`;
}

/**
 * The row number comes first, because local times repeat when daylight saving
 * time ends and would not sort by start time.
 */
export function getClipFileName(
  startedAt: string,
  rowNumber: number,
  rowCount: number,
): string {
  const length = Math.max(MIN_ROW_NUMBER_LENGTH, String(rowCount).length);
  const prefix = String(rowNumber).padStart(length, '0');
  return `${prefix}_${formatFileTimestamp(startedAt)}.m4a`;
}
