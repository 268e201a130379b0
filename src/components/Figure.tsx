import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Measurement, type MeasurementProps} from './Measurement';

interface FigureProps extends MeasurementProps {
  label: string;
  align?: 'start' | 'end';
}

export function Figure({label, align = 'start', ...measurement}: FigureProps) {
  const {value, unit = ''} = measurement;
  return (
    <View
      accessible
      accessibilityLabel={`${label}, ${value} ${unit}`.trim()}
      style={[styles.figure, align === 'end' && styles.alignedEnd]}>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <Measurement {...measurement} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {gap: 2},
  alignedEnd: {alignItems: 'flex-end'},
});
