import type { Settings } from './records';

export type Preferences = Pick<Settings, 'paperTone' | 'pulseReminder'>;

export const DEFAULT_PREFERENCES: Preferences = { paperTone: 'cream', pulseReminder: false };

export function preferencesIn(settings: Settings | undefined): Preferences {
  const { paperTone, pulseReminder } =
    settings && !settings.deleted ? settings : DEFAULT_PREFERENCES;
  return { paperTone, pulseReminder };
}
