import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/BottomSheet';
import {ConfirmationDialog} from '@components/ConfirmationDialog';
import {normalizeTagLabel} from '../helpers/normalizeTagLabel';
import type {Tag} from '../types/Tag';
import {TagForm} from './TagForm';

interface TagFormSheetProps {
  isVisible: boolean;
  /** The tag to rename. Without it, the sheet adds a tag. */
  tag?: Tag;
  onSaved?: (tag: Tag) => void;
  /** Called after onSaved, too. */
  onDismiss: () => void;
}

export function TagFormSheet({
  isVisible,
  tag,
  onSaved,
  onDismiss,
}: TagFormSheetProps) {
  const {t} = useTranslation();
  const [draftLabel, setDraftLabel] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const savedLabel = tag?.label ?? '';
  const label = draftLabel ?? savedLabel;

  function closeSheet() {
    setDraftLabel(null);
    setIsConfirmingDiscard(false);
    onDismiss();
  }

  function requestClose() {
    if (['', savedLabel].includes(normalizeTagLabel(label))) {
      closeSheet();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible && !isConfirmingDiscard}
        title={t(tag ? 'tags.form.renameTitle' : 'tags.form.addTitle')}
        onDismiss={requestClose}>
        <TagForm
          tag={tag}
          defaultLabel={label}
          onLabelChange={setDraftLabel}
          onSaved={savedTag => {
            onSaved?.(savedTag);
            closeSheet();
          }}
        />
      </BottomSheet>
      <ConfirmationDialog
        isVisible={isConfirmingDiscard}
        title={t('tags.form.discard.title')}
        message={t('tags.form.discard.message')}
        confirmLabel={t('tags.form.discard.confirm')}
        cancelLabel={t('tags.form.discard.cancel')}
        onConfirm={closeSheet}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
