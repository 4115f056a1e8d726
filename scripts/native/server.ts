/** The real routes over an empty memory store, for one fake phone. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createDevApi } from '../../dev/api';
import type { Reply, Request } from '../../dev/fakeNative/launch';

export type AskServer = (request: Request) => Promise<Reply>;

export async function startServer(): Promise<AskServer> {
  const server = (await createDevApi()).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return async ({ url, ...request }) => {
    const { pathname, search } = new URL(url);
    const reply = await fetch(`http://127.0.0.1:${port}${pathname}${search}`, request);
    return {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      body: await reply.text(),
    };
  };
}
