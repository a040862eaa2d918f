import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { systemClock } from '@Services/api/Network';
import { Diary } from '@Services/database/Diary';
import { openExpoConnection } from '@Services/database/expoConnection';
import type { Device } from './Device';
import { askToKeepStorage } from './host';
import { keychain } from './keychain';

const fileOf = (userId: string) => `${userId}.db`;

export function thisDevice(apiUrl: string): Device {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    clock: systemClock,
    keychain,
    async openDiary(userId) {
      const sql = await openExpoConnection(fileOf(userId));
      askToKeepStorage();
      return Diary.open({ userId, sql, now: systemClock.now, newId: randomUUID }).catch(
        async (error: unknown) => {
          await sql.close();
          throw error;
        },
      );
    },
    async deleteDiary(userId) {
      await deleteDatabaseAsync(fileOf(userId));
      // Only a database that could not be closed cleanly leaves its log behind.
      await deleteDatabaseAsync(`${fileOf(userId)}-wal`).catch(() => undefined);
    },
  };
}
