import {GRADIENT_COLORS, WHITE} from './artwork';

export interface Bitmap {
  /** Relative to the project's root. */
  outputPath: string;
  sizePx: number;
  /** The side of the centred square of the canvas that the bitmap shows. */
  cropSize: number;
  markColor: string;
  /** CSS declarations for the area behind the mark. */
  backgroundCss: string;
}

const ASSET_CATALOG = 'ios/Thudlog/Images.xcassets';
const BRAND_COLORS = {light: '#5921F2', dark: '#B49CFF'};
const GRADIENT_CSS = `background: linear-gradient(${GRADIENT_COLORS.top}, ${GRADIENT_COLORS.bottom})`;
/** A launcher shows this much of an adaptive icon's canvas. */
const ICON_CROP_SIZE = 72;
const LAUNCH_MARK_SIZE_PT = 128;

/** Android 7 has no adaptive icons. */
const legacyLauncherIcons = Object.entries({
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
}).map(([density, sizePx]) => ({
  outputPath: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
  sizePx,
  cropSize: ICON_CROP_SIZE,
  markColor: WHITE,
  backgroundCss: `${GRADIENT_CSS}; border-radius: 50%; scale: 0.92`,
}));

/** Each is opaque, because the App Store rejects an icon with an alpha channel. */
const iosAppIcons = Object.entries({
  light: {markColor: WHITE, backgroundCss: GRADIENT_CSS},
  dark: {
    markColor: BRAND_COLORS.dark,
    backgroundCss: 'background: linear-gradient(#2C2347, #0E0B17)',
  },
  tinted: {markColor: WHITE, backgroundCss: 'background: #000000'},
}).map(([appearance, colors]) => ({
  outputPath: `${ASSET_CATALOG}/AppIcon.appiconset/icon-${appearance}.png`,
  sizePx: 1024,
  cropSize: ICON_CROP_SIZE,
  ...colors,
}));

const iosLaunchMarks = Object.entries(BRAND_COLORS).flatMap(
  ([appearance, markColor]) =>
    [2, 3].map(scale => ({
      outputPath: `${ASSET_CATALOG}/LaunchMark.imageset/mark-${appearance}@${scale}x.png`,
      sizePx: LAUNCH_MARK_SIZE_PT * scale,
      cropSize: 64,
      markColor,
      backgroundCss: 'background: none',
    })),
);

export const BITMAPS: Bitmap[] = [
  ...legacyLauncherIcons,
  ...iosAppIcons,
  ...iosLaunchMarks,
];
