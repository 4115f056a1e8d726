/** What the libraries of native views ask for when they load. */
import { constants } from './replies';
import { INSETS, SCREEN } from '../runtime/layout';

export const viewModules = {
  RNCSafeAreaContext: constants({
    initialWindowMetrics: { insets: INSETS, frame: { x: 0, y: 0, ...SCREEN } },
  }),
  RNSModule: {},
};

/** The host object that expo-modules-core installs. */
export const expo: object = {
  EventEmitter: class {},
  NativeModule: class {},
  SharedObject: class {},
  SharedRef: class {},
  modules: { ExpoImage: { ViewPrototypes: {} }, ExpoAsset: {}, ExponentConstants: {} },
  getViewConfig: () => ({ validAttributes: { source: true }, directEventTypes: {} }),
};
