import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Card} from '@components/Card';
import {Divider} from '@components/Divider';
import {Figure} from '@components/Figure';
import {FigureRow} from '@components/FigureRow';
import {useFormatters} from '@hooks/useFormatters';
import {countNightIncidents} from '../helpers/exportSummary';
import type {ExportSummary} from '../types/ExportSummary';
import {HourChart} from './HourChart';

interface PreviewCardProps {
  /** Must have at least one incident. */
  summary: ExportSummary;
}

export function PreviewCard({summary}: PreviewCardProps) {
  const {t} = useTranslation();
  const {formatCount, formatLevel} = useFormatters();
  const count = summary.incidentCount;
  return (
    <Card style={styles.card}>
      <View
        accessible
        accessibilityLabel={t('export.preview.rowCountLabel', {count})}
        style={styles.rowCount}>
        <AppText variant="displaySmall" isTabular>
          {formatCount(count)}
        </AppText>
        <AppText variant="label" tone="secondary">
          {t('export.preview.rowCountSuffix', {count})}
        </AppText>
      </View>
      <Divider />
      <FigureRow>
        <Figure
          label={t('export.preview.dayCount')}
          value={formatCount(summary.dayCount)}
        />
        <Figure
          label={t('export.preview.nightCount')}
          value={formatCount(countNightIncidents(summary))}
        />
        {summary.peakDb === null ? null : (
          <Figure
            label={t('export.preview.peak')}
            value={formatLevel(summary.peakDb, 1)}
            unit={t('common.units.decibels')}
          />
        )}
      </FigureRow>
      <HourChart incidentCountByHour={summary.incidentCountByHour} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  rowCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
