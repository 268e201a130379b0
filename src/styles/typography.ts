import type {TextStyle} from 'react-native';

/**
 * Each name is both the file name (Android) and the PostScript name (iOS).
 * Select a weight by family and never set `fontWeight`: for a bold weight
 * Android looks for "<family>_bold.ttf" and falls back to the system font.
 * Inter has no Hangul; the system's fallback font follows the file's weight.
 */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const {regular, medium, semiBold, bold} = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: {fontFamily: bold, fontSize: 88, letterSpacing: -3},
  displaySmall: {
    fontFamily: bold,
    fontSize: 44,
    letterSpacing: -1,
  },
  largeTitle: {
    fontFamily: bold,
    fontSize: 32,
    letterSpacing: -0.6,
  },
  title: {fontFamily: bold, fontSize: 22},
  modalTitle: {fontFamily: semiBold, fontSize: 20},
  heading: {fontFamily: bold, fontSize: 18, lineHeight: 24},
  label: {fontFamily: medium, fontSize: 16, lineHeight: 22},
  body: {fontFamily: regular, fontSize: 16, lineHeight: 24},
  labelSmall: {fontFamily: medium, fontSize: 14, lineHeight: 20},
  bodySmall: {fontFamily: regular, fontSize: 14, lineHeight: 20},
  unit: {fontFamily: medium, fontSize: 13},
  captionMedium: {fontFamily: medium, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: regular, fontSize: 12, lineHeight: 16},
  axis: {fontFamily: regular, fontSize: 11},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_AXIS_FONT_SCALE = 1.3;
export const MAX_BAR_FONT_SCALE = 1.25;

/**
 * Limits for text that is already large, or that labels a fixed geometry. These
 * variants set no `lineHeight`, which Android would scale past the limit.
 */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  displaySmall: 1.3,
  largeTitle: 1.4,
  title: 1.6,
  modalTitle: 1.6,
  unit: 1.6,
  axis: MAX_AXIS_FONT_SCALE,
};
