import type {PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME} from '@styles/theme';

export function ThemeProvider({children}: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
