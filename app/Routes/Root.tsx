import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { AppStack } from './AppStack';
import { Diary } from '@Services/database/Diary';
import { openExpoConnection } from '@Services/database/expoConnection';
import { DiaryContext } from '@Stores/diaryStore';

/** Opens a diary that belongs to no account, and shows the screens on it. */
export function Root() {
  const [diary, setDiary] = useState<Diary | null>(null);
  useEffect(() => {
    void openExpoConnection('local.db')
      .then((sql) => Diary.open({ userId: 'local', sql, now: () => new Date(), newId: randomUUID }))
      .then(setDiary);
  }, []);
  return (
    diary && (
      <DiaryContext value={diary}>
        <AppStack />
      </DiaryContext>
    )
  );
}
