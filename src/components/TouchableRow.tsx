import {StyleSheet} from 'react-native';
import {Touchable, type TouchableProps} from './Touchable';

/** A full-width row of a card or a sheet. */
export function TouchableRow(props: Omit<TouchableProps, 'style'>) {
  return <Touchable {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
});
