import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { signedIn } from '../../test/engines';
import { entryItems } from '../../test/pushItems';
import { startStandIn } from '../../test/standIn';
import { openDatabase } from './openDatabase';

const WORDS = ['Private ', 'Personal ', 'Staying '];
const edit = fc.record({
  user: fc.nat(2),
  count: fc.integer({ min: 1, max: 4 }),
  first: fc.nat(300),
  length: fc.integer({ min: 1, max: 30 }),
});

test("a deletion leaves no text in SQLite's free space or write-ahead log", async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'scrub-'));
  const server = await startStandIn({ database: await openDatabase({ dataDir }) });
  const wordsOnDisk = () => {
    const files = readdirSync(dataDir).map((file) => readFileSync(join(dataDir, file)));
    return WORDS.filter((word) => files.some((bytes) => bytes.includes(word)));
  };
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
  await server.close();
  rmSync(dataDir, { recursive: true });
});
