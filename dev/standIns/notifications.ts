/** Reminders while the page is open: a banner as a phone shows it, and the browser's own. */
import { note } from './activity';
import { switches } from './switches';
import type { Clock, Notifications, PlannedNotification } from '../../src/types/device';

export const PENDING_KEY = 'lissom-notifications';

const readPending = (): PlannedNotification[] =>
  JSON.parse(localStorage.getItem(PENDING_KEY) ?? '[]');
const writePending = (planned: PlannedNotification[]): void =>
  localStorage.setItem(PENDING_KEY, JSON.stringify(planned));

export function createNotifications(clock: Clock): Notifications {
  const listeners = new Set<() => void>();
  let removeDelivered: (() => void) | undefined;

  function show({ title, body }: PlannedNotification): void {
    removeDelivered?.();
    const banner = document.createElement('button');
    const tap = (): void => {
      removeDelivered?.();
      listeners.forEach((listener) => listener());
    };
    document.body.append(
      Object.assign(banner, {
        className: 'banner',
        ariaLabel: `Notification: ${title}`,
        textContent: `${title}\n${body}`,
        onclick: tap,
      })
    );
    const inBrowser =
      Notification.permission === 'granted'
        ? Object.assign(new Notification(title, { body }), { onclick: tap })
        : null;
    removeDelivered = () => {
      banner.remove();
      inBrowser?.close();
    };
  }

  setInterval(() => {
    const pending = readPending();
    const due = pending.filter(({ at }) => at <= clock.now());
    if (due.length > 0) {
      writePending(pending.filter((planned) => !due.includes(planned)));
      if (switches().notifications === 'granted') {
        show(due[due.length - 1]);
      }
    }
  }, 1000);

  return {
    async replaceAll(planned) {
      if (!switches().schedulingWorks) {
        throw new Error('Scheduling is switched off');
      }
      writePending(planned);
    },
    clearDelivered: () => removeDelivered?.(),
    arePunctual: async () => switches().exactAlarms,
    openAlarmSettings: () => note('link', 'alarm settings'),
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
