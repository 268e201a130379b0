import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {useFormatters} from '@hooks/useFormatters';
import {FONT_FAMILIES} from '@styles/typography';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {useLiveReading} from '../hooks/useLiveReading';
import {useMonitoringStatus} from '../hooks/useMonitoringStatus';

const NO_LEVEL_TEXT = '–';

export function CurrentLevel() {
  const {t} = useTranslation();
  const {formatDecibels, formatLevel} = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const {phase} = useMonitoringStatus();
  const reading = useLiveReading();
  // A paused session keeps its last reading, which is no longer current.
  const levelDb = phase === 'paused' ? undefined : reading?.latestLevel.levelDb;
  const levelTone = phase === 'recording' ? 'error' : 'primary';

  return (
    <View
      accessible
      accessibilityLabel={
        levelDb === undefined
          ? t('monitor.noCurrentLevel')
          : t('monitor.currentLevel', {level: formatDecibels(levelDb)})
      }
      style={styles.row}>
      <AppText
        variant="display"
        tone={levelDb === undefined ? 'secondary' : levelTone}
        isTabular
        style={[
          isNarrowWindow && styles.compactLevel,
          levelDb === undefined && styles.noLevel,
        ]}>
        {levelDb === undefined ? NO_LEVEL_TEXT : formatLevel(levelDb)}
      </AppText>
      <AppText variant="title" tone="secondary" style={styles.unit}>
        {t('common.units.decibels')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  compactLevel: {fontSize: 64, letterSpacing: -2},
  noLevel: {fontFamily: FONT_FAMILIES.regular},
  unit: {fontFamily: FONT_FAMILIES.medium},
});
