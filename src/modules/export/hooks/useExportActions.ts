import type {ExportSelection} from '../types/ExportLog';
import {useExportArchiveMutation} from './useExportArchiveMutation';
import {useExportWorkbookMutation} from './useExportWorkbookMutation';

export type ExportActionsState = ReturnType<typeof useExportActions>;

/** Combines both exports, so that only the latest one's result is shown. */
export function useExportActions(selection: ExportSelection) {
  const workbook = useExportWorkbookMutation(selection);
  const archive = useExportArchiveMutation(selection);

  function clearResult() {
    workbook.reset();
    archive.reset();
  }

  return {
    workbook,
    archive,
    missingBytes: workbook.missingBytes ?? archive.missingBytes,
    clearResult,
    exportWorkbook() {
      archive.reset();
      workbook.start();
    },
    exportArchive() {
      workbook.reset();
      archive.start();
    },
  };
}
