import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '@components/Figure';
import {formatLevel} from '@helpers/formatLevel';
import {useLiveReading} from '../hooks/useLiveReading';

/** The Leq and peak of the running session. */
export function SessionFigures() {
  const {t} = useTranslation();
  const reading = useLiveReading();
  if (!reading) {
    return null;
  }
  return (
    <View style={styles.figures}>
      <Figure
        align="end"
        label={t('monitor.leq')}
        value={formatLevel(reading.leqDb, 1)}
      />
      <Figure
        align="end"
        label={t('monitor.peak')}
        value={formatLevel(reading.peakDb, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {gap: 6, marginLeft: 'auto'},
});
