import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {Card} from '@components/Card';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useAppTheme} from '@hooks/useAppTheme';
import type {ExportProgress} from '../types/ExportRequest';

interface ArchiveProgressProps {
  stage: ExportProgress['stage'];
  percentage: number;
  onCancel: () => void;
}

export function ArchiveProgress({
  stage,
  percentage,
  onCancel,
}: ArchiveProgressProps) {
  const {t} = useTranslation();
  const {background, foreground} = useAppTheme();
  const stageLabel = t(`export.progress.${stage}`);
  useAnnouncement(stageLabel);

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        accessibilityLabel={stageLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}>
        <View style={styles.labelRow}>
          <ActivityIndicator aria-hidden color={foreground.brand} />
          <AppText variant="label" style={styles.stage}>
            {stageLabel}
          </AppText>
          <AppText variant="label" tone="brand" isTabular>
            {t('export.progress.percentage', {percentage})}
          </AppText>
        </View>
        <View style={[styles.track, {backgroundColor: background.tonal}]}>
          <View
            style={[
              styles.track,
              {width: `${percentage}%`, backgroundColor: background.brand},
            ]}
          />
        </View>
      </View>
      <AppText variant="caption" tone="secondary">
        {t('export.progress.hint')}
      </AppText>
      <Button
        label={t('common.actions.cancel')}
        variant="tonal"
        size="small"
        onPress={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  progress: {gap: 10},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  stage: {flex: 1},
  track: {height: 6, borderRadius: 3},
});
