import {useTranslation} from 'react-i18next';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {useFormatters} from '@hooks/useFormatters';
import {estimateArchiveBytes} from '../helpers/estimateArchiveBytes';
import type {ExportActionsState} from '../hooks/useExportActions';
import type {ExportSummary} from '../types/ExportSummary';
import {ArchiveProgress} from './ArchiveProgress';
import {InsufficientSpaceBanner} from './InsufficientSpaceBanner';

interface ExportActionsProps {
  actions: ExportActionsState;
  /** Undefined until the preview has been read. */
  summary: ExportSummary | undefined;
}

export function ExportActions({actions, summary}: ExportActionsProps) {
  const {t} = useTranslation();
  const {formatByteSize} = useFormatters();
  const {workbook, archive, missingBytes} = actions;
  const hasRows = summary !== undefined && summary.incidentCount > 0;

  function describeArchive(rowSummary: ExportSummary) {
    const size = formatByteSize(estimateArchiveBytes(rowSummary));
    return rowSummary.clipCount > 0
      ? t('export.archiveSize', {count: rowSummary.clipCount, size})
      : t('export.archiveSizeWithoutClips', {size});
  }

  if (archive.isPending) {
    return (
      <ArchiveProgress
        stage={archive.stage}
        percentage={archive.percentage}
        onCancel={archive.cancel}
      />
    );
  }
  return (
    <>
      {missingBytes !== null && (
        <InsufficientSpaceBanner
          missingBytes={missingBytes}
          onDismiss={actions.clearResult}
        />
      )}
      <Button
        label={
          workbook.isPending
            ? t('export.progress.workbook')
            : t('export.exportWorkbook')
        }
        icon="file-excel-outline"
        isLoading={workbook.isPending}
        isDisabled={!hasRows}
        onPress={actions.exportWorkbook}
      />
      <Button
        label={t('export.exportArchive')}
        variant="tonal"
        icon="folder-zip-outline"
        isDisabled={!hasRows || workbook.isPending}
        onPress={actions.exportArchive}
      />
      {hasRows && missingBytes === null && (
        <AppText variant="caption" tone="secondary" isCentered>
          {describeArchive(summary)}
        </AppText>
      )}
    </>
  );
}
