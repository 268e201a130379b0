import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

interface AxisLabelsProps {
  labels: readonly string[];
}

function hasSameLabels(previous: AxisLabelsProps, next: AxisLabelsProps) {
  return previous.labels.join('\n') === next.labels.join('\n');
}

/** Evenly spaced x labels. The outer two align with the edges of the chart. */
export const AxisLabels = memo(function AxisLabelsView({
  labels,
}: AxisLabelsProps) {
  return (
    <View style={styles.row}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="axis"
          tone="secondary"
          style={[
            styles.label,
            labels.length === 3 && styles.equalColumn,
            index === 0 && styles.first,
            index === labels.length - 1 && styles.last,
          ]}>
          {label}
        </AppText>
      ))}
    </View>
  );
}, hasSameLabels);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  label: {flex: 2, textAlign: 'center'},
  // One inner label is centred at any width, so the outer two can have more room.
  equalColumn: {flex: 1},
  first: {flex: 1, textAlign: 'left'},
  last: {flex: 1, textAlign: 'right'},
});
