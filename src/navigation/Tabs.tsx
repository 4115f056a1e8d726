/** The five tabs. A tap on a reminder opens the first, from wherever she is. */
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import { useDevice } from '../hooks/useDevice';
import { usePreload } from '../hooks/usePreload';
import { TodayScreen } from '../screens/TodayScreen';
import type { ScreenProps, TabRoutes } from '../types/routes';
import { screens } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const LIKELY_NEXT = [screens.Player, screens.RoutineDetail, screens.Browse];

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const { notifications } = useDevice();
  usePreload(LIKELY_NEXT);
  useEffect(
    () =>
      notifications.onTap(() =>
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })
      ),
    [notifications, navigation]
  );

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Browse" component={screens.Browse} />
      <Tab.Screen name="History" component={screens.History} />
      <Tab.Screen name="Posture" component={screens.Posture} />
      <Tab.Screen name="Settings" component={screens.Settings} />
    </Tab.Navigator>
  );
}
