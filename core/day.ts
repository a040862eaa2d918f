import type { DiaryEntry } from './records';
import { HOURS, slotKey, SLOTS, type SlotPosition } from './slots';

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
  /** The segment that each of the other texts was written with. */
  otherSegments?: Partial<Record<string, string | null>>;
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

type Compared = Pick<EntryContent, 'text' | 'segmentId' | 'taskId'> | null;

/** Whether two entries are the same in all that a user can choose. */
export function isSameContent(one: Compared, other: Compared): boolean {
  return (
    one?.text === other?.text &&
    one?.segmentId === other?.segmentId &&
    one?.taskId === other?.taskId
  );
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

/** Where logging goes on: A in these hours if B came first, or else the next free slot below. */
export function nextFreeSlot(
  slots: DaySlots,
  { hour, slot }: SlotPosition,
  hours = 1,
): SlotPosition | undefined {
  const logged = HOURS.filter((one) => one >= hour && one < hour + hours);
  const beside = slot === 'B' ? logged.map((one): SlotPosition => ({ hour: one, slot: 'A' })) : [];
  const below = HOURS.filter((later) => later >= hour + hours).map((later) => ({
    hour: later,
    slot,
  }));
  return [...beside, ...below].find((position) => isFree(slotAt(slots, position)));
}
