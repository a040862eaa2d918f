import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import { ENGINES, newDatabase } from '../../test/engines';
import { passTime } from '../../test/passTime';
import { startStandIn } from '../../test/standIn';
import { migrate } from '../database/migrations';
import { prepareRecordTable } from '../database/recordTables';
import { createSessionTables } from '../database/sessionTables';

// The rows that 80a113d wrote for three phones, and the tokens that those phones held.
const { writtenAt, authSecret, phones, rows } = JSON.parse(
  readFileSync('test/released/sessions.json', 'utf8'),
);

afterEach(() => jest.useRealTimers());

test.each(ENGINES)('phones signed in by the last release stay signed in, on %s', async (engine) => {
  passTime((Date.parse(writtenAt) - Date.now()) / 60_000);
  const database = await newDatabase(engine);
  const { queries } = database;
  await migrate(database);
  for (const table of ['refreshToken', 'deviceSession'])
    await queries.schema.dropTable(table).execute();
  for (const [table, values] of Object.entries(rows))
    await queries.insertInto(table).values(values).execute();
  await prepareRecordTable(queries, phones.justSignedIn.userId);
  await createSessionTables(queries);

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
