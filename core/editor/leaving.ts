import { slotAt } from '../day';
import { isSameContent } from '../entryContent';
import { slotsAfter } from '../slotChanges';
import { addressesOf } from '../spans';
import { isBlank } from '../text';
import { changesOnSave, isTooLong, refuseTooLong, save } from './saving';
import type { EditorEvent, EditorState, KnownDays, Outcome, Visit, WayOut } from './types';
import { isTouched, slotsOn, thenClose, thenOpen, unchanged, withVisit } from './visits';

function thenGo(outcome: Outcome, days: KnownDays, { edit }: Visit, way: WayOut): Outcome {
  if (way.type === 'open') return thenOpen(outcome, days, way.at, way.hours);
  const slots = slotsAfter(edit.span.date, slotsOn(days, edit.span), outcome.changes);
  const entry = addressesOf(edit.span)
    .map((address) => slotAt(slots, address).entry)
    .find(Boolean);
  if (way.type === 'close' || !entry) return thenClose(outcome);
  const { text, segmentId } = entry;
  return { ...thenClose(outcome), handOver: { to: way.type, span: edit.span, text, segmentId } };
}

/** Any way out but Save and Clear. What only adds is saved, and anything else is asked about. */
export function leave(state: EditorState, visit: Visit, way: WayOut, days: KnownDays): Outcome {
  const { at, edit, opened } = visit;
  // Hours that were selected for Move or Make routine are no edit.
  const takesHours = way.type === 'pickUp' || way.type === 'makeRoutine';
  const isEdited = takesHours ? !isSameContent(edit, opened) : isTouched(visit);
  if (!isEdited || isBlank(edit.text)) return thenGo(unchanged(state), days, visit, way);

  const altersSaved = changesOnSave(visit, slotsOn(days, at)).some(
    ({ entry }) => entry.shown || entry.replaces.length > 0,
  );
  if (altersSaved || isTooLong(edit.text)) return withVisit(state, { ...visit, leavingBy: way });
  return thenGo(save(state, visit, days), days, visit, way);
}

export function answer(
  state: EditorState,
  visit: Visit,
  event: Extract<EditorEvent, { type: 'answer' }>,
  days: KnownDays,
): Outcome {
  const way = visit.leavingBy;
  if (!way || event.answer === 'keepEditing') {
    return withVisit(state, { ...visit, leavingBy: undefined });
  }
  if (event.answer === 'discard') return thenGo(unchanged(state), days, visit, way);
  if (isTooLong(visit.edit.text)) return refuseTooLong(state, visit);
  return thenGo(save(state, visit, days), days, visit, way);
}
