import {useState} from 'react';
import {DeleteOldClipsSheet} from '@modules/incidents/components/DeleteOldClipsSheet';
import {StorageBanner} from './StorageBanner';

/** The storage banner, and the sheet that its action opens. */
export function StorageNotice() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <StorageBanner onDeleteClips={() => setIsSheetVisible(true)} />
      <DeleteOldClipsSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
