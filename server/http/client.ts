/** Tells clients apart, for rate limits. */
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber is given a whole /64, so all of it counts as one client. */
export function networkOf({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : String(address);
}
