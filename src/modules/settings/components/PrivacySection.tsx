import {useTranslation} from 'react-i18next';
import {Divider} from '@components/Divider';
import {SwitchRow} from '@components/SwitchRow';
import {useSettings} from '../hooks/useSettings';
import {useUpdateSettings} from '../hooks/useUpdateSettings';
import {InfoRow} from './InfoRow';
import {SettingsSection} from './SettingsSection';

const TOPICS = [
  {name: 'local', icon: 'cellphone-lock'},
  {name: 'capture', icon: 'content-cut'},
  {name: 'backup', icon: 'cloud-off-outline'},
] as const;

interface PrivacySectionProps {
  hasCrashReportUrl: boolean;
}

export function PrivacySection({hasCrashReportUrl}: PrivacySectionProps) {
  const {t} = useTranslation();
  const {crashReporting} = useSettings();
  const updateSettings = useUpdateSettings();
  const deliveryText = hasCrashReportUrl
    ? t('settings.privacy.crashReports.sent')
    : t('settings.privacy.crashReports.notSent');

  return (
    <SettingsSection title={t('settings.privacy.title')}>
      {TOPICS.map(({name, icon}) => (
        <InfoRow
          key={name}
          icon={icon}
          title={t(`settings.privacy.${name}.title`)}
          description={t(`settings.privacy.${name}.description`)}
        />
      ))}
      <Divider />
      <SwitchRow
        title={t('settings.privacy.crashReports.title')}
        description={deliveryText}
        value={crashReporting}
        onValueChange={value => updateSettings({crashReporting: value})}
      />
      <InfoRow
        icon="file-document-outline"
        title={t('settings.privacy.crashReports.contents.title')}
        description={t('settings.privacy.crashReports.contents.description')}
      />
    </SettingsSection>
  );
}
