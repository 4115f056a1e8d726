/**
 * What the preview page and the stand-in API share. The switches travel as cookies, so
 * each browser profile has its own and none disturbs another.
 */

export interface Switches {
  delayMs: number;
  failing: boolean;
  unauthorised: boolean;
}

export interface Letter {
  to: string;
  code: string;
}

export const OUTBOX_PATH = '/dev/outbox';

export const cookieName = (name: string): string => `lissom-api-${name}`;

/** Our values are plain words and numbers, which need no decoding. */
export const readCookie = (cookies: string, name: string): string | undefined =>
  cookies.match(`(?:^|; )${cookieName(name)}=([^;]*)`)?.[1];

export const readSwitches = (cookies: string): Switches => ({
  delayMs: Number(readCookie(cookies, 'delayMs')) || 0,
  failing: readCookie(cookies, 'failing') === 'true',
  unauthorised: readCookie(cookies, 'unauthorised') === 'true',
});
