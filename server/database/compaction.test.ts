import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { jest } from '@jest/globals';
import Sqlite from 'better-sqlite3';
import { ENGINES, newStorage, signedIn } from '../../test/engines';
import { passTime } from '../../test/passTime';
import { entryItems } from '../../test/pushItems';
import { startStandIn } from '../../test/standIn';
import { setUpAccount } from '../accounts/accounts';
import { compactAfterDeletions, isCompactionDue } from './compaction';
import { openDatabase, sqliteFileIn } from './openDatabase';

const erase = (phone) => phone.call('POST', '/me/deletion-request');

let dataDir, server;
async function start(engine) {
  const storage = await newStorage(engine);
  dataDir = storage.dataDir;
  server = await startStandIn({ database: openDatabase(storage) });
}
afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

describe.each(ENGINES)('on %s', (engine) => {
  beforeEach(() => start(engine));

  test("one compaction serves a day's deletions, and none runs without one", async () => {
    const isDue = () => isCompactionDue(server.database.queries);
    expect(await compactAfterDeletions(server.database)).toBe(false);
    await erase(await signedIn(server));
    passTime(21 * 60);
    await erase(await signedIn(server));
    expect(await isDue()).toBe(false);
    passTime(61);
    expect([await isDue(), await compactAfterDeletions(server.database)]).toEqual([true, true]);
    passTime(48 * 60);
    expect(await isDue()).toBe(false);
  });
});

describe("SQLite's files", () => {
  const WORDS = ['Private ', 'Personal ', 'Staying '];
  beforeEach(() => start('sqlite'));

  function wordsOnDisk() {
    const files = readdirSync(dataDir).map((file) => readFileSync(join(dataDir, file)));
    return WORDS.filter((word) => files.some((bytes) => bytes.includes(word)));
  }

  test('lose the deleted rows at once, or as soon as a backup has stopped reading', async () => {
    const phones = [await signedIn(server), await signedIn(server), await signedIn(server)];
    for (const [user, { push, userId }] of phones.entries()) {
      await push(entryItems(userId, 3, 0, WORDS[user]));
    }
    await erase(phones[0]);
    expect(wordsOnDisk()).toEqual(['Personal ', 'Staying ']);

    const reader = new Sqlite(sqliteFileIn(dataDir));
    reader.exec('begin; select * from diary');
    expect((await erase(phones[1])).status).toBe(200);
    reader.close();
    while (wordsOnDisk().includes('Personal ')) await pause(50);
  });

  test('lose the fragments in free space with a compaction', async () => {
    const phones = [await signedIn(server), await signedIn(server), await signedIn(server)];
    for (const [user, { push, userId }] of phones.entries()) {
      await push(entryItems(userId, 300, 0, WORDS[user]));
    }
    // Where SQLite leaves fragments depends on random ids, so a dropped copy leaves some for sure.
    new Sqlite(sqliteFileIn(dataDir))
      .exec(
        'pragma secure_delete = off; create table copy as select * from record; drop table copy',
      )
      .close();
    const staying = await phones[2].records();
    await erase(phones[0]);
    await erase(phones[1]);
    expect(wordsOnDisk()).not.toEqual(['Staying ']);

    await compactAfterDeletions(server.database);
    expect(wordsOnDisk()).toEqual(['Staying ']);
    expect(await phones[2].records()).toEqual(staying);
  });

  test('grow by under 2 KB for an empty account', async () => {
    const { write, emptyLog } = server.database;
    const size = () => emptyLog().then(() => statSync(sqliteFileIn(dataDir)).size);
    const before = await size();
    await write(async (queries) => {
      for (let count = 0; count < 200; count++) await setUpAccount(queries, `${count}@example.com`);
    });
    expect(((await size()) - before) / 200).toBeLessThan(2000);
  });
});
