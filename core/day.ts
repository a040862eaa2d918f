import type { DiaryEntry } from './records';
import { HOURS, slotKey, SLOTS, type SlotPosition } from './slots';

/** What an entry holds, apart from where it is. */
export type EntryContent = Pick<DiaryEntry, 'text' | 'segmentId' | 'taskId' | 'fromRoutineId'>;

export interface SlotState {
  entry: EntryContent | null;
  otherTexts: string[];
  /** The segment that each of the other texts was written with. */
  otherSegments?: Partial<Record<string, string | null>>;
  /** The server refused a change to this slot. */
  rejected: boolean;
}

/** A day's slots by `slotKey`. A slot with nothing to show is left out. */
export type DaySlots = Partial<Record<string, SlotState>>;

export const BLANK_SLOT: SlotState = { entry: null, otherTexts: [], rejected: false };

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

export const isFree = ({ entry }: SlotState) => !entry;

export const statesAt = (slots: DaySlots, hour: number) =>
  SLOTS.map((slot) => slotAt(slots, { hour, slot }));

export const isEmptyHour = (slots: DaySlots, hour: number) => statesAt(slots, hour).every(isFree);

/** Where tapping an hour leads: its first free slot, or A when both are taken. */
export function slotToOpen(slots: DaySlots, hour: number): SlotPosition {
  return { hour, slot: SLOTS.find((slot) => isFree(slotAt(slots, { hour, slot }))) ?? 'A' };
}
