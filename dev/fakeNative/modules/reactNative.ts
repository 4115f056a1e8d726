/** React Native's own modules, as their specs in react-native/src/private declare them. */
import { constants, EMITTER, ignoring, resolving } from './replies';
import { cancel, later } from '../runtime/clock';
import { NativeDOMCxx } from '../runtime/fabric';
import { faults } from '../runtime/faults';
import { isIos } from '../runtime/host';
import { INSETS, SCREEN } from '../runtime/layout';

interface Exception {
  message: string;
  stack: { file: string; lineNumber: number; column: number }[];
}

const answerNo = (reply: (value: boolean) => void): number => later(() => reply(false));

/** An animation that the native side drives ends at once. */
const animated = {
  ...EMITTER,
  ...ignoring(
    'startOperationBatch',
    'finishOperationBatch',
    'createAnimatedNode',
    'dropAnimatedNode',
    'connectAnimatedNodes',
    'disconnectAnimatedNodes',
    'connectAnimatedNodeToView',
    'disconnectAnimatedNodeFromView',
    'addAnimatedEventToView',
    'removeAnimatedEventFromView',
    'startListeningToAnimatedNodeValue',
    'stopListeningToAnimatedNodeValue',
    'setAnimatedNodeValue',
    'restoreDefaultValues',
    'stopAnimation',
    'getValue'
  ),
  startAnimatingNode: (
    _id: number,
    _node: number,
    _config: object,
    ended: (result: object) => void
  ) => later(() => ended({ finished: true })),
};

const onBoth = {
  NativeDOMCxx,
  // With no answer, each flag takes its default.
  NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => null }),
  NativeMicrotasksCxx: {
    queueMicrotask: (task: () => void) =>
      Promise.resolve()
        .then(task)
        .catch((error) => ErrorUtils.getGlobalHandler()(error, true)),
  },
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (task: (deadline: object) => void) =>
      later(() => task({ didTimeout: false, timeRemaining: () => 50 })),
    cancelIdleCallback: cancel,
  },
  ExceptionsManager: {
    reportException: ({ message, stack }: Exception) =>
      faults.push(
        [
          `Uncaught: ${message}`,
          ...stack.map((at) => `    at ${at.file}:${at.lineNumber}:${at.column}`),
        ].join('\n')
      ),
  },
  DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
  AppState: {
    ...EMITTER,
    ...constants({ initialAppState: 'active' }),
    ...ignoring('getCurrentAppState'),
  },
  Appearance: {
    ...EMITTER,
    ...ignoring('setColorScheme'),
    getColorScheme: () => 'light',
  },
  I18nManager: constants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
  StatusBarManager: {
    ...EMITTER,
    ...constants({ HEIGHT: INSETS.top, DEFAULT_BACKGROUND_COLOR: 0 }),
    ...ignoring(
      'setStyle',
      'setHidden',
      'setColor',
      'setTranslucent',
      'setNetworkActivityIndicatorVisible'
    ),
  },
};

const reactNativeVersion = { major: 0, minor: 86, patch: 3 };

const onIos = {
  PlatformConstants: constants({
    reactNativeVersion,
    osVersion: '26.4',
    interfaceIdiom: 'phone',
  }),
  SourceCode: constants({ scriptURL: 'file:///Lissom.app/main.jsbundle' }),
  AccessibilityManager: {
    getCurrentReduceMotionState: answerNo,
    getCurrentVoiceOverState: answerNo,
    ...ignoring('announceForAccessibilityWithOptions'),
  },
  NativeAnimatedTurboModule: animated,
  ImageLoader: { getSize: resolving([1440, 1920]) },
  KeyboardObserver: EMITTER,
  LinkingManager: { ...EMITTER, getInitialURL: resolving(null) },
};

const onAndroid = {
  PlatformConstants: constants({ reactNativeVersion, Version: 35, uiMode: 'normal' }),
  SourceCode: constants({ scriptURL: 'assets://index.android.bundle' }),
  AccessibilityInfo: {
    isReduceMotionEnabled: answerNo,
    isTouchExplorationEnabled: answerNo,
    ...ignoring('announceForAccessibility'),
  },
  DeviceEventManager: ignoring('invokeDefaultBackPressHandler'),
  ImageLoader: { getSize: resolving({ width: 1440, height: 1920 }) },
  IntentAndroid: { getInitialURL: resolving(null) },
  NativeAnimatedModule: animated,
  SoundManager: ignoring('playTouchSound'),
};

export const reactNativeModules = { ...onBoth, ...(isIos ? onIos : onAndroid) };
