/** The five tabs. A tap on a reminder opens the first, from wherever she is. */
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import { TabBar } from './TabBar';
import { useDevice } from '../hooks/device/useDevice';
import { useOnActive } from '../hooks/device/useOnActive';
import { useAppDispatch } from '../hooks/store/useStore';
import { TodayScreen } from '../screens/TodayScreen';
import { takeWaitingFinish } from '../store/thunks/finish';
import type { ScreenProps, TabRoutes } from '../types/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const { notifications } = useDevice();
  useEffect(
    () =>
      notifications.onTap(() =>
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })
      ),
    [notifications, navigation]
  );

  const dispatch = useAppDispatch();
  useOnActive(() => {
    const sessionId = dispatch(takeWaitingFinish());
    if (sessionId) {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      navigation.navigate('Finish', { sessionId });
    }
  });

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen
        name="Browse"
        getComponent={() => require('../screens/BrowseScreen').BrowseScreen}
      />
      <Tab.Screen
        name="History"
        getComponent={() => require('../screens/HistoryScreen').HistoryScreen}
      />
      <Tab.Screen
        name="Posture"
        getComponent={() => require('../screens/PostureScreen').PostureScreen}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('../screens/SettingsScreen').SettingsScreen}
      />
    </Tab.Navigator>
  );
}
