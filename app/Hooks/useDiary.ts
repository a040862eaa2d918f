import { useContext } from 'react';
import type { Diary } from '@Services/database/Diary';
import { DiaryContext } from '@Stores/diaryStore';

export function useDiary(): Diary {
  const diary = useContext(DiaryContext);
  if (!diary) throw new Error('useDiary needs a signed-in account');
  return diary;
}
