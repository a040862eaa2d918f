import { Storage } from 'expo-sqlite/kv-store';
import type { PaperTone } from '@Core/preferences';

const KEY = 'paperTone';

/** A copy of the tone that can be read before the first frame, while the diary is still closed. */
export const deviceTone = {
  read: (): string | null => Storage.getItemSync(KEY),
  write: (tone: PaperTone): void => Storage.setItemSync(KEY, tone),
  forget: (): void => void Storage.removeItemSync(KEY),
};
