import {StyleSheet} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import type {BackgroundTone, ForegroundTone} from '@styles/colors';
import {MIN_TOUCH_SIZE} from '@styles/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: ForegroundTone;
  /** Fills the circle. It is transparent by default. */
  backgroundTone?: BackgroundTone;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone,
  backgroundTone,
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
}: IconButtonProps) {
  const {background} = useAppTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {width: size, height: size, borderRadius: size / 2},
        backgroundTone && {backgroundColor: background[backgroundTone]},
        isDisabled && styles.disabled,
      ]}>
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.38},
});
