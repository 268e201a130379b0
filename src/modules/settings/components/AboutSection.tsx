import {useTranslation} from 'react-i18next';
import {InfoRow} from './InfoRow';
import {SettingsSection} from './SettingsSection';

interface AboutSectionProps {
  version: string;
}

export function AboutSection({version}: AboutSectionProps) {
  const {t} = useTranslation();
  return (
    <SettingsSection title={t('settings.about.title')}>
      <InfoRow
        icon="information-outline"
        title={t('settings.about.version', {version})}
        description={t('settings.about.description')}
      />
    </SettingsSection>
  );
}
