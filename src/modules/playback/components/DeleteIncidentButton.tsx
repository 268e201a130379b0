import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationDialog} from '@components/ConfirmationDialog';
import {IconButton} from '@components/IconButton';
import {usePlaybackController} from '../hooks/usePlaybackController';

interface DeleteIncidentButtonProps {
  isPending: boolean;
  onConfirm: () => void;
}

export function DeleteIncidentButton({
  isPending,
  onConfirm,
}: DeleteIncidentButtonProps) {
  const {t} = useTranslation();
  const {stop} = usePlaybackController();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="error"
        accessibilityLabel={t('incident.delete.label')}
        onPress={() => {
          stop();
          setIsConfirming(true);
        }}
      />
      <ConfirmationDialog
        isVisible={isConfirming || isPending}
        title={t('incident.delete.title')}
        message={t('incident.delete.message')}
        confirmLabel={t('common.actions.delete')}
        isPending={isPending}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
