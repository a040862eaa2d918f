import { create } from 'zustand';
import { DEFAULT_PREFERENCES } from '@Core/preferences';
import { PAPER_TONES, type PaperTone } from '@Core/preferences';
import { deviceTone } from '@Services/settings/deviceTone';

function lastShownTone(): PaperTone {
  try {
    const stored = deviceTone.read();
    return PAPER_TONES.find((tone) => tone === stored) ?? DEFAULT_PREFERENCES.paperTone;
  } catch {
    // Storage is blocked or full. The app must still start, in order to say so.
    return DEFAULT_PREFERENCES.paperTone;
  }
}

export const useToneStore = create<{ tone: PaperTone }>(() => ({ tone: lastShownTone() }));

/** Shows a tone now, and from the first frame of the next launch. */
export function showTone(tone: PaperTone): void {
  if (tone === useToneStore.getState().tone) return;
  useToneStore.setState({ tone });
  if (tone === DEFAULT_PREFERENCES.paperTone) deviceTone.forget();
  else deviceTone.write(tone);
}
