import { daysBetween, type CalendarDate } from '../calendar';
import type { DaySlots } from '../day';
import type { Words } from '../editor/types';
import type { Slot, SlotAddress } from '../slots';
import type { Stamp } from '../stamps';
import { foldText, phraseOf, tidyText } from '../text';

/** One live entry, as the chips see it. */
export interface PhraseUse extends SlotAddress, Words {
  updatedAt: Stamp;
}

interface Phrase {
  /** The form that typed text is matched against. */
  folded: string;
  /** The use that was saved last, which gives its spelling and segment. */
  latest: PhraseUse;
  uses: PhraseUse[];
}

/** The phrase keys of a day, by slot and hour. */
export type DayPhrases = Record<Slot, (string | undefined)[]>;

const savedLater = (one: PhraseUse, other: PhraseUse) =>
  (other.updatedAt === one.updatedAt ? other.date > one.date : other.updatedAt > one.updatedAt)
    ? other
    : one;

/** Entries indexed by day and by phrase, so that neither a save nor a tap goes through them all. */
export class Habits {
  readonly phrases = new Map<string, Phrase>();
  private readonly days = new Map<CalendarDate, DayPhrases & { uses: PhraseUse[] }>();
  /** Normalising is slow on Hermes, so each distinct text goes through it once. */
  private readonly keys = new Map<string, string>();

  constructor(uses: readonly PhraseUse[] = []) {
    this.add(uses);
  }

  /** A text's key in `phrases`, or "" if it is blank. */
  keyOf(text: string): string {
    let key = this.keys.get(text);
    if (key === undefined) this.keys.set(text, (key = phraseOf(tidyText(text))));
    return key;
  }

  add(uses: readonly PhraseUse[]): void {
    for (const use of uses) {
      const key = this.keyOf(use.text);
      if (!key) continue;
      const phrase = this.phrases.get(key) ?? { folded: foldText(key), latest: use, uses: [] };
      phrase.uses.push(use);
      phrase.latest = savedLater(phrase.latest, use);
      this.phrases.set(key, phrase);

      const day = this.days.get(use.date) ?? { A: [], B: [], uses: [] };
      day.uses.push(use);
      day[use.slot][use.hour] = key;
      this.days.set(use.date, day);
    }
  }

  forget(date: CalendarDate): void {
    const { A = [], B = [] } = this.days.get(date) ?? {};
    this.days.delete(date);
    for (const key of new Set([...A, ...B])) {
      const phrase = key && this.phrases.get(key);
      if (!phrase) continue;
      phrase.uses = phrase.uses.filter((use) => use.date !== date);
      if (phrase.uses.length === 0) this.phrases.delete(key);
      else phrase.latest = phrase.uses.reduce(savedLater);
    }
  }

  /** By phrase, the words that have been saved so recently that they are only on screen. */
  justSaved(date: CalendarDate, slots: DaySlots): Map<string, Words> {
    const uses = this.days.get(date)?.uses ?? [];
    const saved = new Map<string, Words>();
    for (const slot of Object.values(slots)) {
      if (!slot?.entry || slot.entry.fromRoutineId) continue;
      const { text, segmentId } = slot.entry;
      if (!uses.some((use) => use.text === text && use.segmentId === segmentId)) {
        saved.set(this.keyOf(text), { text, segmentId });
      }
    }
    return saved;
  }

  /** The other logged days, nearest first, so a break from the diary loses no habit. */
  daysAround(date: CalendarDate, most: number) {
    return [...this.days]
      .map(([other, day]) => ({ day, daysAgo: daysBetween(other, date) }))
      .filter(({ daysAgo }) => daysAgo !== 0)
      .sort((a, b) => Math.abs(a.daysAgo) - Math.abs(b.daysAgo) || b.daysAgo - a.daysAgo)
      .slice(0, most);
  }
}
