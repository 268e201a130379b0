import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';

export function LoadingState() {
  const {t} = useTranslation();
  const {foreground} = useAppTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      size="large"
      color={foreground.brand}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {flexGrow: 1, padding: 24},
});
