export const PAPER_TONES = ['cream', 'white', 'dark'] as const;
export type PaperTone = (typeof PAPER_TONES)[number];

export interface Preferences {
  paperTone: PaperTone;
  pulseReminder: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = { paperTone: 'cream', pulseReminder: false };

export function preferencesIn(settings?: Preferences & { deleted: boolean }): Preferences {
  const { paperTone, pulseReminder } =
    settings && !settings.deleted ? settings : DEFAULT_PREFERENCES;
  // A later release may have tones that this one cannot draw.
  const isKnown = PAPER_TONES.includes(paperTone);
  return { paperTone: isKnown ? paperTone : DEFAULT_PREFERENCES.paperTone, pulseReminder };
}
