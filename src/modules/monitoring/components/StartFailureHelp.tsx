import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {ExplanationRow} from '@components/ExplanationRow';
import type {IconName} from '@components/Icon';
import type {StartFailure} from '../types/MonitoringStatus';
import {PermissionLayout} from './PermissionLayout';

const FAILURE_ICONS: Record<StartFailure, {cause: IconName; advice: IconName}> =
  {
    microphoneUnavailable: {
      cause: 'microphone-off',
      advice: 'phone-hangup-outline',
    },
    storageUnavailable: {
      cause: 'database-alert-outline',
      advice: 'trash-can-outline',
    },
    backgroundServiceFailed: {
      cause: 'cellphone-lock',
      advice: 'battery-check-outline',
    },
  };

interface StartFailureHelpProps {
  failure: StartFailure;
  isRetrying: boolean;
  onRetry: () => void;
  onClose: () => void;
}

export function StartFailureHelp({
  failure,
  isRetrying,
  onRetry,
  onClose,
}: StartFailureHelpProps) {
  const {t} = useTranslation();
  return (
    <PermissionLayout
      icon={FAILURE_ICONS[failure].cause}
      tone="error"
      title={t(`permission.failure.${failure}.title`)}
      description={t(`permission.failure.${failure}.description`)}
      primaryButton={
        <Button
          label={t('common.actions.retry')}
          isLoading={isRetrying}
          onPress={onRetry}
        />
      }
      onClose={onClose}>
      <ExplanationRow
        marker={FAILURE_ICONS[failure].advice}
        title={t(`permission.failure.${failure}.adviceTitle`)}
        description={t(`permission.failure.${failure}.advice`)}
      />
      <ExplanationRow
        marker="restart"
        title={t('permission.failure.restart.title')}
        description={t('permission.failure.restart.description')}
      />
    </PermissionLayout>
  );
}
