import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '@components/EmptyState';
import {ErrorState} from '@components/ErrorState';
import {LoadingState} from '@components/LoadingState';
import type {useGetExportPreviewQuery} from '../hooks/useGetExportPreviewQuery';
import {PreviewCard} from './PreviewCard';

interface ExportPreviewProps {
  query: ReturnType<typeof useGetExportPreviewQuery>;
  /** Whether any incident is stored, in or out of the range. */
  hasRecords: boolean;
}

export function ExportPreview({query, hasRecords}: ExportPreviewProps) {
  const {t} = useTranslation();
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState />;
  }

  const {summary, unfilteredCount} = query.data;
  // Placeholder data belongs to the previous range.
  const isStale = query.isPlaceholderData;
  return (
    <View
      aria-hidden={isStale}
      style={[styles.preview, isStale && styles.stale]}>
      {summary.incidentCount > 0 ? (
        <PreviewCard summary={summary} />
      ) : (
        <EmptyState
          icon="file-search-outline"
          title={t('export.empty.title')}
          description={t(
            `export.empty.${getEmptyReason(hasRecords, unfilteredCount)}`,
          )}
        />
      )}
    </View>
  );
}

function getEmptyReason(hasRecords: boolean, unfilteredCount: number) {
  if (!hasRecords) {
    return 'noRecords';
  }
  return unfilteredCount > 0 ? 'allUntagged' : 'noneInRange';
}

const styles = StyleSheet.create({
  preview: {flexGrow: 1},
  stale: {opacity: 0.4},
});
