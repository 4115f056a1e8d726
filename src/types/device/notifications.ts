/** Local notifications, for reminders. */
import type { Unsubscribe } from './system';

export interface PlannedNotification {
  id: string;
  /** Milliseconds since the epoch. It fires once. */
  at: number;
  title: string;
  body: string;
}

export interface Notifications {
  /** Leaves exactly these pending. An empty list cancels them all. */
  replaceAll(planned: PlannedNotification[]): Promise<void>;
  /** Takes those already delivered out of the phone's list of notifications. */
  clearDelivered(): void;
  /** False when the system may deliver them late until she allows exact alarms. */
  arePunctual(): Promise<boolean>;
  openAlarmSettings(): void;
  /** A tap that came before anyone listened, as on a cold start, goes to the first listener. */
  onTap(listener: () => void): Unsubscribe;
}
