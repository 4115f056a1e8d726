/** The host object of Nitro, with as much of VisionCamera as its preview needs. */
import { ignoring, neverEmitted, promised, resolving } from './replies';
import { dependencies } from '../../../package.json';

interface Connection {
  outputs: { mirrorMode: string }[];
}

export const camera = { isRunning: false, mirrorModes: [] as string[] };

const controller = { ...ignoring('dispose'), configure: resolving() };

const session = {
  configure: promised((connections: Connection[]) => {
    camera.mirrorModes = connections.flatMap(({ outputs }) =>
      outputs.map(({ mirrorMode }) => mirrorMode)
    );
    return connections.map(() => controller);
  }),
  start: promised(() => (camera.isRunning = true)),
  stop: promised(() => (camera.isRunning = false)),
  addOnErrorListener: neverEmitted,
};

const CameraFactory = {
  createDeviceFactory: resolving({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: neverEmitted,
  }),
  createOrientationManager: () =>
    ignoring('startOrientationUpdates', 'stopOrientationUpdates'),
  createCameraSession: resolving(session),
  createPreviewOutput: () => ({}),
  createPhotoOutput: () => ({}),
};

export const NitroModulesProxy: object = {
  version: dependencies['react-native-nitro-modules'],
  ...ignoring('box'),
  createHybridObject: (name: string) => (name === 'CameraFactory' ? CameraFactory : {}),
};
