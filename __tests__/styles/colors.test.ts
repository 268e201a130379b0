import {
  DARK_COLORS,
  LIGHT_COLORS,
  type BackgroundTone,
  type ForegroundTone,
} from '@styles/colors';

const TEXT_TONES: ForegroundTone[] = [
  'primary',
  'secondary',
  'brand',
  'error',
  'warning',
  'success',
];

const FOREGROUNDS_BY_BACKGROUND: [BackgroundTone, ForegroundTone[]][] = [
  ['screen', TEXT_TONES],
  ['card', TEXT_TONES],
  ['neutral', ['primary', 'secondary']],
  ['brand', ['onBrand']],
  ['tonal', ['primary', 'brand', 'onTonal']],
  ['error', ['primary', 'error']],
  ['warning', ['primary', 'warning']],
  ['success', ['primary', 'success']],
];

const TEXT_PAIRS = FOREGROUNDS_BY_BACKGROUND.flatMap(([background, tones]) =>
  tones.map(foreground => [foreground, background] as const),
);

/** Relative luminance as WCAG 2.2 defines it. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
}

function calculateContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, {background, foreground, border}) => {
  test.each(TEXT_PAIRS)(
    '%s text on %s has a contrast of 4.5',
    (foregroundTone, backgroundTone) => {
      const ratio = calculateContrastRatio(
        foreground[foregroundTone],
        background[backgroundTone],
      );

      expect(ratio).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('the border of a control on a card has a contrast of 3', () => {
    const ratio = calculateContrastRatio(border.control, background.card);

    expect(ratio).toBeGreaterThanOrEqual(3);
  });
});
