import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/showToast';
import {shareExportFile} from '../services/shareExportFile';
import type {ExportSelection} from '../types/ExportLog';
import type {CreateExportFile, ExportRequest} from '../types/ExportRequest';
import {useExportDependencies} from './useExportDependencies';

/** Runs one export at a time. `cancel` and unmounting abort it. */
export function useExportMutation(
  createFile: CreateExportFile,
  selection: ExportSelection,
  onProgress?: ExportRequest['onProgress'],
) {
  const {t} = useTranslation();
  const dependencies = useExportDependencies();
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const {mutate, isPending, data, variables, reset} = useMutation({
    async mutationFn(request: ExportRequest) {
      // The first frame commits the pending state and the second follows its
      // paint, so it is visible before SheetJS blocks the thread.
      await waitForFrame();
      await waitForFrame();
      return shareExportFile(createFile, request, dependencies);
    },
    onSuccess({outcome}) {
      if (outcome === 'shareFailed') {
        showToast('error', t('export.errors.shareFailed'));
      }
    },
    onError: () => showToast('error', t('export.errors.exportFailed')),
    onSettled() {
      controllerRef.current = null;
    },
  });

  const result =
    variables && isSameSelection(variables, selection) ? data : undefined;

  return {
    isPending,
    /** Null once the selection changes, because the figure no longer applies. */
    missingBytes:
      result?.outcome === 'insufficientSpace' ? result.missingBytes : null,
    reset,
    start() {
      // A second press can arrive before isPending is rendered.
      if (controllerRef.current === null) {
        controllerRef.current = new AbortController();
        mutate({
          ...selection,
          signal: controllerRef.current.signal,
          onProgress,
        });
      }
    },
    cancel: () => controllerRef.current?.abort(),
  };
}

function isSameSelection(first: ExportSelection, second: ExportSelection) {
  return (
    first.range.from === second.range.from &&
    first.range.to === second.range.to &&
    first.includesUntagged === second.includesUntagged
  );
}

function waitForFrame(): Promise<number> {
  return new Promise(resolve => requestAnimationFrame(resolve));
}
