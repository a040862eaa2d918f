import { readFileSync } from 'node:fs';
import * as files from 'node:fs/promises';
import { jest } from '@jest/globals';

const MIB = 1024 * 1024;
let freeMib;
jest.unstable_mockModule('node:fs/promises', () => ({
  ...files,
  statfs: async () => ({ bavail: freeMib, bsize: MIB }),
}));
const { releasedStorage } = await import('../../test/released/server/files');
const { compactAfterDeletions } = await import('./compaction');
const { migrate } = await import('./migrations');
const { sqliteFileIn, withDatabase } = await import('./openDatabase');

test('an upgrade and a compaction each change nothing until the disk has room for them', async () => {
  const storage = await releasedStorage('0.2.0', 'sqlite');
  const bytes = () => readFileSync(sqliteFileIn(storage.dataDir));
  const run = (job) => withDatabase(storage, 'write', job);

  // The file has 3 MiB, and its log is left 16.
  const before = bytes();
  freeMib = 16;
  await expect(run(migrate)).rejects.toThrow('needs 1 MiB more free disk');
  expect(bytes().equals(before)).toBe(true);
  freeMib = 20;
  await run(migrate);
  await expect(run(compactAfterDeletions)).rejects.toThrow('needs 2 MiB more free disk');
  freeMib = 22;
  expect(await run(compactAfterDeletions)).toBe(true);
});
