import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';
import { shiftDate, type CalendarDate } from '@Core/calendar';
import { BLANK_SLOT, type DaySlots } from '@Core/day';
import { slotsAfter, type SlotChange } from '@Core/slotChanges';
import type { SlotAddress } from '@Core/slots';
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
  private readonly readListeners: (() => void)[] = [];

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
      Object.entries(this.state.getState().days).filter(([held]) => near.includes(held)),
    );
    this.state.setState({ date, days, readFailed: false });
    if (!days[date]) await this.load(date);
    for (const other of new Set(near)) if (other !== date && !days[other]) void this.load(other);
  }

  onRead(listener: () => void): void {
    this.readListeners.push(listener);
  }

  /** Shows changes at once and stores them, along with the end of a slot's draft. */
  async change(changes: SlotChange[], endedDraft?: SlotAddress): Promise<void> {
    this.preview(changes);
    try {
      await changeSlots(this.diary, changes, endedDraft);
    } catch (error) {
      await Promise.all(datesOf(changes).map((date) => this.load(date)));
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
      if (anyDay || dates?.has(date)) void this.load(date);
      else if (dates && day?.tasks.some(({ done }) => done)) void this.checkPlacing(date, day);
    }
  }

  /** A done task counts as placed by an entry on any date, so a change elsewhere can affect this day. */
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
      this.put(date, day);
    } catch {
      if (date === this.state.getState().date) this.state.setState({ readFailed: true });
    }
    for (const listener of this.readListeners) listener();
  }

  /** Keeps each part that is unchanged, so that only the slots that differ repaint. */
  private put(date: CalendarDate, day: DayView, changes: SlotChange[] = []): void {
    const { days } = this.state.getState();
    const held = days[date];
    const slots = slotsAfter(date, day.slots, changes);
    for (const [key, state] of Object.entries(slots)) {
      slots[key] = keepIfEqual(held?.slots[key] ?? BLANK_SLOT, state);
    }
    const placed = changes.map(
      ({ address, entry }) => address.date === date && entry.content?.taskId,
    );
    const unplacedTasks = day.unplacedTasks.filter(({ id }) => !placed.includes(id));
    const next = keepIfEqual(held, {
      ...day,
      slots,
      tasks: keepIfEqual(held?.tasks, day.tasks),
      unplacedTasks: keepIfEqual(held?.unplacedTasks, unplacedTasks),
    });
    if (next !== held) this.state.setState({ days: { ...days, [date]: next } });
  }
}

export const dayStoreOf = perDiary((diary) => new DayStore(diary));
