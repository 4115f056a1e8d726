/** What React Native itself tells of the phone, and its ways out to the system. */
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Dimensions,
  Linking,
  PixelRatio,
  Platform,
} from 'react-native';

import { crashReports } from './crashReports';
import { createSignal } from '../services/signal';
import type { BackButton, ScreenReader, Signal, SystemLinks } from '../types/device';

export const appActive = createSignal(AppState.currentState === 'active');
AppState.addEventListener('change', (state) => appActive.set(state === 'active'));

export const textScale = createSignal(PixelRatio.getFontScale());
const readTextScale = (): void => textScale.set(PixelRatio.getFontScale());
Dimensions.addEventListener('change', readTextScale);
appActive.subscribe(readTextScale);

function accessibilitySetting(
  event: 'reduceMotionChanged' | 'screenReaderChanged',
  atLaunch: Promise<boolean>
): Signal<boolean> {
  const setting = createSignal(false);
  AccessibilityInfo.addEventListener(event, setting.set);
  atLaunch.then(setting.set, crashReports.report);
  return setting;
}

export const reducedMotion = accessibilitySetting(
  'reduceMotionChanged',
  AccessibilityInfo.isReduceMotionEnabled()
);

export const screenReader: ScreenReader = {
  on: accessibilitySetting(
    'screenReaderChanged',
    AccessibilityInfo.isScreenReaderEnabled()
  ),
  // Queued, or VoiceOver would cut one cue short with the next.
  announce: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};

export const backButton: BackButton = {
  subscribe(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  },
};

export const links: SystemLinks = {
  openAppSettings() {
    Linking.openSettings().catch(crashReports.report);
  },
  openSubscriptions() {
    Linking.openURL(
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions'
    ).catch(crashReports.report);
  },
};
