export const LIGHT_COLORS = {
  background: {
    screen: '#F3F3F3',
    card: '#FFFFFF',
    neutral: '#E4E2E8',
    brand: '#5921F2',
    tonal: '#E8DEF8',
    error: '#FDE7E7',
    warning: '#FDF0DA',
    success: '#E1F3E1',
    backdrop: '#00000066',
  },
  foreground: {
    primary: '#111111',
    secondary: '#595959',
    brand: '#5921F2',
    onBrand: '#FFFFFF',
    onTonal: '#3A1799',
    error: '#D10000',
    warning: '#9A5B00',
    success: '#007A02',
  },
  border: {
    divider: '#E4E2E8',
    control: '#85828C',
  },
};

export type ColorTokens = typeof LIGHT_COLORS;
export type BackgroundTone = keyof ColorTokens['background'];
export type ForegroundTone = keyof ColorTokens['foreground'];

export interface TonePair {
  backgroundTone: BackgroundTone;
  foregroundTone: ForegroundTone;
}

export const DARK_COLORS: ColorTokens = {
  background: {
    screen: '#000000',
    card: '#17161A',
    neutral: '#302E36',
    brand: '#B49CFF',
    tonal: '#2C2347',
    error: '#3A1515',
    warning: '#33260F',
    success: '#12301A',
    backdrop: '#000000B8',
  },
  foreground: {
    primary: '#FFFFFF',
    secondary: '#A6A3AD',
    brand: '#B49CFF',
    onBrand: '#1E0A5C',
    onTonal: '#DCD0FF',
    error: '#FF6B6B',
    warning: '#ECA43E',
    success: '#5FD068',
  },
  border: {
    divider: '#302E36',
    control: '#7A7783',
  },
};
