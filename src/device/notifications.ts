/** Reminders, with notifee. */
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  type Event,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import { MINUTE } from '../services/time/units';
import { palettes } from '../theme';
import { clock } from './clock';
import { crashReports } from './crashReports';
import type { Notifications, PlannedNotification } from '../types/device';

const CHANNEL_ID = 'reminders';
/** notifee throws on a time that has passed by the moment it looks. */
const LEAST_NOTICE_MS = 100;
/** Android removes an unread reminder after this long, before the next one comes. */
const SHOWN_FOR_MS = 20 * 60 * MINUTE;

const tapListeners = new Set<() => void>();
let tapHeld = false;
let lastChange: Promise<unknown> = Promise.resolve();

function tapped(): void {
  tapHeld = tapListeners.size === 0;
  tapListeners.forEach((listener) => listener());
}

/** For an entry point: Android delivers events before, and without, any screen. */
export function listenForNotificationTaps(): void {
  const onEvent = async ({ type }: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      tapped();
    }
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  // iOS sends the tap that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then((initial) => initial && tapped(), crashReports.report);
  }
}

async function arePunctual(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

function schedule(
  { at, ...content }: PlannedNotification,
  exact: boolean
): Promise<string> {
  return notifee.createTriggerNotification(
    {
      ...content,
      ios: { sound: 'default' },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: palettes.light.primary,
        timeoutAfter: SHOWN_FOR_MS,
        // Without one, a tap does nothing.
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // An exact alarm that she has not allowed is dropped without a word.
      alarmManager: {
        type: exact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    }
  );
}

async function replace(planned: PlannedNotification[]): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  // One that is still wanted is overwritten by its id, so a kill midway leaves it pending.
  const unwanted = pendingIds.filter((id) => !planned.some((each) => each.id === id));
  if (unwanted.length > 0) {
    await notifee.cancelTriggerNotifications(unwanted);
  }
  if (planned.length === 0) {
    return;
  }
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('system.reminderChannel'),
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  const exact = await arePunctual();
  for (const each of planned) {
    if (each.at > clock.now() + LEAST_NOTICE_MS) {
      await schedule(each, exact);
    } else {
      await notifee.cancelTriggerNotifications([each.id]);
    }
  }
}

export const notifications: Notifications = {
  replaceAll(planned) {
    // One change at a time, or two quick edits would leave a mixture of both.
    const change = lastChange.then(() => replace(planned));
    lastChange = Promise.allSettled([change]);
    return change;
  },
  clearDelivered() {
    notifee.cancelDisplayedNotifications().catch(crashReports.report);
  },
  arePunctual,
  openAlarmSettings() {
    notifee.openAlarmPermissionSettings().catch(crashReports.report);
  },
  onTap(listener) {
    tapListeners.add(listener);
    if (tapHeld) {
      tapped();
    }
    return () => {
      tapListeners.delete(listener);
    };
  },
};
