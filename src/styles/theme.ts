import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS, type ColorTokens} from './colors';
import {FONT_FAMILIES} from './typography';

type ColorTheme = MD3Theme & ColorTokens;

export interface AppTheme extends ColorTheme {
  /** Not `animation.scale`, which PaperProvider resets to 1 in a custom theme. */
  isMotionReduced: boolean;
}

function createTheme(baseTheme: MD3Theme, tokens: ColorTokens): ColorTheme {
  const {background, foreground, border} = tokens;
  return {
    ...baseTheme,
    ...tokens,
    fonts: configureFonts({
      config: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
    }),
    colors: {
      ...baseTheme.colors,
      primary: background.brand,
      onPrimary: foreground.onBrand,
      secondaryContainer: background.tonal,
      onSecondaryContainer: foreground.onTonal,
      background: background.screen,
      onBackground: foreground.primary,
      surface: background.card,
      onSurface: foreground.primary,
      surfaceVariant: background.neutral,
      onSurfaceVariant: foreground.secondary,
      error: foreground.error,
      outline: border.control,
      outlineVariant: border.divider,
      backdrop: background.backdrop,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
