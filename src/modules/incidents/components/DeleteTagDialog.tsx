import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationDialog} from '@components/ConfirmationDialog';
import {showToast} from '@components/showToast';
import {useDeleteTagMutation} from '../hooks/useDeleteTagMutation';
import {useIncidentRepository} from '../hooks/useIncidentRepository';
import type {Tag} from '../types/Tag';

interface DeleteTagDialogProps {
  tag: Tag;
  onClose: () => void;
}

/** Visible while it is mounted. */
export function DeleteTagDialog({tag, onClose}: DeleteTagDialogProps) {
  const {t} = useTranslation();
  const incidentRepository = useIncidentRepository();
  const deleteTag = useDeleteTagMutation();
  // Counted once: a query would scan every record again during the deletion.
  const [incidentCount] = useState(
    () => incidentRepository.listIncidentsWithTag(tag.id).length,
  );

  return (
    <ConfirmationDialog
      isVisible
      title={t('tags.deletion.title', {label: tag.label})}
      message={
        incidentCount === 0
          ? t('tags.deletion.unused')
          : t('tags.deletion.used', {count: incidentCount})
      }
      confirmLabel={t('tags.deletion.confirm')}
      isPending={deleteTag.isPending}
      onConfirm={() =>
        deleteTag.mutate(tag.id, {
          onError: () => showToast('error', t('tags.deletion.failed')),
          onSettled: onClose,
        })
      }
      onCancel={onClose}
    />
  );
}
