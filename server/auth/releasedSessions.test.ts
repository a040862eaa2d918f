import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import { Migrator } from 'kysely';
import { ENGINES, newDatabase } from '../../test/engines';
import { passTime } from '../../test/passTime';
import { startStandIn } from '../../test/standIn';
import { migrateSignInTables } from '../database/migrations';
import { createDiaries } from '../database/schema/001-diaries';

// The rows that 80a113d wrote for three phones, and the tokens that those phones held.
const { writtenAt, authSecret, phones, rows } = JSON.parse(
  readFileSync('test/released/sessions.json', 'utf8'),
);

afterEach(() => jest.useRealTimers());

test.each(ENGINES)('phones signed in by release 0.1.0 stay signed in, on %s', async (engine) => {
  passTime((Date.parse(writtenAt) - Date.now()) / 60_000);
  const database = await newDatabase(engine);
  const { queries } = database;
  await migrateSignInTables(database);
  const provider = { getMigrations: async () => ({ '001-diaries': { up: createDiaries } }) };
  await new Migrator({ db: queries, provider }).migrateToLatest();
  for (const [table, values] of Object.entries(rows))
    await queries.insertInto(table).values(values).execute();

  const server = await startStandIn({ database, authSecret });
  const userOf = async ({ accessToken }) => (await server.call(accessToken, 'GET', '/me')).body.id;
  const post = (path, { refreshToken }) => server.call('', 'POST', path, { refreshToken });
  const { userId } = await server.signIn('client@example.com');
  expect(await userOf(phones.justSignedIn)).toBe(userId);
  for (const phone of Object.values(phones)) {
    const { body: next } = await post('/auth/session/refresh', phone);
    expect(await userOf(next)).toBe(userId);
    await post('/auth/signout', phone);
    expect(await userOf(next)).toBeUndefined();
  }
  await server.close();
});
