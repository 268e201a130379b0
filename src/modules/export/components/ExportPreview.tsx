import {StyleSheet, View} from 'react-native';
import {ErrorState} from '@components/ErrorState';
import {LoadingState} from '@components/LoadingState';
import type {useGetExportPreviewQuery} from '../hooks/useGetExportPreviewQuery';
import {NothingToExport} from './NothingToExport';
import {PreviewCard} from './PreviewCard';

interface ExportPreviewProps {
  query: ReturnType<typeof useGetExportPreviewQuery>;
  /** Whether any incident is stored, in or out of the range. */
  hasRecords: boolean;
}

export function ExportPreview({query, hasRecords}: ExportPreviewProps) {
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
        <NothingToExport reason={getEmptyReason(hasRecords, unfilteredCount)} />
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
