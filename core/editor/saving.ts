import { slotAt, type DaySlots } from '../day';
import { isSameContent, NO_CONTENT, type EntryContent } from '../entryContent';
import { TEXT_LIMITS } from '../limits';
import { overwrite, type SlotChange } from '../slotChanges';
import { HOURS, otherSlot, type SlotAddress } from '../slots';
import { addressesOf, areAlike, blockAt, endOf, isSpanFree, type Span } from '../spans';
import { excessLength, isBlank } from '../text';
import { withWords } from './editing';
import { record } from './history';
import type {
  EditorState,
  KnownDays,
  Outcome,
  SaveEvent,
  SlotDraft,
  Suggestion,
  Visit,
} from './types';
import { entryOf, isTouched, slotsOn, thenClose, thenOpen, unchanged, withVisit } from './visits';

export const isTooLong = (text: string) => excessLength(text, TEXT_LIMITS.entry) > 0;

/** One hour's change, if it needs any. Writing also settles the other versions that were seen. */
function changeAt(
  { edit, opened, seen }: SlotDraft,
  slots: DaySlots,
  address: SlotAddress,
  wanted: EntryContent | null,
): SlotChange[] {
  const { entry: shown, otherTexts } = slotAt(slots, address);
  const isNew = edit.isNew || !areAlike(shown, opened);
  // The hours of a block keep their own task links, unless the link is what was changed.
  const keepsLink = wanted && shown && !isNew && edit.taskId === opened.taskId;
  const content = keepsLink ? { ...wanted, taskId: shown.taskId } : wanted;

  const isSeen = (text: string) => seen[address.hour]?.includes(text);
  const settled = otherTexts.filter(isSeen);
  if (isSameContent(shown, content) && settled.length === 0) return [];
  const replaces =
    shown && (shown.fromRoutineId || isSeen(shown.text)) ? [shown.text, ...settled] : settled;
  const isTyped = edit.isTyped && edit.text !== opened.text;
  return [{ address, entry: { content, shown, replaces, isNew }, isTyped }];
}

/** What Save does: it writes the selected hours, and empties what is left of the opened entry. */
export function changesOnSave(draft: SlotDraft, slots: DaySlots): SlotChange[] {
  const { edit, opened } = draft;
  const entry = entryOf(edit);
  const written = entry ? addressesOf(edit.span) : [];
  const emptied = addressesOf(edit.block ?? opened.span).filter((address) => {
    const there = slotAt(slots, address).entry;
    return (!there || areAlike(there, opened)) && !written.some((one) => one.hour === address.hour);
  });
  return [
    ...written.flatMap((address) => changeAt(draft, slots, address, entry)),
    ...emptied.flatMap((address) => changeAt(draft, slots, address, null)),
  ];
}

/** Where Next goes: to what follows a filled slot, and from an empty one to the next empty A. */
export function nextHour(draft: SlotDraft, slots: DaySlots): number | undefined {
  const end = endOf(isTouched(draft) ? draft.edit.span : blockAt(slots, draft.at));
  const wasFilled = !draft.opened.isNew;
  return HOURS.find(
    (hour) => hour >= end && (wasFilled || !slotAt(slots, { hour, slot: 'A' }).entry),
  );
}

/** Saves the sheet and stays. `more` is written in the same step. */
export function save(state: EditorState, visit: Visit, days: KnownDays, more: SlotChange[] = []) {
  const changes = [...changesOnSave(visit, slotsOn(days, visit.at)), ...more];
  const savedIn = visit.edit.isTyped ? visit : undefined;
  return record(state, days, { action: 'save', at: visit.at, changes, savedIn });
}

export function refuseTooLong(state: EditorState, visit: Visit): Outcome {
  return withVisit(state, { ...visit, isRefused: true, leavingBy: undefined });
}

function saveAndNext(state: EditorState, visit: Visit, days: KnownDays, more?: SlotChange[]) {
  const hour = nextHour(visit, slotsOn(days, visit.at));
  const saved = save(state, visit, days, more);
  return hour ? thenOpen(saved, days, { ...visit.at, hour, slot: 'A' }) : thenClose(saved);
}

function saveChip(state: EditorState, visit: Visit, days: KnownDays, chip: Suggestion): Outcome {
  const { edit } = visit;
  const slots = slotsOn(days, visit.at);
  const span = { ...edit.span, hours: chip.hours ?? edit.span.hours };
  const added: Span = { ...span, hour: endOf(edit.span), hours: span.hours - edit.span.hours };
  const beside: Span = { ...span, slot: otherSlot(span.slot), hours: chip.beside ? span.hours : 0 };
  // The chips are drawn a moment after the rest, so one may be out of date.
  if (!edit.isNew || added.hours < 0 || !isSpanFree(slots, added) || !isSpanFree(slots, beside)) {
    return unchanged(state);
  }

  const companion = chip.beside ? { ...NO_CONTENT, ...chip.beside } : null;
  const more = addressesOf(beside).map((address) => ({
    address,
    entry: overwrite(slotAt(slots, address), companion),
  }));
  const completed = { ...withWords(edit, chip, chip.taskId ?? edit.taskId), span };
  return saveAndNext(state, { ...visit, edit: completed }, days, more);
}

export function saveVisit(
  state: EditorState,
  visit: Visit,
  event: SaveEvent,
  days: KnownDays,
): Outcome {
  const { at, edit } = visit;
  if (event.type === 'useChip') {
    return event.visitId === visit.id ? saveChip(state, visit, days, event.chip) : unchanged(state);
  }
  if (event.type === 'clear') {
    const changes = addressesOf(edit.span).flatMap((address) =>
      changeAt(visit, slotsOn(days, at), address, null),
    );
    const unsaved = edit.isTyped && !isBlank(edit.text) ? visit : undefined;
    return thenClose(record(state, days, { action: 'save', at, changes, unsaved }));
  }
  if (isTooLong(edit.text)) return refuseTooLong(state, visit);
  return event.type === 'save'
    ? thenClose(save(state, visit, days))
    : saveAndNext(state, visit, days);
}
