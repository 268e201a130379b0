import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {ExplanationRow} from '@components/ExplanationRow';
import {useNativeServices} from '@hooks/useNativeServices';
import {useOpenSystemSettingsMutation} from '../hooks/useOpenSystemSettingsMutation';
import {PermissionLayout} from './PermissionLayout';

interface BlockedAccessProps {
  onClose: () => void;
}

export function BlockedAccess({onClose}: BlockedAccessProps) {
  const {t} = useTranslation();
  const {platform} = useNativeServices().deviceInfo;
  const {mutate: openSystemSettings} = useOpenSystemSettingsMutation();
  const steps = ['open', platform, 'return'] as const;

  return (
    <PermissionLayout
      icon="microphone-off"
      tone="error"
      title={t('permission.blocked.title')}
      description={t('permission.blocked.description')}
      primaryButton={
        <Button
          label={t('permission.openSettings')}
          onPress={openSystemSettings}
        />
      }
      onClose={onClose}>
      {steps.map((name, index) => (
        <ExplanationRow
          key={name}
          marker={index + 1}
          title={t(`permission.blocked.${name}.title`)}
          description={t(`permission.blocked.${name}.description`)}
        />
      ))}
    </PermissionLayout>
  );
}
