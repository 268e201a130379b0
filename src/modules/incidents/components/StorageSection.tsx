import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from '@components/Divider';
import {ListRow} from '@components/ListRow';
import {SettingsSection} from '@modules/settings/components/SettingsSection';
import {DeleteOldClipsSheet} from './DeleteOldClipsSheet';
import {StorageUsage} from './StorageUsage';

interface StorageSectionProps {
  isScreenFocused: boolean;
}

export function StorageSection({isScreenFocused}: StorageSectionProps) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <SettingsSection title={t('settings.storage.title')}>
      {/* Each batch of a deletion would otherwise list all the files again. */}
      <StorageUsage isLive={isScreenFocused && !isSheetVisible} />
      <Divider />
      <ListRow
        icon="delete-clock-outline"
        title={t('settings.storage.deletion.title')}
        description={t('settings.storage.deletion.description')}
        onPress={() => setIsSheetVisible(true)}
      />
      <DeleteOldClipsSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </SettingsSection>
  );
}
