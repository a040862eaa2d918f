import { createStore } from 'zustand';
import type { CalendarDate } from '@Core/calendar';
import type { EntryContent } from '@Core/day';
import type { SlotAddress } from '@Core/slots';
import type { PhraseUse } from '@Core/suggestions';
import { foldText } from '@Core/text';
import type { Diary, Reader } from '@Services/database/Diary';
import { lastUsesStarting, RECENT_USES, recentUses, usesOn } from '@Services/entries/phraseUses';
import { perDiary } from './diaryStore';

const MOST_DATES_TO_PATCH = 14;
const MOST_OLDER_PHRASES = 6;

/** The latest entries, held in memory so that a keystroke never waits for the database. */
export class PhraseStore {
  readonly state = createStore<{ uses: PhraseUse[] }>(() => ({ uses: [] }));
  private holdsWholeDiary = false;
  private saving: PhraseUse[] = [];

  constructor(private readonly diary: Diary) {
    void this.reload();
    diary.subscribe((changes) => {
      const dates = [...(changes.get('DiaryEntry') ?? [])];
      if (dates.length > MOST_DATES_TO_PATCH) void this.reload();
      else if (dates.length > 0) void this.patch(dates);
    });
  }

  get uses(): PhraseUse[] {
    return [...this.saving, ...this.state.getState().uses];
  }

  /** Counts an entry while its write is under way, so that the very next hour can recall it. */
  expect(address: SlotAddress, { text, segmentId }: EntryContent, write: Promise<unknown>): void {
    const updatedAt = this.diary.now().toISOString();
    const use = { ...address, phrase: foldText(text), text, segmentId, updatedAt };
    this.saving.push(use);
    // This read queues behind the one that the write sets off.
    void Promise.allSettled([write])
      .then(() => this.read(async () => []))
      .then(() => (this.saving = this.saving.filter((other) => other !== use)));
  }

  /** Phrases that start this way, from the part of the diary that is not in memory. */
  async older(prefix: string): Promise<PhraseUse[]> {
    if (this.holdsWholeDiary || prefix === '') return [];
    return this.read((reader) => lastUsesStarting(reader, prefix, MOST_OLDER_PHRASES));
  }

  private async reload(): Promise<void> {
    const uses = await this.read(recentUses);
    this.holdsWholeDiary = uses.length < RECENT_USES;
    this.state.setState({ uses });
  }

  private async patch(dates: CalendarDate[]): Promise<void> {
    const fresh = await this.read((reader) => usesOn(reader, dates));
    this.state.setState(({ uses }) => ({
      uses: [...fresh, ...uses.filter(({ date }) => !dates.includes(date))],
    }));
  }

  // Typing works without suggestions, and Day reports a database that cannot be read.
  private read(query: (reader: Reader) => Promise<PhraseUse[]>): Promise<PhraseUse[]> {
    return this.diary.read(query).catch(() => []);
  }
}

export const phraseStoreOf = perDiary((diary) => new PhraseStore(diary));
