import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ExplanationRowProps {
  /** An icon, or the number of a step. */
  marker: IconName | number;
  title: string;
  description: string;
}

export function ExplanationRow({
  marker,
  title,
  description,
}: ExplanationRowProps) {
  const {background} = useAppTheme();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.markerCircle, {backgroundColor: background.tonal}]}>
        {typeof marker === 'number' ? (
          <AppText variant="title" tone="onTonal" style={styles.stepNumber}>
            {marker}
          </AppText>
        ) : (
          <Icon name={marker} tone="onTonal" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="bodySmall" tone="secondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 14},
  markerCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
  },
  stepNumber: {fontSize: 18},
  text: {flex: 1, gap: 2},
});
