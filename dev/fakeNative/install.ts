/** Sets the globals that React Native's C++ and the libraries' native code set before a bundle runs. */
import { LissomBilling } from './modules/billing';
import { NitroModulesProxy } from './modules/camera';
import { cueModules } from './modules/cues';
import { gestureGlobals, RNGestureHandlerModule } from './modules/gestures';
import { networkModules } from './modules/network';
import { RNGetRandomValues } from './modules/random';
import { reactNativeModules } from './modules/reactNative';
import { storageModules } from './modules/storage';
import { systemModules } from './modules/system';
import { expo, viewModules } from './modules/views';
import { registerCallableModule } from './runtime/callableModules';
import { now, timerGlobals } from './runtime/clock';
import { nativeFabricUIManager } from './runtime/fabric';
import { nativeLoggingHook } from './runtime/faults';
import { intl } from './runtime/intl';

export function installNativeSide(): void {
  Date.now = now;
  Object.assign(globalThis, timerGlobals, gestureGlobals, {
    RN$Bridgeless: true,
    RN$registerCallableModule: registerCallableModule,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    Intl: intl,
    nativeLoggingHook,
    nativeFabricUIManager,
    nativeModuleProxy: {
      ...reactNativeModules,
      ...networkModules,
      ...storageModules,
      ...systemModules,
      ...cueModules,
      ...viewModules,
      LissomBilling,
      RNGestureHandlerModule,
      RNGetRandomValues,
    },
    expo,
    NitroModulesProxy,
  });
}
