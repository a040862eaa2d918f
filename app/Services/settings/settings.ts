import type { Diary, Reader } from '../database/Diary';
import { editRecord } from '../database/edits';
import { getRecord } from '../database/records';
import { settingsId } from '@Core/ids';
import { DEFAULT_SETTINGS } from '@Core/records';

export type Preferences = typeof DEFAULT_SETTINGS;

export async function readSettings(reader: Reader): Promise<Preferences> {
  const stored = await getRecord(reader, 'Settings', settingsId(reader.userId));
  const { paperTone, pulseReminder } = stored && !stored.deleted ? stored : DEFAULT_SETTINGS;
  return { paperTone, pulseReminder };
}

/** Starts from the stored record, so that a setting just synced from another phone is kept. */
export function changeSettings(diary: Diary, change: Partial<Preferences>): Promise<void> {
  return diary.write(async (writer) => {
    const id = settingsId(writer.userId);
    const settings = { ...(await readSettings(writer)), ...change };
    await editRecord(writer, 'Settings', { ...settings, id, deleted: false });
  });
}
