import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE} from '@styles/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a minimum size and pressed feedback. */
export function Touchable({style, ...pressableProps}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.6},
});
