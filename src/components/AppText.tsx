import {useContext} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import type {ForegroundTone} from '@styles/colors';
import {
  MAX_FONT_SCALES,
  TEXT_VARIANTS,
  type TextVariant,
} from '@styles/typography';
import {FontScaleLimitContext} from './FontScaleLimit';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const {foreground} = useAppTheme();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={fontScaleLimit ?? MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        {color: foreground[tone]},
        fontScaleLimit !== undefined && styles.limited,
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Android would scale a line height past the limit.
  limited: {lineHeight: undefined},
  tabular: {fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
