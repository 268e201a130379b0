import {createWorkbookFile} from '../services/createWorkbookFile';
import type {ExportSelection} from '../types/ExportLog';
import {useExportMutation} from './useExportMutation';

export function useExportWorkbookMutation(selection: ExportSelection) {
  return useExportMutation(createWorkbookFile, selection);
}
