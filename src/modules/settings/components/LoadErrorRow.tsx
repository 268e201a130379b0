import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {NoticeBanner} from '@components/NoticeBanner';

interface LoadErrorRowProps {
  message: string;
  onRetry: () => void;
}

/** For a query that failed in one section, while the other sections work. */
export function LoadErrorRow({message, onRetry}: LoadErrorRowProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <NoticeBanner
        severity="error"
        message={message}
        action={{label: t('common.actions.retry'), onPress: onRetry}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 14},
});
