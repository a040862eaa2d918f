import { contentOf, type EntryContent, type EntryDetails } from './entryContent';
import { writingsOf } from './merge/state';
import { detailsFor, firstWritingOf, idOf } from './merge/writings';
import type { DiaryEntry } from './records';
import { slotKey, SLOTS, type SlotPosition } from './slots';

export interface SlotState {
  entry: EntryContent | null;
  /** The same while the entry is only reworded or recoloured. Unknown until it is stored. */
  entryKey?: string | null;
  otherTexts: string[];
  /** The colour and task of each of the other texts. */
  otherDetails?: Partial<Record<string, EntryDetails>>;
  /** The server refused a change to this slot. */
  rejected: boolean;
}

/** A day's slots by `slotKey`. A slot with nothing to show is left out. */
export type DaySlots = Partial<Record<string, SlotState>>;

export const BLANK_SLOT: SlotState = { entry: null, otherTexts: [], rejected: false };

export function slotStateOf(record: DiaryEntry): SlotState {
  const { text, otherTexts, deleted } = record;
  const writings = writingsOf('DiaryEntry', record);
  const shown = writings.filter((one) => one.text === text).at(-1);
  const details = otherTexts.map((other) => [other, detailsFor(other, writings)]);
  return {
    ...BLANK_SLOT,
    entry: deleted ? null : contentOf(record),
    entryKey: shown && idOf(firstWritingOf(shown)),
    otherTexts,
    ...(details.length > 0 && { otherDetails: Object.fromEntries(details) }),
  };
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
