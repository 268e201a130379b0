import {useMemo, type PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useSystemReducedMotion} from '@hooks/useSystemReducedMotion';
import {DARK_THEME, LIGHT_THEME} from '@styles/theme';

export function ThemeProvider({children}: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useSystemReducedMotion();
  const theme = useMemo(
    () => ({
      ...(isDark ? DARK_THEME : LIGHT_THEME),
      animation: {scale: isMotionReduced ? 0 : 1},
    }),
    [isDark, isMotionReduced],
  );
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
