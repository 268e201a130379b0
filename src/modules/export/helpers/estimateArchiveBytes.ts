import type {ExportSummary} from '../types/ExportSummary';

/** 64 kbps of AAC. */
const CLIP_BYTES_PER_MS = 8;
/** A row in the workbook and in the report, a checksum and the file headers. */
const BYTES_PER_INCIDENT = 2000;
const EMPTY_ARCHIVE_BYTES = 30_000;

/** Uses only the records, so that no file needs to be listed or read. */
export function estimateArchiveBytes(summary: ExportSummary): number {
  return (
    EMPTY_ARCHIVE_BYTES +
    summary.incidentCount * BYTES_PER_INCIDENT +
    summary.totalClipDurationMs * CLIP_BYTES_PER_MS
  );
}
