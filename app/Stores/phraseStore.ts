import { createStore } from 'zustand';
import type { CalendarDate } from '@Core/calendar';
import { Habits, type PhraseUse } from '@Core/chips/Habits';
import { foldText, phraseOf } from '@Core/text';
import type { Diary, Reader } from '@Services/database/Diary';
import { lastUsesStarting, RECENT_USES, recentUses, usesOn } from '@Services/entries/phraseUses';
import { dayStoreOf, type DayStore } from './dayStore';
import { perDiary } from './diaryStore';

const MOST_DATES_TO_PATCH = 7;
const MOST_OLDER_PHRASES = 6;

/** The latest entries, held in memory so that a keystroke never waits for the database. */
export class PhraseStore {
  /** The index changes in place, and each change gives a new state object. */
  readonly state = createStore(() => ({ habits: new Habits() }));
  /** The date from which entries are in memory, unless they all are. */
  private since?: CalendarDate;
  /** Every phrase that starts this way is in memory, so typing on asks the database nothing. */
  private exhausted?: string;

  constructor(
    private readonly diary: Diary,
    private readonly days: DayStore,
  ) {
    void this.reload();
    diary.subscribe((changes) => this.follow([...(changes.get('DiaryEntry') ?? [])]));
  }

  private get habits(): Habits {
    return this.state.getState().habits;
  }

  /** The segment that a phrase was last saved with. Older phrases arrive later, through `state`. */
  recall(text: string): string | null {
    void this.fetchOlder(foldText(text));
    const key = phraseOf(text);
    const { date } = this.days.state.getState();
    const justSaved = this.habits.justSaved(date, this.days.slotsOn(date)).get(key);
    return (justSaved ?? this.habits.phrases.get(key)?.latest)?.segmentId ?? null;
  }

  private follow(dates: CalendarDate[]): void {
    if (dates.length === 0) return;
    this.exhausted = undefined;
    if (dates.length <= MOST_DATES_TO_PATCH) void this.patch(dates);
    else if (dates.some((date) => date >= (this.since ?? date))) void this.reload();
  }

  private async reload(): Promise<void> {
    const uses = await this.read(recentUses);
    if (!uses) return;
    this.since = uses[RECENT_USES - 1]?.date;
    this.exhausted = undefined;
    this.state.setState({ habits: new Habits(uses.reverse()) });
  }

  private async patch(dates: CalendarDate[]): Promise<void> {
    const uses = await this.read((reader) => usesOn(reader, dates));
    if (!uses) return;
    for (const date of dates) this.habits.forget(date);
    this.add(uses);
  }

  private async fetchOlder(prefix: string): Promise<void> {
    if (!this.since || prefix === '' || (this.exhausted && prefix.startsWith(this.exhausted)))
      return;
    const uses = await this.read((reader) => lastUsesStarting(reader, prefix, MOST_OLDER_PHRASES));
    if (!uses) return;
    if (uses.length < MOST_OLDER_PHRASES) this.exhausted = prefix;
    const unknown = uses.filter(({ text }) => !this.habits.phrases.has(phraseOf(text)));
    if (unknown.length > 0) this.add(unknown);
  }

  private add(uses: PhraseUse[]): void {
    this.habits.add(uses);
    this.state.setState({ habits: this.habits });
  }

  // Typing works without suggestions, and Day reports a database that cannot be read.
  private read(query: (reader: Reader) => Promise<PhraseUse[]>) {
    return this.diary.read(query).catch(() => undefined);
  }
}

export const phraseStoreOf = perDiary((diary) => new PhraseStore(diary, dayStoreOf(diary)));
