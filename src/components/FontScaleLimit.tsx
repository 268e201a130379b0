import {createContext, type PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {MAX_BAR_FONT_SCALE} from '@styles/typography';

/** Undefined while the system's font scale is within the limit. */
export const FontScaleLimitContext = createContext<number | undefined>(
  undefined,
);

/**
 * Limits the font scale of the text in a bar, which would otherwise wrap and
 * cover the content. A sheet or dialog opened from the bar is not limited.
 */
export function FontScaleLimit({children}: PropsWithChildren) {
  const {fontScale} = useWindowDimensions();
  const limit = fontScale > MAX_BAR_FONT_SCALE ? MAX_BAR_FONT_SCALE : undefined;
  return (
    <FontScaleLimitContext value={limit}>{children}</FontScaleLimitContext>
  );
}
