import type { PaperTone } from '@Core/preferences';

const KEY = 'hourly-diary.paperTone';

export const deviceTone = {
  read: (): string | null => localStorage.getItem(KEY),
  write: (tone: PaperTone): void => localStorage.setItem(KEY, tone),
  forget: (): void => localStorage.removeItem(KEY),
};
