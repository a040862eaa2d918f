import { readStorage } from '../config';
import { compactAfterDeletions } from '../database/compaction';
import { requireDatabase, withDatabase } from '../database/openDatabase';

export async function compact() {
  const storage = readStorage(process.env);
  // SQLite's working copy holds every diary, so it belongs on the same private disk.
  process.env.SQLITE_TMPDIR = storage.dataDir;
  await requireDatabase(storage);
  const compacted = await withDatabase(storage, 'write', compactAfterDeletions);
  console.log(compacted ? 'Compacted the database.' : 'No deletion calls for a compaction.');
}
