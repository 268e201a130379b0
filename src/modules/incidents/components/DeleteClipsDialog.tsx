import {useTranslation} from 'react-i18next';
import {ConfirmationDialog} from '@components/ConfirmationDialog';
import {showToast} from '@components/showToast';
import {useFormatters} from '@hooks/useFormatters';
import {sumClipBytes} from '../helpers/sumClipBytes';
import {useDeleteClipsMutation} from '../hooks/useDeleteClipsMutation';
import type {ClipDeletionResult} from '../services/deleteClips';
import type {ClipSelection} from '../types/IncidentClip';

interface DeleteClipsDialogProps {
  selection: ClipSelection;
  onClose: () => void;
}

/** Visible while it is mounted. */
export function DeleteClipsDialog({
  selection: {clips, cutoffDate},
  onClose,
}: DeleteClipsDialogProps) {
  const {t} = useTranslation();
  const {formatByteSize, formatDate} = useFormatters();
  const deleteClips = useDeleteClipsMutation();

  function showResult({
    deletedCount,
    failedCount,
    freedBytes,
  }: ClipDeletionResult) {
    const size = formatByteSize(freedBytes);
    if (failedCount > 0) {
      showToast(
        'error',
        t('settings.storage.deletion.partlyFailed', {count: failedCount, size}),
      );
    } else {
      showToast(
        'success',
        t('settings.storage.deletion.deleted', {count: deletedCount, size}),
      );
    }
  }

  return (
    <ConfirmationDialog
      isVisible
      title={t('settings.storage.deletion.confirmTitle', {count: clips.length})}
      message={t('settings.storage.deletion.confirmMessage', {
        size: formatByteSize(sumClipBytes(clips)),
        date: formatDate(cutoffDate),
      })}
      confirmLabel={t('common.actions.delete')}
      isPending={deleteClips.isPending}
      onConfirm={() =>
        deleteClips.mutate(clips, {
          onSuccess: showResult,
          onError: () =>
            showToast('error', t('settings.storage.deletion.failed')),
          onSettled: onClose,
        })
      }
      onCancel={onClose}
    />
  );
}
