import type { CalendarDate } from './calendar';
import {
  isFree,
  slotAt,
  type DaySlots,
  type EntryContent,
  type EntryDraft,
  type EntryValues,
  type SlotState,
} from './day';
import { otherSlot, type SlotAddress, type SlotPosition } from './slots';

export interface EntryWrite {
  /** Null clears the slot. */
  content: EntryContent | null;
  /** Only texts that the user saw this write replace. */
  replaces: string[];
  /** Set by Undo alone, to put back what its action settled. */
  otherTexts?: string[];
  /** What the slot showed. Undo needs it for a routine's fill that was not stored. */
  shown?: EntryContent | null;
}

/** One slot's part in an operation. Whatever is left out stays as it is. */
export interface SlotChange {
  address: SlotAddress;
  entry?: EntryWrite;
  draft?: EntryDraft | null;
  /** The draft that Undo brings back: what was in the field. */
  draftOnUndo?: EntryDraft | null;
}

/** A slot as it was when the editor opened on it. Later pulls do not change this. */
export interface OpenedSlot {
  address: SlotAddress;
  shown: SlotState;
}

function savedValues({ entry }: SlotState): EntryValues {
  const { text = '', segmentId = null, taskId = null } = entry ?? {};
  return { text, segmentId, taskId, segmentFrom: 'entry' };
}

export function openingValues(shown: SlotState): EntryValues {
  const { text, segmentId, taskId, segmentFrom } = shown.draft?.values ?? savedValues(shown);
  return { text, segmentId, taskId, segmentFrom };
}

/** A restored draft hides the slot's entry, so it replaces only what it began with. */
function replacedByEditor({ entry, otherTexts, draft }: SlotState): string[] {
  return [...new Set([...(draft?.replaces ?? (entry ? [entry.text] : [])), ...otherTexts])];
}

function isUnchanged({ entry }: SlotState, { text, segmentId, taskId }: EntryValues): boolean {
  if (!entry) return text.trim() === '';
  return text.trim() === entry.text && segmentId === entry.segmentId && taskId === entry.taskId;
}

/** The draft that keeps these values, or null if there is nothing to lose. */
export function draftOf({ address, shown }: OpenedSlot, values: EntryValues): EntryDraft | null {
  if (values.text.trim() === '' || isUnchanged(shown, values)) return null;
  const { hour, slot } = address;
  return { values: { ...values, hour, slot }, replaces: replacedByEditor(shown) };
}

/**
 * Saves the editor's values; blank text clears. Unchanged values write no entry, unless the user
 * asked to save (`settles`) and there are other texts on show.
 */
export function saveChange(opened: OpenedSlot, values: EntryValues, settles: boolean): SlotChange {
  const { address, shown } = opened;
  const unchanged = isUnchanged(shown, values);
  if (unchanged && !(settles && shown.otherTexts.length > 0)) return { address, draft: null };

  const text = values.text.trim();
  const { segmentId, taskId } = values;
  const edited = text === '' ? null : { text, segmentId, taskId, fromRoutineId: null };
  const content = unchanged ? shown.entry : edited;
  const entry = { content, replaces: replacedByEditor(shown), shown: shown.entry };
  return { address, entry, draft: null };
}

function overwrite(address: SlotAddress, { entry }: SlotState, content: EntryContent | null) {
  return { address, entry: { content, replaces: entry ? [entry.text] : [], shown: entry } };
}

/** Moves an entry, or swaps it with the one there. Null where a draft is in the way. */
export function moveChanges(
  date: CalendarDate,
  slots: DaySlots,
  from: SlotPosition,
  to: SlotPosition,
): SlotChange[] | null {
  const [source, target] = [slotAt(slots, from), slotAt(slots, to)];
  if (!source.entry || source.draft || target.draft) return null;
  // The target is written first, so that the text is somewhere between any two pushes.
  return [
    overwrite({ date, hour: to.hour, slot: to.slot }, target, source.entry),
    overwrite({ date, hour: from.hour, slot: from.slot }, source, target.entry),
  ];
}

/** Places a task in the slot, or else in that hour's other one. Null if both are taken. */
export function placeTaskChange(
  date: CalendarDate,
  slots: DaySlots,
  { hour, slot: wanted }: SlotPosition,
  task: { id: string; title: string; segmentId: string | null },
): SlotChange | null {
  const slot = [wanted, otherSlot(wanted)].find((side) =>
    isFree(slotAt(slots, { hour, slot: side })),
  );
  if (!slot) return null;
  const { id: taskId, title: text, segmentId } = task;
  const content = { text, segmentId, taskId, fromRoutineId: null };
  return { address: { date, hour, slot }, entry: { content, replaces: [] } };
}

/** The slot as it will be once the change is stored, for showing it meanwhile. */
export function expectedState(state: SlotState, { entry, draft }: SlotChange): SlotState {
  const kept = (text: string) => !entry?.replaces.includes(text) && text !== entry?.content?.text;
  return {
    entry: entry ? entry.content : state.entry,
    otherTexts: [...new Set([...state.otherTexts, ...(entry?.otherTexts ?? [])])].filter(kept),
    draft: draft === undefined ? state.draft : draft,
    rejected: state.rejected,
  };
}
