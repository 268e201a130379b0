import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/BottomSheet';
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
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(tag ? 'tags.form.renameTitle' : 'tags.form.addTitle')}
      onDismiss={onDismiss}>
      <TagForm
        tag={tag}
        onSaved={savedTag => {
          onSaved?.(savedTag);
          onDismiss();
        }}
      />
    </BottomSheet>
  );
}
