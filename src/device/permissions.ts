/** The camera and notification permissions, with react-native-permissions. */
import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionAnswer, Permissions } from '../types/device';

/** On Android a check says "denied" even when blocked: only a request tells them apart. */
const ANSWERS: Record<PermissionStatus, PermissionAnswer> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

const camera = (): Permission =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const permissions: Permissions = {
  async check(kind) {
    const status =
      kind === 'camera' ? await check(camera()) : (await checkNotifications()).status;
    return ANSWERS[status];
  },
  async request(kind) {
    const status =
      kind === 'camera'
        ? await request(camera())
        : (await requestNotifications(['alert', 'sound'])).status;
    return ANSWERS[status];
  },
};
