import {useTranslation} from 'react-i18next';
import {Screen} from '@components/Screen';
import {StackHeader} from '@components/StackHeader';
import {ExportActions} from '@modules/export/components/ExportActions';
import {ExportPreview} from '@modules/export/components/ExportPreview';
import {SelectionCard} from '@modules/export/components/SelectionCard';
import {useExportActions} from '@modules/export/hooks/useExportActions';
import {useExportSelection} from '@modules/export/hooks/useExportSelection';
import {useGetExportPreviewQuery} from '@modules/export/hooks/useGetExportPreviewQuery';

export function ExportScreen() {
  const {t} = useTranslation();
  const selectionState = useExportSelection();
  const previewQuery = useGetExportPreviewQuery(selectionState.selection);
  const actions = useExportActions(selectionState.selection);

  return (
    <Screen
      header={<StackHeader title={t('common.screens.export')} />}
      footer={
        <ExportActions actions={actions} summary={previewQuery.data?.summary} />
      }>
      <SelectionCard
        state={selectionState}
        isDisabled={actions.archive.isPending}
      />
      <ExportPreview
        query={previewQuery}
        hasRecords={selectionState.hasRecords}
      />
    </Screen>
  );
}
