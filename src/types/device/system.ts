/** The phone's state, time, storage and permissions. */
import type { LocalDay } from '../records';

export type Unsubscribe = () => void;

/** A value that changes outside React. Shaped for `useSyncExternalStore`. */
export interface Signal<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface LocalTime {
  day: LocalDay;
  /** `HH:mm` */
  time: string;
}

/** The only source of time. Instants are milliseconds since the epoch. */
export interface Clock {
  now(): number;
  /** Milliseconds that only go forward, whatever happens to the date. */
  monotonic(): number;
  /** Her wall clock at an instant (by default now), in the zone she is in now. */
  localTime(at?: number): LocalTime;
  /** Minutes that her wall clock is ahead of UTC at an instant. */
  utcOffsetAt(at: number): number;
  instantOf(local: LocalTime): number;
}

/** How her phone writes dates and times. The words stay English. */
export interface Region {
  /** "January 7", and not "7 January". */
  monthFirst: boolean;
  uses24HourClock: boolean;
  /** The day on which her week starts: 1 for Monday to 7 for Sunday. */
  firstWeekday: number;
}

/** Each call is atomic. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** The system copies the first to its backups and to her next phone, and never the second. */
export type StoreName = 'backedUp' | 'phoneOnly';
export type Stores = Record<StoreName, KeyValueStorage>;

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type PermissionKind = 'camera' | 'notifications';
export type PermissionAnswer = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface Permissions {
  check(kind: PermissionKind): Promise<PermissionAnswer>;
  request(kind: PermissionKind): Promise<PermissionAnswer>;
}

export interface CrashReports {
  screenShown(routeName: string): void;
  report(error: unknown): void;
}

export interface BackButton {
  /** The handler returns true when it has dealt with the press. */
  subscribe(handler: () => boolean): Unsubscribe;
}

export interface SystemLinks {
  openAppSettings(): void;
  openSubscriptions(): void;
}
