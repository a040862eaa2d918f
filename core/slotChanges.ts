import type { CalendarDate } from './calendar';
import { slotAt, type DaySlots, type SlotState } from './day';
import type { EntryContent } from './entryContent';
import { slotKey, type SlotAddress } from './slots';

export interface EntryWrite extends Partial<Pick<SlotState, 'otherTexts' | 'otherDetails'>> {
  /** Null clears the slot. */
  content: EntryContent | null;
  /** Only texts that the user saw this write replace. */
  replaces: string[];
  /** What the slot showed, which for a routine's fill may not be stored. */
  shown?: EntryContent | null;
  /** The content is another entry than the one shown, not that one reworded or recoloured. */
  isNew?: boolean;
  /** It takes back an earlier write, and brings the `otherTexts` that the write dismissed. */
  isUndo?: boolean;
  /** Where the content came from, in a move. */
  movedFrom?: SlotAddress;
  /** Where what was shown has gone, in a move. */
  movedTo?: SlotAddress;
  /** The date of the task whose entry was moved away from here, for Undo to give back. */
  formerTaskDate?: CalendarDate;
}

/** One slot's part in an operation. */
export interface SlotChange {
  address: SlotAddress;
  entry: EntryWrite;
  /** Its words have just come from the keyboard, not from anything in the diary. */
  isTyped?: boolean;
}

/** A new entry, or none, in place of whatever the slot shows. */
export function overwrite({ entry }: SlotState, content: EntryContent | null): EntryWrite {
  return { content, replaces: entry ? [entry.text] : [], shown: entry, isNew: true };
}

/** The slot as it will be once the change is stored. */
function slotAfter(state: SlotState, { entry }: SlotChange): SlotState {
  const displaced = state.entry && !state.entry.fromRoutineId ? [state.entry.text] : [];
  const otherTexts = [
    ...new Set([...state.otherTexts, ...(entry.otherTexts ?? []), ...displaced]),
  ].filter((text) => !entry.replaces.includes(text) && text !== entry.content?.text);
  return { ...state, entry: entry.content, entryKey: undefined, otherTexts };
}

export function slotsAfter(
  date: CalendarDate,
  slots: DaySlots,
  changes: readonly SlotChange[],
): DaySlots {
  const after = { ...slots };
  for (const change of changes.filter(({ address }) => address.date === date)) {
    after[slotKey(change.address)] = slotAfter(slotAt(after, change.address), change);
  }
  return after;
}

/** The change that gives the slot back what it holds now. */
export function inverseOf(before: SlotState, change: SlotChange): SlotChange {
  const { address, entry } = change;
  const kept = slotAfter(before, change).otherTexts;
  const otherTexts = before.otherTexts.filter((text) => !kept.includes(text));
  const written = entry.content?.text;
  return {
    address,
    entry: {
      content: before.entry,
      // Text that was taken from `otherTexts` goes back there, so it is not named.
      replaces: [
        ...(written === undefined || otherTexts.includes(written) ? [] : [written]),
        ...(entry.otherTexts ?? []),
      ],
      otherTexts,
      otherDetails: before.otherDetails,
      shown: entry.content,
      isNew: entry.isNew,
      isUndo: !entry.isUndo,
      movedFrom: entry.movedTo,
      movedTo: entry.movedFrom,
      formerTaskDate: entry.formerTaskDate,
    },
  };
}
