import type { CalendarDate } from '../calendar';
import type { DaySlots } from '../day';
import type { Words } from '../editor/types';
import type { Slot, SlotAddress } from '../slots';
import type { Stamp } from '../stamps';
import { foldText, isBlank, phraseOf } from '../text';

/** One live entry, as suggestions see it. */
export interface PhraseUse extends SlotAddress, Words {
  updatedAt: Stamp;
}

export interface Phrase {
  /** Its `phraseOf`. */
  key: string;
  /** Its `foldText`. */
  folded: string;
  /** The use that was saved last, which gives its spelling and segment. */
  latest: PhraseUse;
  uses: PhraseUse[];
}

/** The phrase keys of a day, by slot and hour. */
export type DayPhrases = Record<Slot, (string | undefined)[]>;

export interface LoggedDay extends DayPhrases {
  dayNumber: number;
  uses: PhraseUse[];
}

// Read as UTC, every calendar day is the same length.
export const dayNumberOf = (date: CalendarDate) => Date.parse(date) / 86_400_000;

const savedLater = (one: PhraseUse, other: PhraseUse) =>
  (other.updatedAt === one.updatedAt ? other.date > one.date : other.updatedAt > one.updatedAt)
    ? other
    : one;

/** Entries indexed by day and by phrase, so that neither a save nor a tap goes through them all. */
export class Habits {
  readonly days = new Map<CalendarDate, LoggedDay>();
  readonly phrases = new Map<string, Phrase>();

  constructor(uses: readonly PhraseUse[] = []) {
    this.add(uses);
  }

  add(uses: readonly PhraseUse[]): void {
    for (const use of uses) {
      if (isBlank(use.text)) continue;
      const key = phraseOf(use.text);
      const phrase = this.phrases.get(key) ?? { key, folded: foldText(key), latest: use, uses: [] };
      phrase.uses.push(use);
      phrase.latest = savedLater(phrase.latest, use);
      this.phrases.set(key, phrase);

      const day = this.days.get(use.date) ?? {
        dayNumber: dayNumberOf(use.date),
        uses: [],
        A: [],
        B: [],
      };
      day.uses.push(use);
      day[use.slot][use.hour] = phrase.key;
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

  /** By phrase, the words on screen that the index has yet to hear of, which are the newest. */
  unseenIn(date: CalendarDate, slots: DaySlots): Map<string, Words> {
    const uses = this.days.get(date)?.uses ?? [];
    const unseen = new Map<string, Words>();
    for (const slot of Object.values(slots)) {
      if (!slot?.entry || slot.entry.fromRoutineId) continue;
      const { text, segmentId } = slot.entry;
      if (!uses.some((use) => use.text === text && use.segmentId === segmentId)) {
        unseen.set(phraseOf(text), { text, segmentId });
      }
    }
    return unseen;
  }

  /** The other logged days, nearest first. A break from the diary ages no habit. */
  daysAround(date: CalendarDate, most: number): LoggedDay[] {
    const from = dayNumberOf(date);
    const distance = ({ dayNumber }: LoggedDay) => Math.abs(dayNumber - from);
    return [...this.days.values()]
      .filter(distance)
      .sort((a, b) => distance(a) - distance(b) || a.dayNumber - b.dayNumber)
      .slice(0, most);
  }

  /** Whether a phrase was logged on more than one occasion. A run of hours is one. */
  recurs(key: string): boolean {
    let runs = 0;
    const startsRun = ({ date, hour, slot }: PhraseUse) =>
      this.days.get(date)?.[slot][hour - 1] !== key;
    return this.phrases.get(key)?.uses.some((use) => startsRun(use) && ++runs > 1) ?? false;
  }
}
