import { serveApi, STORES } from '../../dev/testing/server/api';
import { sessionEdit } from '../../dev/testing/server/edits';

const DAY = 86_400_000;

describe.each(STORES)('on %s', (storeName) => {
  const api = serveApi(storeName);

  test('signing out revokes that token alone', async () => {
    const phone = await api.signIn();
    const tablet = await api.signIn(phone.email);
    await phone.http.post('/auth/sign-out').expect(204);
    await phone.http.get('/sync/changes').expect(401);
    await tablet.http.get('/sync/changes').expect(200);
  });

  test('signing out other phones ends her lost phone’s token, and nobody else’s', async () => {
    const lost = await api.signIn();
    const [phone, friend] = [await api.signIn(lost.email), await api.signIn()];
    await phone.http.post('/auth/sign-out-others').expect(204);
    await lost.http.get('/sync/changes').expect(401);
    await lost.http.delete('/account').expect(401);
    await phone.pull();
    await friend.pull();
  });

  test('a token ends after 180 days unused, and one in use goes on', async () => {
    const lost = await api.signIn();
    const phone = await api.signIn(lost.email);
    api.msAhead = 179 * DAY;
    await phone.pull();
    api.msAhead = 180 * DAY;
    await lost.http.get('/sync/changes').expect(401);
    await lost.http.delete('/account').expect(401);
    api.msAhead = 358 * DAY;
    await phone.pull();
  });

  test('deleting the account revokes every token, and her next one is empty', async () => {
    const phone = await api.signIn();
    const tablet = await api.signIn(phone.email);
    await phone.push('sessions', [sessionEdit()]);
    await phone.http.delete('/account').expect(204);
    await tablet.http.get('/sync/changes').expect(401);

    const again = await api.signIn(phone.email);
    expect(again.accountId).not.toBe(phone.accountId);
    expect((await again.pull()).sessions).toEqual([]);
  });

  test.each([
    ['get', '/sync/changes'],
    ['put', '/sync/sessions'],
    ['put', '/sync/routines'],
    ['put', '/sync/profile'],
    ['post', '/auth/sign-out-others'],
    ['delete', '/account'],
  ])('%s %s needs a valid token', async (method, path) => {
    await api.http()[method](path).expect(401);
    await api.http()[method](path).auth('made-up', { type: 'bearer' }).expect(401);
  });

  test('the log holds no address, code, token or note', async () => {
    const her = await api.signIn();
    const note = 'A private note';
    await her.push('sessions', [sessionEdit({ note })]);
    await her.http.put('/sync/sessions').type('json').send(`{"${note}`).expect(400);
    await her.http.get(`/${her.email}?token=${her.token}`).expect(404);
    await api.askFor('unknown@example.com');
    jest
      .spyOn(api.options.store.records, 'commit')
      .mockRejectedValueOnce(new Error(`Failing row:\n${note}`));
    const fault = await her.http.put('/sync/sessions').send({ changes: [sessionEdit()] });

    const log = api.logLines.join('');
    expect(log).toMatch(/"route":"\/auth\/verify".*"undeliverable".*"server_fault"/s);
    expect(log + fault.text).not.toMatch(
      new RegExp(
        `@example|${note}|${her.token}|(?<!"pid":)\\b${api.inbox.codeFor(her.email)}\\b`
      )
    );
  });
});
