import { serveApi, STORES } from '../../dev/testing/server/api';
import { sessionEdit } from '../../dev/testing/server/edits';
import { QUOTA_BYTES } from '../quota';
import { KEPT_REVISIONS } from '../store';

const sessions = (count) => Array.from({ length: count }, () => sessionEdit());

describe.each(STORES)('on %s', (storeName) => {
  const api = serveApi(storeName);

  test('an account pushes 20,000 records in ten minutes, and can then still pull', async () => {
    const [her, other] = [await api.signIn(), await api.signIn()];
    const changes = sessions(500).map(({ id }) => ({ id, deleted: true }));
    for (let pushed = 0; pushed < 20_000; pushed += changes.length) {
      await her.push('sessions', changes);
    }
    const { body, headers } = await her.http
      .put('/sync/sessions')
      .send({ changes })
      .expect(429);
    expect(body.message).toBe('An account pushes at most 20000 records in 10 minutes.');
    expect(Number(headers['retry-after'])).toBeGreaterThan(500);
    expect((await her.pull()).sessions).toHaveLength(500);
    await other.push('sessions', changes);
  });

  test('an identical push makes no revision', async () => {
    const her = await api.signIn();
    const changes = sessions(3);
    const { revision } = await her.push('sessions', changes);
    expect(await her.push('sessions', changes)).toMatchObject({
      previous: revision,
      revision,
    });
  });
});

describe('in the database', () => {
  const api = serveApi('PostgreSQL');
  let her;
  const hers = (sql) => api.database.query(sql, [her.accountId]);
  beforeEach(async () => {
    her = await api.signIn();
  });

  test('a full account is refused more, and can delete to make room', async () => {
    const [first, second, third] = sessions(3);
    await her.push('sessions', [first, second]);
    await hers(`update accounts set stored_bytes = ${QUOTA_BYTES} where id = $1`);

    const { body } = await her.http
      .put('/sync/sessions')
      .send({ changes: [third] })
      .expect(413);
    expect(body.message).toMatch('at most 50 MB');
    expect((await her.pull()).sessions).toHaveLength(2);

    await her.push(
      'sessions',
      [first, second].map(({ id }) => ({ id, deleted: true }))
    );
    await her.push('sessions', [third]);
  });

  test('the bytes counted are the bytes stored, after edits and deletions', async () => {
    const [edited, deleted, kept] = sessions(3);
    await her.push('sessions', [edited, deleted, kept]);
    await her.push('sessions', [
      { ...edited, editCount: 9, note: 'Café ☕' },
      { id: deleted.id, deleted: true },
      kept,
    ]);
    expect(await hers('select stored_bytes as n from accounts where id = $1')).toEqual(
      await hers(
        'select sum(octet_length(change::text)) as n from records where account_id = $1'
      )
    );
  });

  test('old revisions are forgotten, unless a page can still end at one', async () => {
    const [untouched, edited] = sessions(2);
    const held = await her.push('sessions', [untouched]);
    const replaced = await her.push('sessions', [edited]);
    await hers(`
      with later as (
        insert into revisions
        select id, revision + generate_series(1, ${KEPT_REVISIONS}) from accounts where id = $1
      )
      update accounts set revision = revision + ${KEPT_REVISIONS} where id = $1`);
    await her.push('sessions', [{ ...edited, editCount: 9 }]);

    expect(await hers('select from revisions where account_id = $1')).toHaveLength(
      KEPT_REVISIONS
    );
    await her.http.get(`/sync/changes?since=${replaced.revision}`).expect(409);
    expect((await her.pull(held.revision)).sessions).toMatchObject([{ id: edited.id }]);
  });

  test('a full page of changes is compressed, if the phone can read that', async () => {
    await her.push('sessions', sessions(500));
    const pull = (encoding) =>
      her.http.get('/sync/changes').set('Accept-Encoding', encoding);
    const [zipped, plain] = [await pull('gzip'), await pull('identity')];
    expect(zipped.headers['content-encoding']).toBe('gzip');
    expect(plain.headers['content-encoding']).toBeUndefined();
    expect(zipped.text).toBe(plain.text);
  });
});
