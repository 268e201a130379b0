import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {AppServices} from '@app/createAppServices';
import {ServiceProviders} from '@app/ServiceProviders';
import {ThemeProvider} from '@components/ThemeProvider';
import {AppShell} from '@navigation/AppShell';

interface AppProps {
  services: AppServices;
}

export function App({services}: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServiceProviders services={services}>
          <ThemeProvider>
            <AppShell />
          </ThemeProvider>
        </ServiceProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
