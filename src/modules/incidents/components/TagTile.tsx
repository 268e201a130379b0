import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon, type IconName} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import {useAppTheme} from '@hooks/useAppTheme';
import {CONTROL_RADIUS} from '@styles/metrics';

const MIN_TILE_WIDTH = 136;

interface TagTileProps {
  label: string;
  icon: IconName;
  /** Makes the tile a checkbox. Without it, the tile is a button. */
  isChecked?: boolean;
  onPress: () => void;
}

/** Two tiles share a row, until the font scale leaves room for only one. */
export function TagTile({label, icon, isChecked, onPress}: TagTileProps) {
  const {background} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const tone = isChecked ? 'onTonal' : 'primary';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[
        styles.tile,
        {
          minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2),
          backgroundColor: isChecked ? background.tonal : background.card,
        },
      ]}>
      <Icon name={isChecked ? 'check' : icon} size={20} tone={tone} />
      <AppText variant="labelSmall" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: 48,
    paddingVertical: 4,
    paddingLeft: 11,
    paddingRight: 6,
    borderRadius: CONTROL_RADIUS,
  },
  label: {flex: 1},
});
