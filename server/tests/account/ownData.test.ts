import { accountRoutes } from '@eightcount/contract/routes/account';
import { userRoutes } from '@eightcount/contract/routes/users';
import { deleteAccount } from '@eightcount/dev/tests/builders/account';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { hashToken } from '../../src/core/secrets';
import { USER_REFERENCES } from '../../src/queries/account/references';
import { server } from '../support/server';
import { aPhotoForm } from '../users/photo';
import { storedFiles } from '../videos/inspect';
import { MARK, someoneWhoUsedEveryFeature } from './everyFeature';

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const rowsOf = async (query) => (await query.execute(server.context.db)).rows;

/** Searches every column of every table, the job store's too. */
async function tablesThatHold(pattern: string) {
  const tables = await rowsOf(sql`
    select schemaname, tablename from pg_tables
    where schemaname in ('public', 'pgboss') and tablename not like 'place%' order by tablename
  `);
  const found = [];
  for (const { schemaname, tablename } of tables) {
    const hits = await rowsOf(
      sql`select 1 from ${sql.id(schemaname, tablename)} as entry where entry::text ~* ${pattern}`,
    );
    if (hits.length > 0) found.push(schemaname === 'pgboss' ? 'jobs' : tablename);
  }
  return found;
}

const exportOf = async (person) => (await person.fetch(accountRoutes.exportData.path)).text();

test('every column that refers to a user has its rule for export and deletion', async () => {
  const inSchema = await rowsOf(sql`
    select relname || '.' || attname as name
    from pg_attribute join pg_class on pg_class.oid = attrelid and relkind = 'r'
    where relnamespace = 'public'::regnamespace and (attname = 'user_id' or exists (
      select from pg_constraint where conrelid = attrelid and attnum = any(conkey) and confrelid = 'users'::regclass
    ))
  `);

  const ruled = USER_REFERENCES.map(({ table, column }) => snakeCase(`${table}.${column}`));
  expect(ruled.sort()).toEqual(inSchema.map(({ name }) => name).sort());
});

test('addresses are kept only in the tables that deletion clears of them', async () => {
  const tables = await rowsOf(sql`
    select table_name from information_schema.columns where table_schema = 'public' and column_name like '%email' order by 1
  `);

  expect(tables.map(({ tableName }) => tableName)).toEqual(['pass_grants', 'studio_teachers', 'users']);
});

test('nothing is left of a deleted account that used every feature', async () => {
  const xenia = await someoneWhoUsedEveryFeature();
  const othersVideo = await server.context.db
    .selectFrom('videos')
    .selectAll()
    .where('creatorId', '<>', xenia.id)
    .executeTakeFirstOrThrow();
  const tablesWith = (references) => references.map(({ table }) => snakeCase(table));
  expect(await tablesThatHold(xenia.id)).toEqual(expect.arrayContaining(tablesWith(USER_REFERENCES)));

  await deleteAccount(xenia);

  const mayKeepId = ['users', 'jobs', ...tablesWith(USER_REFERENCES.filter(({ atDeletion }) => atDeletion === 'kept'))];
  expect(await tablesThatHold(MARK.source)).toEqual([]);
  expect(mayKeepId).toEqual(expect.arrayContaining(await tablesThatHold(xenia.id)));
  expect(storedFiles()).toEqual([othersVideo.thumbKey, othersVideo.storageKey]);
});

test("the export holds all that is the person's own, and nobody's secrets", async () => {
  const xenia = await someoneWhoUsedEveryFeature();

  const file = await exportOf(xenia);

  const data = JSON.parse(file);
  expect(data).toMatchObject({
    account: { email: 'xenia@example.com', bio: 'Bio of Xenia' },
    studios: [{ bio: 'Run by Xenia' }],
    comments: [{ text: 'Comment by Xenia' }],
    contentReports: [{ note: 'Report by Xenia' }],
    videoSections: [{ label: 'Section by Xenia' }],
  });
  expect(data.payments.map(({ amountCents }) => amountCents).sort()).toEqual([1500, 9000]);
  for (const text of ['Note by Xenia', 'Caption by Xenia', 'Message by Xenia', 'Xenia was ill', 'Xenia Imported'])
    expect(file).toContain(text);
  for (const secret of ['other@example.com', 'Xenia posts spam', hashToken(xenia.token)])
    expect(file).not.toContain(secret);
});

test("the export's links open the person's files", async () => {
  const ana = await aPerson();
  await ana.send(userRoutes.setPicture, {}, await aPhotoForm());

  const { files } = JSON.parse(await exportOf(ana));

  expect((await fetch(files[0].url)).headers.get('content-type')).toBe('image/jpeg');
});
