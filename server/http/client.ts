/** Tells clients apart, for rate limits. */
import type { Request } from 'express';
import { IPv6, isValid, process as parseAddress } from 'ipaddr.js';

/** An IPv6 subscriber is given a whole /64, so all of it counts as one client. */
export function networkOf({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!isValid(ip)) {
    return 'unknown';
  }
  const address = parseAddress(ip);
  return address instanceof IPv6 ? address.parts.slice(0, 4).join(':') : String(address);
}
