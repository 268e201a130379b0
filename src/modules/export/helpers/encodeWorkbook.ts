import type {TFunction} from 'i18next';
import type {CellObject, WorkSheet} from 'xlsx';
import type {ExportDay} from '../types/ExportLog';
import {
  createCountCell,
  createDateCell,
  createDecimalCell,
  createTextCell,
  createTimeCell,
} from './cells';

/** Widths are in characters, and leave room for a header's filter button. */
const INCIDENT_COLUMNS = [
  {name: 'date', width: 12},
  {name: 'startTime', width: 13},
  {name: 'endTime', width: 13},
  {name: 'duration', width: 16},
  {name: 'peak', width: 12},
  {name: 'leq', width: 12},
  {name: 'threshold', width: 16},
  {name: 'tags', width: 30},
  {name: 'notes', width: 80},
] as const;

const SUMMARY_COLUMNS = [
  {name: 'date', width: 12},
  {name: 'incidentCount', width: 14},
  {name: 'maxPeak', width: 16},
  {name: 'totalDuration', width: 20},
] as const;

type Column = (typeof INCIDENT_COLUMNS | typeof SUMMARY_COLUMNS)[number];
type CellRow = (CellObject | undefined)[];

/** Returns the .xlsx file as base64. It blocks the JS thread until it is done. */
export function encodeWorkbook(days: ExportDay[], t: TFunction): string {
  // Required here so that the library is not evaluated at launch.
  const xlsx: typeof import('xlsx') = require('xlsx/dist/xlsx.mini.min.js');

  /** A dense sheet is an array of rows, which is faster than keyed cells. */
  function createSheet(columns: readonly Column[], rows: CellRow[]): WorkSheet {
    const headerRow = columns.map(({name}) =>
      createTextCell(t(`report.columns.${name}`)),
    );
    const ref = `A1:${xlsx.utils.encode_col(columns.length - 1)}${rows.length + 1}`;
    return Object.assign([headerRow, ...rows], {
      '!ref': ref,
      '!autofilter': {ref},
      '!cols': columns.map(({width}) => ({wch: width})),
    });
  }

  const workbook = xlsx.utils.book_new();
  xlsx.utils.book_append_sheet(
    workbook,
    createSheet(INCIDENT_COLUMNS, days.flatMap(createIncidentRows)),
    t('report.sheets.incidents'),
  );
  xlsx.utils.book_append_sheet(
    workbook,
    createSheet(SUMMARY_COLUMNS, days.map(createSummaryRow)),
    t('report.sheets.summary'),
  );
  // Without bookSST, SheetJS writes text as the results of absent formulas.
  return xlsx.write(workbook, {
    type: 'base64',
    bookType: 'xlsx',
    bookSST: true,
  });
}

function createIncidentRows({date, rows}: ExportDay): CellRow[] {
  const dateCell = createDateCell(date);
  return rows.map(row => [
    dateCell,
    createTimeCell(row.startedAt),
    createTimeCell(row.endedAt),
    createDecimalCell(row.durationMs / 1000),
    createDecimalCell(row.peakDb),
    createDecimalCell(row.leqDb),
    createDecimalCell(row.thresholdDb),
    createTextCell(row.tagLabels.join(', ')),
    createTextCell(row.note),
  ]);
}

function createSummaryRow({date, summary}: ExportDay): CellRow {
  return [
    createDateCell(date),
    createCountCell(summary.incidentCount),
    summary.peakDb === null ? undefined : createDecimalCell(summary.peakDb),
    createDecimalCell(summary.totalDurationMs / 1000),
  ];
}
