import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '@components/Icon';
import {RowText, type RowTextProps} from '@components/RowText';

interface InfoRowProps extends RowTextProps {
  icon: IconName;
}

/** A row that explains something and has no action. */
export function InfoRow({icon, title, description}: InfoRowProps) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} tone="brand" />
      <RowText title={title} description={description} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingVertical: 12},
});
