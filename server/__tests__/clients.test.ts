import supertest from 'supertest';

import {
  countOf,
  listen,
  newAddress,
  serveApi,
  times,
} from '../../dev/testing/server/api';
import { createApp } from '../http/app';
import { networkOf } from '../http/client';

const api = serveApi('PostgreSQL');

test.each([
  [undefined, '192.0.2.N', 35],
  [undefined, '192.0.2.N, 10.0.0.7', 35],
  // The client wrote the first address itself.
  [undefined, '192.0.2.N, 198.51.100.1', 30],
  [0, '192.0.2.N', 30],
  [1, '192.0.2.N', 35],
  [2, '192.0.2.N, 198.51.100.1', 35],
])(
  'with TRUSTED_PROXIES %s, 35 requests forwarded for %s get %i codes',
  async (trustedProxies, forwarded, sent) => {
    const server = await listen(createApp({ ...api.options, trustedProxies }));
    const replies = await times(35, (n) =>
      supertest(server.url)
        .post('/auth/request-code')
        .set('X-Forwarded-For', forwarded.replace('N', n))
        .send({ email: newAddress() })
    ).finally(server.close);
    expect(countOf(replies, 204)).toBe(sent);
  }
);

test('a client is an IPv4 address or an IPv6 network', () => {
  const of = (ip) => networkOf({ ip });
  expect(of('::ffff:192.0.2.1')).toBe(of('192.0.2.1'));
  expect(of('::ffff:192.0.2.1')).not.toBe(of('::ffff:192.0.2.2'));
  expect(of('2001:db8:0:1::1')).toBe(of('2001:db8:0:1:ffff::2'));
  expect(of('2001:db8:0:1::1')).not.toBe(of('2001:db8:0:2::1'));
  expect(of('nonsense')).toBe('unknown');
});
