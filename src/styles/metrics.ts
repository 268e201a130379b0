export const SCREEN_PADDING = 16;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 16;
export const CARD_GAP = 12;
export const CONTROL_RADIUS = 12;
export const HEADER_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;
