import { POLICIES } from '../../contract/policies';
import { newAddress, otherThan, serveApi, times } from '../../dev/testing/server/api';
import { sessionEdit } from '../../dev/testing/server/edits';
import { palettes } from '../../src/theme';

const api = serveApi('PostgreSQL');
const post = (form) => api.http().post('/delete-account').type('form').send(form);

test.each(['privacy', 'terms'])(
  '/%s has the app’s text, and names the operator',
  async (name) => {
    const { text } = await api.http().get(`/${name}`).expect('Content-Type', /html/);
    for (const part of POLICIES[name].parts) {
      expect(text).toContain(`<p>${part.text}</p>`);
    }
    expect(text).toMatch(/Stretch &amp; Co &lt;Ltd&gt;.*help@example.com/);
    await api.http().get(`/${name}/`).expect('Location', `../${name}`);
  }
);

test('the pages have the app’s colours', async () => {
  const { text } = await api.http().get('/terms');
  const blocks = text.match(/:root {[^}]+/g);
  [palettes.light, palettes.dark].forEach((palette, index) => {
    const colours = [...blocks[index].matchAll(/--(\w+): (#\w+)/g)];
    expect(colours.length).toBeGreaterThan(5);
    colours.forEach(([, name, value]) => expect(value.toUpperCase()).toBe(palette[name]));
  });
});

test('only the emailed code deletes her account', async () => {
  const { email, ...her } = await api.signIn();
  await her.push('sessions', [sessionEdit()]);
  await post({ email, intent: 'delete', code: '123456' }).expect(400, /run out of time/);
  await post({ email }).expect(200);
  expect(api.inbox.messages.get(email)).toContain('deleting your account');

  const code = api.inbox.codeFor(email);
  await post({ email, intent: 'delete', code: otherThan(code) }).expect(
    400,
    /doesn’t match/
  );
  await post({ email, intent: 'resend', code }).expect(200, /Another email/);
  await her.pull();

  await post({ email, intent: 'delete', code }).expect(200, /Your account is deleted/);
  await her.http.get('/sync/changes').expect(401);
  expect(await api.database.query('select from records')).toEqual([]);
});

test('only the owner of an address learns that it has no account, and none is made', async () => {
  const [known, email] = [(await api.signIn()).email, newAddress()];
  const pageFor = async (address) =>
    (await post({ email: address })).text.replaceAll(address, '');
  expect(await pageFor(email)).toBe(await pageFor(known));

  await post({ email, intent: 'delete', code: api.inbox.codeFor(email) }).expect(
    200,
    /nothing to delete/
  );
  expect(
    await api.database.query('select from accounts where email = $1', [email])
  ).toEqual([]);
});

test('the page shares the limits of signing in', async () => {
  const email = newAddress();
  await times(5, () => api.askFor(email));
  await post({ email }).expect(429, /try again in 60 minutes/);
});

test.each(['', 'email=a&email=b', 'email="><script>&intent=delete'])(
  'the form %j asks for the address again, as text',
  async (form) => {
    const { text } = await post(form).expect(400, /Enter an email address/);
    expect(text).not.toContain('<script');
  }
);
