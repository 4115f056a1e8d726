import supertest from 'supertest';

import { createDevApi } from '..';
import { listen, newAddress } from '../../testing/server/api';
import { cookieName } from '../switches';

let server;

beforeAll(async () => {
  server = await listen(await createDevApi());
});

afterAll(() => server.close());

const askForCode = (browser) =>
  browser.post('/auth/request-code').send({ email: newAddress() });

test('one browser’s switches and rate limits do not touch another', async () => {
  const [eager, failing, calm] = [1, 2, 3].map(() => supertest.agent(server.url));
  await eager.get('/health');
  for (let sent = 0; sent < 30; sent += 1) {
    await askForCode(eager).expect(204);
  }
  await askForCode(eager).expect(429);
  await askForCode(failing)
    .set('Cookie', `${cookieName('failing')}=true`)
    .expect(503);
  await askForCode(calm).expect(204);
});
