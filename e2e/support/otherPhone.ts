/** Another phone on her account, as far as the server can tell. */
import { codeFor } from './account';

export async function signInElsewhere(phone, email) {
  const { request } = phone.page;
  await request.post('/api/auth/request-code', { data: { email } });
  const data = { email, code: await codeFor(phone, email) };
  const { token } = await (await request.post('/api/auth/verify', { data })).json();
  const headers = { Authorization: `Bearer ${token}` };
  return {
    pullStatus: async () =>
      (await request.get('/api/sync/changes', { headers })).status(),
  };
}
