/** Every screen, loaded when first needed so that launch pays only for the first. */
import { lazyScreen } from './lazyScreen';

export const screens = {
  Onboarding: lazyScreen(
    async () => (await import('../screens/OnboardingScreen')).OnboardingScreen
  ),
  Today: lazyScreen(async () => (await import('../screens/TodayScreen')).TodayScreen),
  Browse: lazyScreen(async () => (await import('../screens/BrowseScreen')).BrowseScreen),
  History: lazyScreen(
    async () => (await import('../screens/HistoryScreen')).HistoryScreen
  ),
  Posture: lazyScreen(
    async () => (await import('../screens/PostureScreen')).PostureScreen
  ),
  Settings: lazyScreen(
    async () => (await import('../screens/SettingsScreen')).SettingsScreen
  ),
  RoutineDetail: lazyScreen(
    async () => (await import('../screens/RoutineDetailScreen')).RoutineDetailScreen
  ),
  MovementDetail: lazyScreen(
    async () => (await import('../screens/MovementDetailScreen')).MovementDetailScreen
  ),
  Player: lazyScreen(async () => (await import('../screens/PlayerScreen')).PlayerScreen),
  Finish: lazyScreen(async () => (await import('../screens/FinishScreen')).FinishScreen),
  SessionDetail: lazyScreen(
    async () => (await import('../screens/SessionDetailScreen')).SessionDetailScreen
  ),
  Builder: lazyScreen(
    async () => (await import('../screens/BuilderScreen')).BuilderScreen
  ),
  Paywall: lazyScreen(
    async () => (await import('../screens/PaywallScreen')).PaywallScreen
  ),
  NewCheckin: lazyScreen(
    async () => (await import('../screens/NewCheckinScreen')).NewCheckinScreen
  ),
  CheckinDetail: lazyScreen(
    async () => (await import('../screens/CheckinDetailScreen')).CheckinDetailScreen
  ),
  CompareCheckins: lazyScreen(
    async () => (await import('../screens/CompareCheckinsScreen')).CompareCheckinsScreen
  ),
  Reminders: lazyScreen(
    async () => (await import('../screens/RemindersScreen')).RemindersScreen
  ),
  LeftOut: lazyScreen(
    async () => (await import('../screens/LeftOutScreen')).LeftOutScreen
  ),
  SignIn: lazyScreen(async () => (await import('../screens/SignInScreen')).SignInScreen),
  About: lazyScreen(async () => (await import('../screens/AboutScreen')).AboutScreen),
};
