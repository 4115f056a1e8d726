/** Every screen and its parameters. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Variant } from './movement';
import type { PlanRef, RoutineRef } from './plan';

export type TabRoutes = {
  Today: undefined;
  Browse: undefined;
  History: undefined;
  Posture: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ChangeFocus: undefined;
  RoutineDetail: RoutineRef;
  MovementDetail: { movementId: string } & Variant;
  /** Plays the checkpoint's session. `instead` is a routine she started over an unfinished one. */
  Player: { instead: PlanRef } | undefined;
  Finish: { sessionId: string };
  SessionDetail: { sessionId: string };
  /** Edits one of her routines, or starts a new one: empty, or as a copy of a built-in one. */
  Builder: { routineId?: string; copyOf?: RoutineRef } | undefined;
  /** `wanted` opens once she has premium. Without it she returns to where she was. */
  Paywall: { wanted: RoutineRef | 'newRoutine' } | undefined;
  NewCheckin: undefined;
  CheckinDetail: { checkinId: string };
  CompareCheckins: { checkinIds: [string, string] };
  Reminders: undefined;
  Care: undefined;
  LeftOut: undefined;
  SignIn: undefined;
  About: { topic: 'wellness' | 'privacy' | 'terms' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
