import {useState} from 'react';
import {createArchiveFile} from '../services/createArchiveFile';
import type {ExportSelection} from '../types/ExportLog';
import type {ExportProgress} from '../types/ExportRequest';
import {useExportMutation} from './useExportMutation';

export function useExportArchiveMutation(selection: ExportSelection) {
  const [stage, setStage] = useState<ExportProgress['stage']>('reading');
  // A whole percentage limits the renders, however many clips there are.
  const [percentage, setPercentage] = useState(0);

  function showProgress(progress: ExportProgress) {
    setStage(progress.stage);
    setPercentage(Math.round(progress.fraction * 100));
  }

  const mutation = useExportMutation(
    createArchiveFile,
    selection,
    showProgress,
  );
  return {
    ...mutation,
    stage,
    percentage,
    start() {
      showProgress({stage: 'reading', fraction: 0});
      mutation.start();
    },
  };
}
