import type { Diary } from '@Services/database/Diary';

/** Makes one value for each open diary, so that nothing cached outlives its account. */
export function perDiary<T>(make: (diary: Diary) => T): (diary: Diary) => T {
  const values = new WeakMap<Diary, T>();
  return (diary) => {
    const value = values.get(diary) ?? make(diary);
    values.set(diary, value);
    return value;
  };
}
