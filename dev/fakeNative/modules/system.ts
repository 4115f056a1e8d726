/** A British phone that is online, whose owner has allowed the camera, and allows notifications when asked. */
import { EMITTER, ignoring, promised, resolving } from './replies';
import { disk } from '../runtime/host';

let mayNotify = Object.keys(disk.notifications).length > 0 ? 'granted' : 'denied';

const allowNotifications = (): string => (mayNotify = 'granted');

const cancel = promised((ids: string[]) =>
  ids.forEach((id) => delete disk.notifications[id])
);

export const systemModules: object = {
  LissomSystem: {
    ...ignoring('lowerMusic'),
    utcOffsetAt: () => 0,
    dayAndMonthPattern: () => 'd MMMM',
    firstWeekday: () => 1,
  },
  RNLocalize: { uses24HourClock: () => true, getCountry: () => 'GB' },
  RNCNetInfo: {
    ...EMITTER,
    ...ignoring('configure'),
    getCurrentState: resolving({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: true,
    }),
  },
  // iOS has calls of its own for notifications. Android treats them as any other permission.
  RNPermissions: {
    check: promised((name: string) => (/camera/i.test(name) ? 'granted' : mayNotify)),
    request: promised(allowNotifications),
    checkNotifications: promised(() => ({ status: mayNotify })),
    requestNotifications: promised(() => ({ status: allowNotifications() })),
  },
  NotifeeApiModule: {
    ...EMITTER,
    ANDROID_API_LEVEL: 35,
    createChannel: resolving(),
    createTriggerNotification: promised(
      ({ id }: { id: string }, { timestamp }: { timestamp: number }) => {
        disk.notifications[id] = timestamp;
      }
    ),
    getTriggerNotificationIds: promised(() => Object.keys(disk.notifications)),
    cancelTriggerNotificationsWithIds: cancel,
    cancelAllNotificationsWithIds: cancel,
    cancelDisplayedNotifications: resolving(),
    getInitialNotification: resolving(null),
    getNotificationSettings: resolving({ authorizationStatus: 1, android: { alarm: 1 } }),
  },
};
