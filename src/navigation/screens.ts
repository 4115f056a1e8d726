/** The screens that load when first needed, so that launch pays only for Today. */
import { lazyComponent } from '../components/app/lazyComponent';

export const screens = {
  ChangeFocus: lazyComponent(
    async () => (await import('../screens/ChangeFocusScreen')).ChangeFocusScreen
  ),
  Browse: lazyComponent(
    async () => (await import('../screens/BrowseScreen')).BrowseScreen
  ),
  History: lazyComponent(
    async () => (await import('../screens/HistoryScreen')).HistoryScreen
  ),
  Posture: lazyComponent(
    async () => (await import('../screens/PostureScreen')).PostureScreen
  ),
  Settings: lazyComponent(
    async () => (await import('../screens/SettingsScreen')).SettingsScreen
  ),
  RoutineDetail: lazyComponent(
    async () => (await import('../screens/RoutineDetailScreen')).RoutineDetailScreen
  ),
  MovementDetail: lazyComponent(
    async () => (await import('../screens/MovementDetailScreen')).MovementDetailScreen
  ),
  Player: lazyComponent(
    async () => (await import('../screens/PlayerScreen')).PlayerScreen
  ),
  Finish: lazyComponent(
    async () => (await import('../screens/FinishScreen')).FinishScreen
  ),
  SessionDetail: lazyComponent(
    async () => (await import('../screens/SessionDetailScreen')).SessionDetailScreen
  ),
  Builder: lazyComponent(
    async () => (await import('../screens/BuilderScreen')).BuilderScreen
  ),
  Paywall: lazyComponent(
    async () => (await import('../screens/PaywallScreen')).PaywallScreen
  ),
  NewCheckin: lazyComponent(
    async () => (await import('../screens/NewCheckinScreen')).NewCheckinScreen
  ),
  CheckinDetail: lazyComponent(
    async () => (await import('../screens/CheckinDetailScreen')).CheckinDetailScreen
  ),
  CompareCheckins: lazyComponent(
    async () => (await import('../screens/CompareCheckinsScreen')).CompareCheckinsScreen
  ),
  Reminders: lazyComponent(
    async () => (await import('../screens/RemindersScreen')).RemindersScreen
  ),
  LeftOut: lazyComponent(
    async () => (await import('../screens/LeftOutScreen')).LeftOutScreen
  ),
  SignIn: lazyComponent(
    async () => (await import('../screens/SignInScreen')).SignInScreen
  ),
  About: lazyComponent(async () => (await import('../screens/AboutScreen')).AboutScreen),
};
