import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { signedIn } from '../../test/engines';
import { entryItems, inBatches } from '../../test/pushItems';
import { startStandIn } from '../../test/standIn';
import { openDatabase, sqliteFileIn } from './openDatabase';

const WORDS = ['Private ', 'Personal ', 'Staying '];
const edit = fc.record({
  user: fc.nat(2),
  count: fc.integer({ min: 1, max: 4 }),
  first: fc.nat(300),
  length: fc.integer({ min: 1, max: 30 }),
});

let dataDir, server;
beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'scrub-'));
  server = await startStandIn({ database: await openDatabase({ dataDir }) });
});
afterEach(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

function wordsOnDisk(words = WORDS) {
  const files = readdirSync(dataDir).map((file) => readFileSync(join(dataDir, file)));
  return words.filter((word) => files.some((bytes) => bytes.includes(word)));
}

test("a deletion leaves no text in SQLite's free space or write-ahead log", async () => {
  const phones = [await signedIn(server), await signedIn(server), await signedIn(server)];

  // Rows of three users that grow, so that SQLite moves them between shared pages.
  await Promise.all(
    fc
      .sample(edit, { seed: 2, numRuns: 1500, unbiased: true })
      .map(({ user, count, first, length }) =>
        phones[user].push(
          entryItems(phones[user].userId, count, first, WORDS[user].repeat(length)),
        ),
      ),
  );
  expect(wordsOnDisk()).toEqual(WORDS);

  await phones[0].call('POST', '/me/deletion-request');
  expect(wordsOnDisk()).toEqual(['Personal ', 'Staying ']);
  await phones[1].call('POST', '/me/deletion-request');
  expect(wordsOnDisk()).toEqual(['Staying ']);
});

test('nor any name or snapshot, however they have moved among those of others', async () => {
  const phones = [];
  while (phones.length < 80) phones.push(await signedIn(server));
  const wordOf = (user) => `<user ${user}>`;
  const edits = fc.tuple(fc.nat(phones.length - 1), fc.integer({ min: 1, max: 13 }));
  for (const [user, length] of fc.sample(edits, { seed: 3, numRuns: 240, unbiased: true })) {
    const account = `/platform/accounts/${phones[user].email}`;
    const text = wordOf(user).repeat(length);
    const snapshot = {
      year: 2026,
      summary: text.repeat(5),
      segmentScores: {},
      updatedAt: '2027-01-04T09:00:00Z',
    };
    await server.platform('PUT', account, { displayName: text });
    await server.platform('PUT', `${account}/annual-snapshot`, { snapshot });
  }

  expect(wordsOnDisk(['<user '])).toHaveLength(1);
  for (const [user, phone] of phones.entries()) {
    await phone.call('POST', '/me/deletion-request');
    expect(wordsOnDisk([wordOf(user)])).toEqual([]);
  }
});

test('while a backup reads, a deletion writes only a few pages, and its text goes afterwards', async () => {
  const [small, large] = [await signedIn(server), await signedIn(server)];
  await small.push(entryItems(small.userId, 5, 0, 'Private '));
  for (const batch of inBatches(entryItems(large.userId, 3000), 500)) await large.push(batch);
  await server.database.scrub();
  const reader = new Sqlite(sqliteFileIn(dataDir));
  reader.exec('begin; select * from diary');

  expect((await small.call('POST', '/me/deletion-request')).status).toBe(200);
  const [file, log] = ['', '-wal'].map((end) => statSync(sqliteFileIn(dataDir) + end).size);
  expect(log).toBeLessThan(file / 8);
  reader.close();
  while (wordsOnDisk().length > 0) await pause(50);
});
