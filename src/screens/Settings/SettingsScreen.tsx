import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Screen} from '@components/Screen';
import {TabHeader} from '@components/TabHeader';
import {StorageSection} from '@modules/incidents/components/StorageSection';
import {TagsSection} from '@modules/incidents/components/TagsSection';
import {AboutSection} from '@modules/settings/components/AboutSection';
import {CalibrationSection} from '@modules/settings/components/CalibrationSection';
import {DetectionSection} from '@modules/settings/components/DetectionSection';
import {LanguageSection} from '@modules/settings/components/LanguageSection';
import {PrivacySection} from '@modules/settings/components/PrivacySection';
import appConfig from '../../../app.json';

export function SettingsScreen() {
  const {t} = useTranslation();
  const isFocused = useIsFocused();

  return (
    <Screen header={<TabHeader title={t('common.screens.settings')} />}>
      <DetectionSection />
      <CalibrationSection />
      <TagsSection />
      <StorageSection isScreenFocused={isFocused} />
      <LanguageSection />
      <PrivacySection hasCrashReportUrl={appConfig.crashReportUrl !== ''} />
      <AboutSection version={appConfig.version} />
    </Screen>
  );
}
