import { serveApi } from '../../dev/testing/server/api';
import { createScratchDatabase } from '../../dev/testing/server/database';
import { profileEdit, routineEdit, sessionEdit } from '../../dev/testing/server/edits';
import { openPostgresStore } from '../postgres';

const api = serveApi('PostgreSQL');

async function everyRow() {
  const tables = await api.database.query(
    `select tablename from pg_tables where schemaname = 'public'`
  );
  const rows = await api.database.query(
    tables
      .map(({ tablename }) => `select t::text from ${tablename} t`)
      .join(' union all ')
  );
  return rows.map(({ t }) => t).sort();
}

test('codes, tokens and the addresses of strangers are stored only as hashes', async () => {
  const { token } = await api.signIn();
  await api.post('/auth/request-code', { email: 'stranger@example.com' });
  const code = api.inbox.codeFor('stranger@example.com');
  expect(await api.database.query('select from codes')).toHaveLength(1);
  expect((await everyRow()).join()).not.toMatch(
    new RegExp(`stranger|${token}|\\b${code}\\b`)
  );
});

test('deleting the account leaves no row of hers', async () => {
  // A network's request count is not hers: it names no account or address.
  const rows = async () => (await everyRow()).filter((row) => !row.includes('-client:'));
  const before = await rows();
  const her = await api.signIn();
  await her.push('profile', [profileEdit()]);
  await her.push('routines', [routineEdit()]);
  await her.push('sessions', [sessionEdit(), { id: sessionEdit().id, deleted: true }]);
  await api.post('/auth/request-code', { email: her.email });
  expect((await rows()).length).toBeGreaterThan(before.length);

  await her.http.delete('/account').expect(204);
  expect(await rows()).toEqual(before);
});

test('after a restore, the documented step ends what the backup revived', async () => {
  const [leaver, lost] = [await api.signIn(), await api.signIn()];
  const session = sessionEdit();
  await Promise.all([leaver, lost].map((her) => her.push('sessions', [session])));
  const eachTable = (sql) =>
    api.database.query(['accounts', 'tokens', 'revisions', 'records'].map(sql).join(';'));
  await api.database.query('create schema backup');
  await eachTable((name) => `create table backup.${name} as table ${name}`);

  await leaver.http.delete('/account').expect(204);
  await lost.http.post('/auth/sign-out').expect(204);
  await eachTable(
    (name) => `insert into ${name} table backup.${name} on conflict do nothing`
  );
  await Promise.all([leaver.pull(), lost.pull()]);

  const ids = api.logLines
    .map((line) => JSON.parse(line))
    .filter(({ msg }) => msg === 'account deleted')
    .map(({ accountId }) => `'${accountId}'`);
  await api.database.query(
    `delete from tokens; delete from accounts where id in (${ids})`
  );
  await lost.http.get('/sync/changes').expect(401);
  expect((await (await api.signIn(leaver.email)).pull()).sessions).toEqual([]);
  expect((await (await api.signIn(lost.email)).pull()).sessions).toEqual([session]);
});

test('copies that start together on an empty database migrate it once', async () => {
  const database = await createScratchDatabase();
  try {
    const copies = [1, 2, 3, 4].map(() =>
      openPostgresStore(database.url, api.options.log)
    );
    await Promise.all(copies.map(async (copy) => (await copy).close()));
    expect(await database.query('select name from kysely_migration')).toEqual([
      { name: '001_accounts_and_records' },
      { name: '002_token_use_and_quota' },
    ]);
  } finally {
    await database.drop();
  }
});
