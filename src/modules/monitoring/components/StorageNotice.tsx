import {useState} from 'react';
import {DeleteOldClipsSheet} from '@modules/incidents/components/DeleteOldClipsSheet';
import {useMonitoringController} from '../hooks/useMonitoringController';
import {StorageBanner} from './StorageBanner';

/** The storage banner, and the sheet that its action opens. */
export function StorageNotice() {
  const {refreshStorageStatus} = useMonitoringController();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet() {
    setIsSheetVisible(false);
    refreshStorageStatus();
  }

  return (
    <>
      <StorageBanner onDeleteClips={() => setIsSheetVisible(true)} />
      <DeleteOldClipsSheet isVisible={isSheetVisible} onClose={closeSheet} />
    </>
  );
}
