import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon, type IconName} from '@components/Icon';
import type {NoteDraft} from '../services/createNoteDrafts';

const ICONS: Record<NoteDraft['status'], IconName> = {
  saving: 'dots-horizontal',
  saved: 'check',
  failed: 'alert-circle-outline',
};

export function NoteSaveStatus({status}: Pick<NoteDraft, 'status'>) {
  const {t} = useTranslation();
  const tone = status === 'failed' ? 'error' : 'secondary';
  return (
    <View style={styles.row}>
      <Icon name={ICONS[status]} size={14} tone={tone} />
      <AppText variant="caption" tone={tone}>
        {t(`incident.note.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
