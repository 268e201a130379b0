import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from '@components/Divider';
import {ExplanationRow} from '@components/ExplanationRow';

const STEPS = ['position', 'measure', 'adjust'] as const;
const TOPICS = [
  {name: 'metering', icon: 'cellphone-sound'},
  {name: 'limits', icon: 'approximately-equal'},
] as const;

export function CalibrationHelp() {
  const {t} = useTranslation();
  return (
    <View style={styles.rows}>
      {STEPS.map((name, index) => (
        <ExplanationRow
          key={name}
          marker={index + 1}
          title={t(`settings.calibration.help.${name}.title`)}
          description={t(`settings.calibration.help.${name}.description`)}
        />
      ))}
      <Divider />
      {TOPICS.map(({name, icon}) => (
        <ExplanationRow
          key={name}
          marker={icon}
          title={t(`settings.calibration.help.${name}.title`)}
          description={t(`settings.calibration.help.${name}.description`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: 20, paddingVertical: 8},
});
