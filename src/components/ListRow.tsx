import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {RowText, type RowTextProps} from './RowText';
import {TouchableRow} from './TouchableRow';

interface ListRowProps extends RowTextProps {
  onPress: () => void;
  icon?: IconName;
  /** The current choice, shown before the chevron. */
  value?: string;
}

export function ListRow({
  title,
  description,
  onPress,
  icon,
  value,
}: ListRowProps) {
  return (
    <TouchableRow
      accessibilityLabel={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      onPress={() => onPress()}>
      {icon && <Icon name={icon} tone="brand" />}
      <RowText title={title} description={description} />
      {value !== undefined && (
        <AppText variant="bodySmall" tone="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon name="chevron-right" tone="secondary" />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '40%', marginRight: -8, textAlign: 'right'},
});
