import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useAppTheme} from '@hooks/useAppTheme';
import {useReducedMotion} from '@hooks/useReducedMotion';
import {createNavigationTheme} from './createNavigationTheme';
import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';
import {useInitialRouteName} from './useInitialRouteName';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** `getComponent` defers a screen's modules until the screen is first opened. */
export function RootNavigator() {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const initialRouteName = useInitialRouteName();
  if (initialRouteName === undefined) {
    return null;
  }

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="IncidentDetail"
          getComponent={() =>
            require('@screens/IncidentDetail/IncidentDetailScreen')
              .IncidentDetailScreen
          }
        />
        <Stack.Screen
          name="Export"
          getComponent={() =>
            require('@screens/Export/ExportScreen').ExportScreen
          }
        />
        <Stack.Screen
          name="Permission"
          getComponent={() =>
            require('@screens/Permission/PermissionScreen').PermissionScreen
          }
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
