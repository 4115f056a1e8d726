import { serveApi, STORES } from '../../dev/testing/server/api';
import { profileEdit, routineEdit, sessionEdit } from '../../dev/testing/server/edits';

const sessions = (count) => Array.from({ length: count }, () => sessionEdit());

describe.each(STORES)('on %s', (storeName) => {
  const api = serveApi(storeName);
  let her;
  beforeEach(async () => {
    her = await api.signIn();
  });

  test('a pull brings what was pushed since its revision', async () => {
    const [profile, routine, session] = [profileEdit(), routineEdit(), sessionEdit()];
    await her.push('profile', [profile]);
    const second = await her.push('routines', [routine]);
    const { previous, revision } = await her.push('sessions', [session]);

    const empty = { profile: null, routines: [], sessions: [], revision, more: false };
    expect(previous).toBe(second.revision);
    expect(await her.pull()).toEqual({
      ...empty,
      profile,
      routines: [routine],
      sessions: [session],
    });
    expect(await her.pull(previous)).toEqual({ ...empty, sessions: [session] });
    expect(await her.pull(revision)).toEqual(empty);
  });

  test('a push can be repeated, and can name a record twice', async () => {
    const first = sessionEdit();
    const second = { ...first, editCount: 2, feeling: 4 };
    await her.push('sessions', [first]);
    expect((await her.push('sessions', [first])).outranked).toEqual([]);
    await her.push('sessions', [{ ...second, id: first.id.toUpperCase() }, first]);
    expect((await her.pull()).sessions).toEqual([second]);
  });

  test.each([
    [
      'a lower count with a later clock',
      { editCount: 1, updatedAt: '2099-01-01T00:00:00Z' },
    ],
    ['the same count with an earlier clock', { updatedAt: '2020-01-01T00:00:00Z' }],
    ['a tie', {}],
  ])('%s loses, and the next pull shows the winner', async (_name, marks) => {
    const winner = routineEdit({ editCount: 2 });
    await her.push('routines', [winner]);
    const receipt = await her.push('routines', [{ ...winner, ...marks, title: 'Stale' }]);
    expect(receipt.outranked).toEqual([winner.id]);
    expect((await her.pull(receipt.previous)).routines).toEqual([winner]);
  });

  test('a deletion keeps no content and beats any later edit', async () => {
    const session = sessionEdit({ note: 'Private' });
    await her.push('sessions', [session]);
    await her.push('sessions', [{ ...session, deleted: true }]);
    await her.push('sessions', [{ ...session, editCount: 99 }]);
    expect((await her.pull()).sessions).toEqual([{ id: session.id, deleted: true }]);
  });

  test('an account has one profile, whatever its id', async () => {
    const later = profileEdit({ editCount: 2, focus: 'unwind' });
    await her.push('profile', [profileEdit()]);
    await her.push('profile', [later]);
    await her.push('profile', [profileEdit()]);
    expect((await her.pull()).profile).toEqual(later);
  });

  test('no account reads or changes another’s rows, even by the same id', async () => {
    const other = await api.signIn();
    const session = sessionEdit({ note: 'Hers' });
    const { revision } = await her.push('sessions', [session]);

    expect((await other.pull()).sessions).toEqual([]);
    await other.http.get('/sync/changes').query({ since: revision }).expect(409);
    const claim = { editCount: 9, note: 'Not hers', ownerId: her.accountId };
    await other.push('sessions', [{ ...session, ...claim }]);
    await other.push('sessions', [{ id: session.id, deleted: true }]);
    await other.http.delete('/account').expect(204);
    expect((await her.pull()).sessions).toEqual([session]);
  });

  test('pages hold every record once', async () => {
    const batches = [499, 500, 3, 500, 500, 1].map(sessions);
    for (const batch of batches) {
      await her.push('sessions', batch);
    }
    const pages = [await her.pull()];
    while (pages.at(-1).more) {
      pages.push(await her.pull(pages.at(-1).revision));
    }
    const ids = (records) => records.map(({ id }) => id).sort();
    expect(pages.map((page) => page.sessions.length)).toEqual([999, 503, 501]);
    expect(ids(pages.flatMap((page) => page.sessions))).toEqual(ids(batches.flat()));
  });

  test('a revision that was never given out is refused, even a low one', async () => {
    const { revision } = await her.push('sessions', sessions(1));
    await her.http.get(`/sync/changes?since=${revision + 1}`).expect(409);
    await her.http.get(`/sync/changes?since=${revision - 1}`).expect(409);
  });

  test('pushes that race a deletion of the account succeed or get a 401', async () => {
    const push = () => her.http.put('/sync/sessions').send({ changes: sessions(50) });
    const replies = await Promise.all([
      push(),
      push(),
      her.http.delete('/account'),
      push(),
    ]);
    const statuses = replies.map(({ status }) => status);
    expect(statuses.filter((status) => status !== 200 && status !== 401)).toEqual([204]);
  });
});
