import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Card} from '@components/Card';
import {Figure} from '@components/Figure';
import {FigureRow} from '@components/FigureRow';
import {Icon} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import {toLocalDate, type LocalDate} from '@helpers/localDate';
import {useFormatters} from '@hooks/useFormatters';
import {useToday} from '@hooks/useToday';
import {formatSessionBounds} from '../helpers/formatSessionBounds';
import {useGetSessionIncidentsQuery} from '../hooks/useGetSessionIncidentsQuery';
import type {MonitoringSession} from '../types/MonitoringSession';

const NO_VALUE_TEXT = '–';

interface LastSessionCardProps {
  session: MonitoringSession;
  onOpenDate: (date: LocalDate) => void;
}

export function LastSessionCard({session, onOpenDate}: LastSessionCardProps) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const {data: incidents} = useGetSessionIncidentsQuery(session);

  const startMs = Date.parse(session.startedAt);
  const endMs = Date.parse(session.endedAt ?? session.startedAt);
  const period = t(
    'monitor.lastSession.period',
    formatSessionBounds({startMs, endMs}, today, formatters),
  );
  const stopReason = t(
    `monitor.lastSession.stopReasons.${session.stopReason ?? 'user'}`,
  );
  const figures = [
    {
      label: t('monitor.lastSession.incidents'),
      value: incidents
        ? formatters.formatCount(incidents.length)
        : NO_VALUE_TEXT,
      unit: undefined,
    },
    {label: t('monitor.leq'), ...formatMeasurement(session.leqDb)},
    {label: t('monitor.peak'), ...formatMeasurement(session.peakDb)},
  ];
  const accessibilityLabel = [
    t('monitor.lastSession.title'),
    period,
    stopReason,
    ...figures.map(({label, value, unit = ''}) =>
      `${label} ${value} ${unit}`.trim(),
    ),
  ].join(', ');

  function formatMeasurement(levelDb: number | null) {
    return levelDb === null
      ? {value: NO_VALUE_TEXT, unit: undefined}
      : {
          value: formatters.formatLevel(levelDb, 1),
          unit: t('common.units.decibels'),
        };
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={t('monitor.lastSession.hint')}
      onPress={() =>
        onOpenDate(toLocalDate(incidents?.at(-1)?.startedAt ?? endMs))
      }>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.headerText}>
            <AppText variant="label">{t('monitor.lastSession.title')}</AppText>
            <AppText variant="caption" tone="secondary" isTabular>
              {period} · {stopReason}
            </AppText>
          </View>
          <Icon name="chevron-right" tone="secondary" />
        </View>
        <FigureRow>
          {figures.map(figure => (
            <Figure key={figure.label} {...figure} />
          ))}
        </FigureRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingVertical: 14},
  header: {flexDirection: 'row', alignItems: 'center'},
  headerText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
