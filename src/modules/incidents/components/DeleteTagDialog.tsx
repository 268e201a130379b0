import {useTranslation} from 'react-i18next';
import {ConfirmationDialog} from '@components/ConfirmationDialog';
import {showToast} from '@components/showToast';
import {useDeleteTagMutation} from '../hooks/useDeleteTagMutation';
import {useGetTaggedIncidentCountQuery} from '../hooks/useGetTaggedIncidentCountQuery';
import type {Tag} from '../types/Tag';

interface DeleteTagDialogProps {
  tag: Tag;
  onClose: () => void;
}

/** Visible while it is mounted. */
export function DeleteTagDialog({tag, onClose}: DeleteTagDialogProps) {
  const {t} = useTranslation();
  const deleteTag = useDeleteTagMutation();
  const {data: incidentCount} = useGetTaggedIncidentCountQuery(tag.id);

  function getMessage() {
    if (incidentCount === undefined) {
      return t('tags.deletion.uncounted');
    }
    return incidentCount === 0
      ? t('tags.deletion.unused')
      : t('tags.deletion.used', {count: incidentCount});
  }

  return (
    <ConfirmationDialog
      isVisible
      title={t('tags.deletion.title', {label: tag.label})}
      message={getMessage()}
      confirmLabel={t('common.actions.delete')}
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
