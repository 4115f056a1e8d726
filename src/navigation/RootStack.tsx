/** The tabs, and the screens that open over them. Each screen's code runs when first shown. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Tabs } from './Tabs';
import type { StackRoutes } from '../types/routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        orientation: 'portrait_up',
        // From iOS 26 any rightward swipe would go back, a slipped drag included.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="ChangeFocus"
        getComponent={() => require('../screens/ChangeFocusScreen').ChangeFocusScreen}
      />
      <Stack.Screen
        name="RoutineDetail"
        getComponent={() => require('../screens/RoutineDetailScreen').RoutineDetailScreen}
      />
      <Stack.Screen
        name="MovementDetail"
        getComponent={() =>
          require('../screens/MovementDetailScreen').MovementDetailScreen
        }
      />
      <Stack.Screen
        name="Player"
        getComponent={() => require('../screens/PlayerScreen').PlayerScreen}
        options={{ orientation: 'default' }}
      />
      <Stack.Screen
        name="Finish"
        getComponent={() => require('../screens/FinishScreen').FinishScreen}
      />
      <Stack.Screen
        name="SessionDetail"
        getComponent={() => require('../screens/SessionDetailScreen').SessionDetailScreen}
      />
      <Stack.Screen
        name="Builder"
        getComponent={() => require('../screens/BuilderScreen').BuilderScreen}
      />
      <Stack.Screen
        name="Paywall"
        getComponent={() => require('../screens/PaywallScreen').PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen
        name="NewCheckin"
        getComponent={() => require('../screens/NewCheckinScreen').NewCheckinScreen}
      />
      <Stack.Screen
        name="CheckinDetail"
        getComponent={() => require('../screens/CheckinDetailScreen').CheckinDetailScreen}
      />
      <Stack.Screen
        name="CompareCheckins"
        getComponent={() =>
          require('../screens/CompareCheckinsScreen').CompareCheckinsScreen
        }
      />
      <Stack.Screen
        name="Reminders"
        getComponent={() => require('../screens/RemindersScreen').RemindersScreen}
      />
      <Stack.Screen
        name="Care"
        getComponent={() => require('../screens/CareScreen').CareScreen}
      />
      <Stack.Screen
        name="LeftOut"
        getComponent={() => require('../screens/LeftOutScreen').LeftOutScreen}
      />
      <Stack.Screen
        name="SignIn"
        getComponent={() => require('../screens/SignInScreen').SignInScreen}
      />
      <Stack.Screen
        name="About"
        getComponent={() => require('../screens/AboutScreen').AboutScreen}
      />
    </Stack.Navigator>
  );
}
