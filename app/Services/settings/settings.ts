import { settingsId } from '@Core/ids';
import { DEFAULT_PREFERENCES, preferencesIn, type Preferences } from '@Core/preferences';
import { AUTOMATIC_STAMP } from '@Core/stamps';
import type { Diary, Reader } from '../database/Diary';
import { editOver } from '../database/edits';
import { getRecord } from '../database/records';

export async function readSettings(reader: Reader): Promise<Preferences> {
  return preferencesIn(await getRecord(reader, 'Settings', settingsId(reader.userId)));
}

/** Changes only the settings named, even on a phone that has not yet downloaded the others. */
export function changeSettings(diary: Diary, change: Partial<Preferences>): Promise<void> {
  return diary.write(async (writer) => {
    const id = settingsId(writer.userId);
    const defaults = { ...DEFAULT_PREFERENCES, id, deleted: false };
    const stored = (await getRecord(writer, 'Settings', id)) ?? {
      ...defaults,
      updatedAt: AUTOMATIC_STAMP,
    };
    const changes = { ...(stored.deleted && defaults), ...change };
    await editOver(writer, 'Settings', stored, changes, { restates: Object.keys(change) });
  });
}
