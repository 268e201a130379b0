import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Divider} from '@components/Divider';
import {Icon} from '@components/Icon';
import {InfoRow} from './InfoRow';

const STEPS = [
  {name: 'position', icon: 'numeric-1-circle'},
  {name: 'measure', icon: 'numeric-2-circle'},
  {name: 'adjust', icon: 'numeric-3-circle'},
] as const;

export function CalibrationHelp() {
  const {t} = useTranslation();
  return (
    <>
      {STEPS.map(({name, icon}) => (
        <View key={name} style={styles.step}>
          <Icon name={icon} tone="brand" />
          <AppText style={styles.stepText}>
            {t(`settings.calibration.help.steps.${name}`)}
          </AppText>
        </View>
      ))}
      <View style={styles.notes}>
        <Divider />
        <InfoRow
          icon="cellphone-sound"
          title={t('settings.calibration.help.metering.title')}
          description={t('settings.calibration.help.metering.description')}
        />
        <InfoRow
          icon="approximately-equal"
          title={t('settings.calibration.help.limits.title')}
          description={t('settings.calibration.help.limits.description')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: 12},
  stepText: {flex: 1},
  notes: {marginTop: 4},
});
