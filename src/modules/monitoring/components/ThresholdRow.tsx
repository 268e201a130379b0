import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Touchable} from '@components/Touchable';
import {ThresholdStepper} from './ThresholdStepper';

interface ThresholdRowProps {
  onSuggest: () => void;
}

export function ThresholdRow({onSuggest}: ThresholdRowProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={t('monitor.suggestion.title')}
        onPress={() => onSuggest()}
        style={styles.suggestButton}>
        <AppText variant="label">{t('monitor.threshold.title')}</AppText>
        <AppText variant="labelSmall" tone="brand">
          {t('monitor.suggestion.title')}
        </AppText>
      </Touchable>
      <ThresholdStepper />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 8,
  },
  suggestButton: {flexGrow: 2, justifyContent: 'center'},
});
