import { create } from 'zustand';
import { DEFAULT_SETTINGS, type PaperTone } from '@Core/records';

export const useToneStore = create<{ tone: PaperTone }>(() => ({
  tone: DEFAULT_SETTINGS.paperTone,
}));
