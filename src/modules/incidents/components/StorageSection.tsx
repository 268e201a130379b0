import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/BottomSheet';
import {Divider} from '@components/Divider';
import {ListRow} from '@components/ListRow';
import {SettingsSection} from '@modules/settings/components/SettingsSection';
import type {ClipSelection} from '../types/IncidentClip';
import {DeleteClipsDialog} from './DeleteClipsDialog';
import {OldClipSelector} from './OldClipSelector';
import {StorageUsage} from './StorageUsage';

interface StorageSectionProps {
  isScreenFocused: boolean;
}

export function StorageSection({isScreenFocused}: StorageSectionProps) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [selection, setSelection] = useState<ClipSelection | null>(null);

  return (
    <SettingsSection title={t('settings.storage.title')}>
      {/* Each batch of a deletion would otherwise list all the files again. */}
      <StorageUsage isLive={isScreenFocused && selection === null} />
      <Divider />
      <ListRow
        icon="delete-clock-outline"
        title={t('settings.storage.deletion.title')}
        description={t('settings.storage.deletion.description')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('settings.storage.deletion.title')}
        onDismiss={() => setIsSheetVisible(false)}>
        <OldClipSelector
          onSelect={nextSelection => {
            setIsSheetVisible(false);
            setSelection(nextSelection);
          }}
        />
      </BottomSheet>
      {selection && (
        <DeleteClipsDialog
          selection={selection}
          onClose={() => setSelection(null)}
        />
      )}
    </SettingsSection>
  );
}
