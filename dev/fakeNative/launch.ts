/** What passes between `npm run check:native` and one launch of the app, as JSON. */
import type { Journey } from './journeys';

export interface Request {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export interface Exchange {
  request: Request;
  reply: Reply;
}

/** What the phone keeps while the app is closed. */
export interface Disk {
  databases: Record<string, Record<string, string>>;
  /** The paths of files and folders. */
  files: string[];
  keychain: Record<string, string>;
  /** The time of each pending notification, by its id. */
  notifications: Record<string, number>;
  subscriptions: string[];
}

export interface Launch {
  platform: 'ios' | 'android';
  engine: 'Node' | 'Hermes';
  journey: Journey;
  /** Milliseconds since the epoch. */
  startsAt: number;
  disk: Disk;
  /** The Hermes VM has no network, so it gets the replies that the same launch got in Node. */
  exchanges: Exchange[];
}

/** As ASCII, since Hermes has no TextDecoder. */
export const encodeLaunch = (launch: Launch): Uint8Array =>
  new TextEncoder().encode(encodeURI(JSON.stringify(launch)));

export interface Outcome {
  faults: string[];
  disk: Disk;
  /** Milliseconds, by what was timed. */
  times: Record<string, number>;
}

/** The bundles are built with these. The fake answers both addresses, so neither is looked up. */
export const BUILD_SETTINGS = {
  LISSOM_API_URL: 'https://api.lissom.example',
  LISSOM_SENTRY_DSN: 'https://key@sentry.example/1',
};
