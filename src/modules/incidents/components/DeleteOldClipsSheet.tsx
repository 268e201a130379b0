import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/BottomSheet';
import type {ClipSelection} from '../types/IncidentClip';
import {DeleteClipsDialog} from './DeleteClipsDialog';
import {OldClipSelector} from './OldClipSelector';

interface DeleteOldClipsSheetProps {
  isVisible: boolean;
  /** Called when the user cancels, or the deletion has ended. */
  onClose: () => void;
}

/** Selects clips by age, then gives way to the dialog that deletes them. */
export function DeleteOldClipsSheet({
  isVisible,
  onClose,
}: DeleteOldClipsSheetProps) {
  const {t} = useTranslation();
  const [selection, setSelection] = useState<ClipSelection | null>(null);

  function closeDialog() {
    setSelection(null);
    onClose();
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible && selection === null}
        title={t('settings.storage.deletion.title')}
        onDismiss={onClose}>
        <OldClipSelector onSelect={setSelection} />
      </BottomSheet>
      {selection && (
        <DeleteClipsDialog selection={selection} onClose={closeDialog} />
      )}
    </>
  );
}
