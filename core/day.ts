import type { DiaryEntry } from './records';
import { HOURS, otherSlot, slotKey, SLOTS, type SlotPosition } from './slots';

/** What an entry holds, apart from where it is. */
export type EntryContent = Pick<DiaryEntry, 'text' | 'segmentId' | 'taskId' | 'fromRoutineId'>;

/** The Slot editor's form. */
export interface EntryValues extends Pick<EntryContent, 'text' | 'segmentId' | 'taskId'> {
  /** Whether the segment is the entry's own, was just picked, or was recalled from the text. */
  segmentFrom: 'entry' | 'pick' | 'memory';
}

export interface EntryDraft {
  values: EntryValues & SlotPosition;
  replaces: string[];
}

export interface SlotState {
  entry: EntryContent | null;
  otherTexts: string[];
  draft: EntryDraft | null;
  /** The server refused a change to this slot. */
  rejected: boolean;
}

/** A day's slots by `slotKey`. A slot with nothing to show is left out. */
export type DaySlots = Partial<Record<string, SlotState>>;

export const BLANK_SLOT: SlotState = { entry: null, otherTexts: [], draft: null, rejected: false };

export function contentOf({ text, segmentId, taskId, fromRoutineId }: EntryContent): EntryContent {
  return { text, segmentId, taskId, fromRoutineId };
}

export function slotAt(slots: DaySlots | undefined, position: SlotPosition): SlotState {
  return slots?.[slotKey(position)] ?? BLANK_SLOT;
}

/** A draft occupies its slot as an entry does. */
export function isFree({ entry, draft }: SlotState): boolean {
  return !entry && !draft;
}

export const statesAt = (slots: DaySlots, hour: number) =>
  SLOTS.map((slot) => slotAt(slots, { hour, slot }));

export const isEmptyHour = (slots: DaySlots, hour: number) => statesAt(slots, hour).every(isFree);

/** Where tapping an hour leads: its first free slot, or A when both are taken. */
export function slotToOpen(slots: DaySlots, hour: number): SlotPosition {
  return { hour, slot: SLOTS.find((slot) => isFree(slotAt(slots, { hour, slot }))) ?? 'A' };
}

export function nextEmptyHour(slots: DaySlots, after: number): number | undefined {
  return HOURS.find((hour) => hour > after && isEmptyHour(slots, hour));
}

/** What a ditto mark would repeat: the hour before, in the same slot if that is filled. */
export function entryBefore(slots: DaySlots, { hour, slot }: SlotPosition): EntryContent | null {
  const before = (side: typeof slot) => slotAt(slots, { hour: hour - 1, slot: side }).entry;
  return before(slot) ?? before(otherSlot(slot));
}
