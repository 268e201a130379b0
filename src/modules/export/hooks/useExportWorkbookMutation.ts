import {createWorkbookFile} from '../services/createWorkbookFile';
import {useExportMutation} from './useExportMutation';

export function useExportWorkbookMutation() {
  return useExportMutation(createWorkbookFile);
}
