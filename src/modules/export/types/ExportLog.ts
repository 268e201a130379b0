import type {LocalDate, LocalDateRange} from '@helpers/localDate';
import type {Incident} from '@modules/incidents/types/Incident';
import type {ExportSummary} from './ExportSummary';

export interface ExportSelection {
  range: LocalDateRange;
  includesUntagged: boolean;
}

/** An incident as both files show it: rounded, and with its tags' labels. */
export interface ExportRow extends Incident {
  tagLabels: string[];
}

export interface ExportDay {
  date: LocalDate;
  /** Oldest first, and never empty. */
  rows: ExportRow[];
  /** Calculated from `rows`, so it equals their sums. */
  summary: ExportSummary;
}

/** The one reading of the store that the workbook and the report share. */
export interface ExportLog extends ExportSelection {
  days: ExportDay[];
  summary: ExportSummary;
  /** The number of untagged incidents that the selection excludes. */
  omittedCount: number;
}
