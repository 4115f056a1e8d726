/** The host object of Nitro, with as much of VisionCamera as a photo needs. */
import { ignoring, neverEmitted, promised, resolving } from './replies';
import { dependencies } from '../../../package.json';
import { uptime } from '../runtime/clock';
import { disk } from '../runtime/host';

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

const photo = {
  ...ignoring('dispose'),
  saveToTemporaryFileAsync: promised(() => {
    const path = `/cache/VisionCamera_${Math.floor(uptime())}.jpg`;
    disk.files.push(path);
    return path;
  }),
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
  createPhotoOutput: () => ({ capturePhoto: resolving(photo) }),
};

export const NitroModulesProxy: object = {
  version: dependencies['react-native-nitro-modules'],
  ...ignoring('box'),
  createHybridObject: (name: string) => (name === 'CameraFactory' ? CameraFactory : {}),
};
