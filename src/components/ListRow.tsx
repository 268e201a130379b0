import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {RowText, type RowTextProps} from './RowText';
import {Touchable} from './Touchable';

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
    <Touchable
      accessibilityLabel={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.row}>
      {icon && <Icon name={icon} tone="brand" />}
      <RowText title={title} description={description} />
      {value !== undefined && (
        <AppText variant="bodySmall" tone="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon name="chevron-right" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  value: {maxWidth: '40%', marginRight: -8, textAlign: 'right'},
});
