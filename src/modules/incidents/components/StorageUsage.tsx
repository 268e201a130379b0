import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '@components/Figure';
import {FigureRow} from '@components/FigureRow';
import {useFormatters} from '@hooks/useFormatters';
import {LoadErrorRow} from '@modules/settings/components/LoadErrorRow';
import {useGetStorageUsageQuery} from '../hooks/useGetStorageUsageQuery';

const PENDING_VALUE = '…';

interface StorageUsageProps {
  /** While false, the figures keep their last values. */
  isLive: boolean;
}

export function StorageUsage({isLive}: StorageUsageProps) {
  const {t} = useTranslation();
  const {formatByteSize, formatCount} = useFormatters();
  const {data: usage, isError, refetch} = useGetStorageUsageQuery(isLive);
  if (isError) {
    return (
      <LoadErrorRow
        message={t('settings.storage.loadFailed')}
        onRetry={refetch}
      />
    );
  }

  function renderSize(label: string, sizeBytes: number | undefined) {
    const [value = PENDING_VALUE, unit] =
      sizeBytes === undefined ? [] : formatByteSize(sizeBytes).split(/\s/);
    return <Figure label={label} value={value} unit={unit} />;
  }

  return (
    <View style={styles.figures}>
      <FigureRow>
        {renderSize(t('settings.storage.used'), usage?.usedBytes)}
        <Figure
          label={t('settings.storage.clipCount')}
          value={usage ? formatCount(usage.clipCount) : PENDING_VALUE}
        />
        {renderSize(t('settings.storage.free'), usage?.freeBytes)}
      </FigureRow>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {paddingVertical: 14},
});
