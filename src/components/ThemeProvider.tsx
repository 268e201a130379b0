import {useMemo, type PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useSystemReducedMotion} from '@hooks/useSystemReducedMotion';
import {DARK_THEME, LIGHT_THEME, type AppTheme} from '@styles/theme';

export function ThemeProvider({children}: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useSystemReducedMotion();
  const theme = useMemo<AppTheme>(
    () => ({
      ...(isDark ? DARK_THEME : LIGHT_THEME),
      isMotionReduced,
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
