/** The tabs, and the screens that open over them. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StackRoutes } from '../types/routes';
import { screens } from './screens';
import { Tabs } from './Tabs';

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
      <Stack.Screen name="ChangeFocus" component={screens.ChangeFocus} />
      <Stack.Screen name="RoutineDetail" component={screens.RoutineDetail} />
      <Stack.Screen name="MovementDetail" component={screens.MovementDetail} />
      <Stack.Screen
        name="Player"
        component={screens.Player}
        options={{ orientation: 'default' }}
      />
      <Stack.Screen name="Finish" component={screens.Finish} />
      <Stack.Screen name="SessionDetail" component={screens.SessionDetail} />
      <Stack.Screen name="Builder" component={screens.Builder} />
      <Stack.Screen
        name="Paywall"
        component={screens.Paywall}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="NewCheckin" component={screens.NewCheckin} />
      <Stack.Screen name="CheckinDetail" component={screens.CheckinDetail} />
      <Stack.Screen name="CompareCheckins" component={screens.CompareCheckins} />
      <Stack.Screen name="Reminders" component={screens.Reminders} />
      <Stack.Screen name="LeftOut" component={screens.LeftOut} />
      <Stack.Screen name="SignIn" component={screens.SignIn} />
      <Stack.Screen name="About" component={screens.About} />
    </Stack.Navigator>
  );
}
