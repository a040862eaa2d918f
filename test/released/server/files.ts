// Each folder here was written by that release (80a113d and c3d4c4f) through its API, with
// model-written text. client.json holds what it then answered, and that phone's refresh token.
// In the files of 0.2.0, a deletion has been requested and has not yet removed any record.
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { sqliteFileIn } from '../../../server/database/openDatabase';
import { askPostgres, newStorage } from '../../engines';

export const RELEASES = ['0.1.0', '0.2.0'];
export const RELEASED_SECRET = 'test-secret-'.repeat(3);

export const releasedFile = (release: string, name: string) =>
  `test/released/server/${release}/${name}`;

const unzipped = (release: string, name: string) =>
  gunzipSync(readFileSync(releasedFile(release, `${name}.gz`)));

export const releasedBackup = (release: string) =>
  unzipped(release, 'backup.jsonl').toString().trim().split('\n');

/** A copy of that release's database. */
export async function releasedStorage(release: string, engine: string) {
  const storage = await newStorage(engine);
  const { dataDir, databaseUrl } = storage;
  if (databaseUrl) await askPostgres(unzipped(release, 'postgres.sql').toString(), databaseUrl);
  else writeFileSync(sqliteFileIn(dataDir), unzipped(release, 'diary.sqlite'));
  return storage;
}
