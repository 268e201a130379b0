import type {Theme} from '@react-navigation/native';
import type {AppTheme} from '@styles/theme';
import {FONT_FAMILIES} from '@styles/typography';

export function createNavigationTheme({
  dark,
  background,
  foreground,
  border,
}: AppTheme): Theme {
  return {
    dark,
    colors: {
      primary: foreground.brand,
      background: background.screen,
      card: background.card,
      text: foreground.primary,
      border: border.divider,
      notification: foreground.error,
    },
    fonts: {
      regular: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
      medium: {fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal'},
      bold: {fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal'},
      heavy: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
    },
  };
}
