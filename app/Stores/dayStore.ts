import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';
import { shiftDate, type CalendarDate } from '@Core/calendar';
import { BLANK_SLOT, type DaySlots } from '@Core/day';
import { slotsAfter, type SlotChange } from '@Core/slotChanges';
import { slotKey, type SlotAddress } from '@Core/slots';
import type { Changes, Diary, Topic } from '@Services/database/Diary';
import { changeSlots } from '@Services/entries/changeSlots';
import { readDay, type DayView } from '@Services/entries/readDay';
import { readUnplaced } from '@Services/planning/tasks';
import { keepIfEqual } from '@Utils/changedFields';
import { useClockStore } from './clockStore';
import { perDiary } from './diaryStore';

export interface DayState {
  /** The date on show. */
  date: CalendarDate;
  /** That date, its neighbours and today, each once it has been read. */
  days: Partial<Record<CalendarDate, DayView>>;
  readFailed: boolean;
}

const ANY_DAY_TOPICS: Topic[] = ['Routine', 'Cycle', 'Goal', 'Action', 'DailyTask', 'Rejections'];

const addressKey = (address: SlotAddress) => `${address.date} ${slotKey(address)}`;

const datesOf = (changes: SlotChange[]) => [...new Set(changes.map(({ address }) => address.date))];

/** The days in memory. A change shows at once, and the database's answer then replaces it. */
export class DayStore {
  readonly state = createStore<DayState>(() => ({
    date: useClockStore.getState().today,
    days: {},
    readFailed: false,
  }));

  /** Resolves once the first date can be shown. */
  readonly opened: Promise<void>;

  private changesMade = 0;
  private kept?: CalendarDate;
  private readonly readListeners: (() => void)[] = [];
  /** Drafts that the database has not taken yet, or has refused. They outlive any read. */
  private readonly unstoredDrafts = new Map<string, SlotChange>();

  constructor(readonly diary: Diary) {
    diary.subscribe((changes) => this.refresh(changes));
    this.opened = this.show(this.state.getState().date);
  }

  slotsOn(date: CalendarDate): DaySlots {
    return this.state.getState().days[date]?.slots ?? {};
  }

  /** A date's slots once they have been read, or undefined if they cannot be. */
  async readSlots(date: CalendarDate): Promise<DaySlots | undefined> {
    if (!this.state.getState().days[date]) await this.load(date);
    return this.state.getState().days[date]?.slots;
  }

  /** Turns to a date, and resolves once it can be shown. */
  async show(date: CalendarDate): Promise<void> {
    const near = [date, shiftDate(date, -1), shiftDate(date, 1), useClockStore.getState().today];
    const days = Object.fromEntries(
      Object.entries(this.state.getState().days).filter(
        ([held]) => near.includes(held) || held === this.kept,
      ),
    );
    this.state.setState({ date, days, readFailed: false });
    if (!days[date]) await this.load(date);
    for (const other of new Set(near)) if (other !== date && !days[other]) void this.load(other);
  }

  /** Holds a date whatever is on show, as an editor that is open past midnight needs. */
  keepInMemory(date: CalendarDate | undefined): void {
    this.kept = date;
  }

  onRead(listener: () => void): void {
    this.readListeners.push(listener);
  }

  /** Shows changes and stores them. Typing is stored `unseen`, so that it repaints no slot. */
  async change(changes: SlotChange[], { unseen = false } = {}): Promise<void> {
    const drafts = changes.flatMap(({ address, draft }) =>
      draft === undefined ? [] : [{ address, draft }],
    );
    for (const draft of drafts) this.unstoredDrafts.set(addressKey(draft.address), draft);
    const forgetDrafts = () => {
      for (const [key, draft] of this.unstoredDrafts) {
        if (drafts.some((own) => own === draft)) this.unstoredDrafts.delete(key);
      }
    };
    if (!unseen) this.preview(changes);
    try {
      await changeSlots(this.diary, changes, { unseen });
      forgetDrafts();
    } catch (error) {
      if (changes.some(({ entry }) => entry)) {
        forgetDrafts();
        await Promise.all(datesOf(changes).map((date) => this.load(date)));
      }
      throw error;
    }
  }

  private preview(changes: SlotChange[]): void {
    this.changesMade += 1;
    for (const date of datesOf(changes)) {
      const day = this.state.getState().days[date];
      if (day) this.put(date, day, changes);
    }
  }

  private refresh(changes: Changes): void {
    const anyDay = ANY_DAY_TOPICS.some((topic) => changes.has(topic));
    const dates = changes.get('DiaryEntry');
    for (const [date, day] of Object.entries(this.state.getState().days)) {
      if (anyDay || dates?.has(date) || changes.get('Drafts')?.has(date)) void this.load(date);
      else if (dates && day?.tasks.some(({ done }) => done)) void this.checkPlacing(date, day);
    }
  }

  /** An entry on another date can place or free a task of this date that is done, but seldom does. */
  private async checkPlacing(date: CalendarDate, { tasks, unplacedTasks }: DayView): Promise<void> {
    const found = await this.diary
      .read((reader) => readUnplaced(reader, date, tasks))
      .catch(() => undefined);
    if (!isEqual(found, unplacedTasks)) await this.load(date);
  }

  private async load(date: CalendarDate): Promise<void> {
    const changesBefore = this.changesMade;
    try {
      const day = await this.diary.read((reader) => readDay(reader, date));
      // A read that was queued before a change would take that change off the screen.
      if (changesBefore !== this.changesMade) return this.load(date);
      this.put(date, day, [...this.unstoredDrafts.values()]);
    } catch {
      if (date === this.state.getState().date) this.state.setState({ readFailed: true });
    }
    for (const listener of this.readListeners) listener();
  }

  /** Keeps each part that is unchanged, so that only the slots that differ repaint. */
  private put(date: CalendarDate, day: DayView, changes: SlotChange[]): void {
    const { days } = this.state.getState();
    const held = days[date];
    const slots = slotsAfter(date, day.slots, changes);
    for (const [key, state] of Object.entries(slots)) {
      slots[key] = keepIfEqual(held?.slots[key] ?? BLANK_SLOT, state);
    }
    const next = keepIfEqual(held, {
      ...day,
      slots,
      tasks: keepIfEqual(held?.tasks, day.tasks),
      unplacedTasks: keepIfEqual(held?.unplacedTasks, day.unplacedTasks),
    });
    if (next !== held) this.state.setState({ days: { ...days, [date]: next } });
  }
}

export const dayStoreOf = perDiary((diary) => new DayStore(diary));
