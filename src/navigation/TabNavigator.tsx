import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const {t} = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen
        name="Monitor"
        getComponent={() =>
          require('@screens/Monitor/MonitorScreen').MonitorScreen
        }
        options={{title: t('common.screens.monitor')}}
      />
      <Tab.Screen
        name="Timeline"
        getComponent={() =>
          require('@screens/Timeline/TimelineScreen').TimelineScreen
        }
        options={{title: t('common.screens.timeline')}}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() =>
          require('@screens/Settings/SettingsScreen').SettingsScreen
        }
        options={{title: t('common.screens.settings')}}
      />
    </Tab.Navigator>
  );
}
