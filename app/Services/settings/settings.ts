import { settingsId } from '@Core/ids';
import { preferencesIn, type Preferences } from '@Core/preferences';
import type { Diary, Reader } from '../database/Diary';
import { editRecord } from '../database/edits';
import { getRecord } from '../database/records';

export async function readSettings(reader: Reader): Promise<Preferences> {
  return preferencesIn(await getRecord(reader, 'Settings', settingsId(reader.userId)));
}

/** Starts from the stored record, so that a setting just synced from another phone is kept. */
export function changeSettings(diary: Diary, change: Partial<Preferences>): Promise<void> {
  return diary.write(async (writer) => {
    const id = settingsId(writer.userId);
    const settings = { ...(await readSettings(writer)), ...change };
    await editRecord(writer, 'Settings', { ...settings, id, deleted: false });
  });
}
