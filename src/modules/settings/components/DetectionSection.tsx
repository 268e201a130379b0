import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from '@components/Divider';
import {SwitchRow} from '@components/SwitchRow';
import {CARD_GAP} from '@styles/metrics';
import {useSettings} from '../hooks/useSettings';
import {useUpdateSettings} from '../hooks/useUpdateSettings';
import {RangeSettingRow} from './RangeSettingRow';
import {SettingsSection} from './SettingsSection';
import {UnreachableThresholdNotice} from './UnreachableThresholdNotice';

export function DetectionSection() {
  const {t} = useTranslation();
  const {isImpulseDetectionEnabled} = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <SettingsSection title={t('settings.detection.title')}>
      <RangeSettingRow name="thresholdDb" />
      <View style={styles.notice}>
        <UnreachableThresholdNotice />
        <Divider />
      </View>
      <RangeSettingRow name="minEventMs" />
      <Divider />
      <RangeSettingRow name="hangMs" />
      <Divider />
      <RangeSettingRow name="maxClipMs" />
      <Divider />
      <SwitchRow
        title={t('settings.detection.impulses.title')}
        description={t('settings.detection.impulses.description')}
        value={isImpulseDetectionEnabled}
        onValueChange={value =>
          updateSettings({isImpulseDetectionEnabled: value})
        }
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  notice: {gap: CARD_GAP},
});
