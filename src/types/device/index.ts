/** All that the app needs of the phone. An entry point hands it in. */
import type { ComponentType } from 'react';

import type { BillingService } from '../billing';
import type { Chimes, Haptics, ScreenReader, Speech } from './cues';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type {
  BackButton,
  Clock,
  CrashReports,
  Permissions,
  Region,
  Signal,
  Stores,
  SystemLinks,
  TokenStore,
} from './system';
import type { ConfirmDialogProps, TimePickerProps } from './views';

export type * from './cues';
export type * from './notifications';
export type * from './photos';
export type * from './system';
export type * from './views';

export interface Device {
  clock: Clock;
  region: Signal<Region>;
  /** False in the background, and also during a call or in the app switcher. */
  appActive: Signal<boolean>;
  online: Signal<boolean>;
  reducedMotion: Signal<boolean>;
  /** Her text size setting: 1 is the standard size. */
  textScale: Signal<number>;
  backButton: BackButton;
  screenReader: ScreenReader;
  links: SystemLinks;
  storage: Stores;
  tokenStore: TokenStore;
  speech: Speech;
  chimes: Chimes;
  haptics: Haptics;
  keepAwake(on: boolean): void;
  notifications: Notifications;
  permissions: Permissions;
  photos: Photos;
  billing: BillingService;
  crashReports: CrashReports;
  /** Null in a build that has no server: accounts are then not offered. */
  apiUrl: string | null;
  TimePicker: ComponentType<TimePickerProps>;
  ConfirmDialog: ComponentType<ConfirmDialogProps>;
}
