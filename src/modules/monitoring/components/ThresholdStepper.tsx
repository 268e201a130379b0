import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@components/IconButton';
import {Measurement} from '@components/Measurement';
import {useFormatters} from '@hooks/useFormatters';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {useUpdateSettings} from '@modules/settings/hooks/useUpdateSettings';
import {SETTING_RANGES} from '@modules/settings/types/Settings';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';

const {minimum, maximum, step} = SETTING_RANGES.thresholdDb;

export function ThresholdStepper() {
  const {t} = useTranslation();
  const {formatDecibels, formatLevel} = useFormatters();
  const {thresholdDb} = useSettings();
  const updateSettings = useUpdateSettings();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        backgroundTone="tonal"
        tone="onTonal"
        accessibilityLabel={t('monitor.threshold.decrease')}
        isDisabled={thresholdDb - step < minimum}
        onPress={() => updateSettings({thresholdDb: thresholdDb - step})}
      />
      <View
        accessible
        accessibilityLabel={t('monitor.threshold.value', {
          threshold: formatDecibels(thresholdDb),
        })}>
        <Measurement
          size={isNarrowWindow ? 'small' : 'large'}
          value={formatLevel(thresholdDb)}
          unit={t('common.units.decibels')}
        />
      </View>
      <IconButton
        icon="plus"
        backgroundTone="tonal"
        tone="onTonal"
        accessibilityLabel={t('monitor.threshold.increase')}
        isDisabled={thresholdDb + step > maximum}
        onPress={() => updateSettings({thresholdDb: thresholdDb + step})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 3,
  },
});
