import fc from 'fast-check';

import { serveApi, STORES } from '../../dev/testing/server/api';
import {
  itemOf,
  profileEdit,
  routineEdit,
  sessionEdit,
} from '../../dev/testing/server/edits';

const MAKERS = { sessions: sessionEdit, routines: routineEdit, profile: profileEdit };
const withItem = (fields) => ({ items: [{ ...itemOf('routine'), ...fields }] });

describe.each(STORES)('on %s', (storeName) => {
  const api = serveApi(storeName);
  let her;
  beforeEach(async () => {
    her = await api.signIn();
  });

  test('her text comes back exactly as she typed it', async () => {
    const notes = [
      '👩‍👩‍👧‍👧'.repeat(280),
      ` ${'e\u0301'.repeat(280)}\n`,
      "'); drop table records; -- <b>\\u0000</b>",
      'A NUL \u0000 and half an emoji \ud83d',
      '',
    ];
    await her.push(
      'sessions',
      notes.map((note) => sessionEdit({ note }))
    );
    const { sessions } = await her.pull();
    expect(sessions.map(({ note }) => note).sort()).toEqual(notes.sort());
  });

  test('fields outside the contract, such as posture data, are not stored', async () => {
    const session = sessionEdit();
    await her.push('sessions', [{ ...session, landmarks: { ear: { x: 1, y: 2 } } }]);
    expect((await her.pull()).sessions).toEqual([session]);
    await her.http.put('/sync/checkins').send({ changes: [] }).expect(404);
  });

  test.each([
    ['sessions', 'note', { note: 'a'.repeat(281) }],
    ['sessions', 'note', { note: `a${'\u0301'.repeat(5000)}` }],
    ['sessions', 'feeling', { feeling: 6 }],
    ['sessions', 'localDay', { localDay: '2027-02-30' }],
    ['sessions', 'id', { id: 'seven', deleted: true }],
    ['routines', 'title', { title: '   ' }],
    ['routines', 'items', { items: [] }],
    ['routines', 'items[0].target', withItem({ target: 31 })],
    ['routines', 'items[0].target', withItem({ targetType: 'seconds', target: 12 })],
    ['profile', 'preferredMinutes', { preferredMinutes: 7 }],
  ])('in %s, a bad %s is named and holds nothing up', async (path, field, fault) => {
    const good = MAKERS[path]();
    const { rejected } = await her.push(path, [MAKERS[path](fault), good]);
    expect(rejected).toEqual([
      { index: 0, reason: expect.stringContaining(`${field}: `) },
    ]);
    expect([(await her.pull())[path]].flat()).toEqual([good]);
  });

  test.each([
    ['broken JSON', 'json', '{"changes": [', 400, /not a JSON object/],
    ['a form', 'form', 'changes=1', 400, /application\/json/],
    ['another charset', 'application/json; charset=latin1', '{}', 400, /UTF-8/],
    ['no list', 'json', '{"changes": {}}', 400, /^changes: .*expected array/],
    ['over 1 MB', 'json', JSON.stringify({ changes: ['a'.repeat(1e6)] }), 413, /1 MB/],
    ['501 records', 'json', JSON.stringify({ changes: Array(501) }), 413, /500 records/],
  ])(
    'a body of %s is refused with the cause',
    async (_name, type, body, status, cause) => {
      const reply = await her.http.put('/sync/sessions').type(type).send(body);
      expect([reply.status, reply.body.message]).toEqual([
        status,
        expect.stringMatching(cause),
      ]);
    }
  );

  test('since is a revision number or nothing', async () => {
    for (const since of [
      '-1',
      '1.5',
      '2027-01-07T00:00:00Z',
      '9'.repeat(30),
      '1&since=2',
    ]) {
      const { body } = await her.http.get(`/sync/changes?since=${since}`).expect(400);
      expect(body.message).toMatch(/^since: /);
    }
    await her.http.get('/sync/changes?since=').expect(200);
  });

  test('no value in any field gets a 500', async () => {
    const anyValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.double());
    const anyPush = fc
      .constantFrom(...Object.keys(MAKERS))
      .chain((path) =>
        fc.tuple(
          fc.constant(path),
          fc.constantFrom(...Object.keys(MAKERS[path]())),
          anyValue
        )
      );
    await fc.assert(
      fc.asyncProperty(anyPush, async ([path, field, value]) => {
        await her.push(path, [{ ...MAKERS[path](), [field]: value }, value]);
        await api.post('/auth/verify', { email: value, code: value }).expect(400);
      }),
      { seed: 8, numRuns: 100 }
    );
    await her.pull();
  });
});
