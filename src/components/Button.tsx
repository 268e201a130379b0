import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import type {BackgroundTone, ForegroundTone} from '@styles/colors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'destructive';

interface ButtonTones {
  backgroundTone?: BackgroundTone;
  foregroundTone: ForegroundTone;
}

const VARIANT_TONES: Record<ButtonVariant, ButtonTones> = {
  primary: {backgroundTone: 'brand', foregroundTone: 'onBrand'},
  tonal: {backgroundTone: 'tonal', foregroundTone: 'onTonal'},
  text: {foregroundTone: 'brand'},
  destructive: {backgroundTone: 'error', foregroundTone: 'error'},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const {background, foreground} = useAppTheme();
  const {backgroundTone, foregroundTone} = getTones(variant, isDisabled);
  const isLarge = size === 'large';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge ? styles.large : styles.small,
        backgroundTone && {backgroundColor: background[backgroundTone]},
        style,
      ]}>
      {isLoading && <ActivityIndicator color={foreground[foregroundTone]} />}
      {!isLoading && icon && (
        <Icon name={icon} size={isLarge ? 24 : 20} tone={foregroundTone} />
      )}
      <AppText
        variant={isLarge ? 'label' : 'labelSmall'}
        tone={foregroundTone}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function getTones(variant: ButtonVariant, isDisabled: boolean): ButtonTones {
  if (!isDisabled) {
    return VARIANT_TONES[variant];
  }
  return {
    backgroundTone: variant === 'text' ? undefined : 'neutral',
    foregroundTone: 'secondary',
  };
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    borderRadius: 28,
  },
  large: {minHeight: 56, gap: 8, paddingHorizontal: 16},
  small: {gap: 6, paddingHorizontal: 16},
  label: {flexShrink: 1},
});
