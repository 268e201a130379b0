import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/BottomSheet';
import {Divider} from '@components/Divider';
import {ListRow} from '@components/ListRow';
import {CalibrationHelp} from './CalibrationHelp';
import {RangeSettingRow} from './RangeSettingRow';
import {SettingsSection} from './SettingsSection';

export function CalibrationSection() {
  const {t} = useTranslation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  return (
    <SettingsSection title={t('settings.calibration.title')}>
      <RangeSettingRow name="calibrationOffsetDb" />
      <Divider />
      <ListRow
        icon="help-circle-outline"
        title={t('settings.calibration.help.title')}
        onPress={() => setIsHelpVisible(true)}
      />
      <BottomSheet
        isVisible={isHelpVisible}
        title={t('settings.calibration.help.title')}
        onDismiss={() => setIsHelpVisible(false)}>
        <CalibrationHelp />
      </BottomSheet>
    </SettingsSection>
  );
}
