/** Gesture Handler, Reanimated and Worklets. There is no UI thread here, so no worklet runs. */
import { ignoring } from './replies';

/** On a phone these copy a value for the UI thread. */
const serializers = Object.fromEntries(
  [
    'Array',
    'Boolean',
    'HostObject',
    'Initializer',
    'Map',
    'NonWorkletFunction',
    'Null',
    'Number',
    'Object',
    'RegExp',
    'Set',
    'String',
    'Undefined',
    'Worklet',
  ].map((kind) => [`createSerializable${kind}`, () => ({})])
);

export const gestureGlobals: object = {
  __workletsModuleProxy: {
    ...serializers,
    ...ignoring('runOnUISync', 'scheduleOnUI', 'registerCustomSerializable'),
    createShareable: () => ({}),
    createSynchronizable: () => ({}),
    synchronizableGetBlocking: () => false,
    getStaticFeatureFlag: () => false,
  },
  __reanimatedModuleProxy: {
    ...ignoring(
      'registerEventHandler',
      'unregisterEventHandler',
      'markNodeAsRemovable',
      'unmarkNodeAsRemovable',
      'setDynamicFeatureFlag',
      'setViewStyle'
    ),
    getSettledUpdates: () => [],
    getStaticFeatureFlag: (name: string) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
  },
};

export const RNGestureHandlerModule: object = {
  ...ignoring(
    'createGestureHandler',
    'attachGestureHandler',
    'updateGestureHandler',
    'dropGestureHandler',
    'flushOperations'
  ),
  install: () => true,
};
