import {
  isSameContent,
  slotAt,
  type EntryContent,
  type EntryDraft,
  type EntryValues,
  type SlotState,
} from '../day';
import { slotsAfter, type SlotChange } from '../slotChanges';
import { isSameAddress, type SlotAddress } from '../slots';
import { isBlank } from '../text';
import type { EditorState, KnownDays, Outcome, Visit } from './types';

export const unchanged = (state: EditorState): Outcome => ({ state, changes: [] });

export function valuesOf(entry: EntryContent | null): EntryValues {
  const { text = '', segmentId = null, taskId = null } = entry ?? {};
  return { text, segmentId, taskId, segmentFrom: 'entry' };
}

/** The entry that saving these values gives. Blank text gives none. */
export function entryOf({ text, segmentId, taskId }: EntryValues): EntryContent | null {
  return isBlank(text) ? null : { text: text.trim(), segmentId, taskId, fromRoutineId: null };
}

export const isEdited = ({ values, saved }: Visit) => !isSameContent(entryOf(values), saved);

/** The draft that keeps what is in the field, or null if there is nothing to lose. */
export function draftOf(visit: Visit): EntryDraft | null {
  const { at, values, replaces, touched, foundDraft } = visit;
  if (!touched) return foundDraft;
  if (isBlank(values.text) || !isEdited(visit)) return null;
  return { values: { ...values, hour: at.hour, slot: at.slot }, replaces };
}

/** A slot as the user has it: the days lag behind the field, so that typing repaints no grid. */
export function slotOf({ visit }: EditorState, days: KnownDays, address: SlotAddress): SlotState {
  const slot = slotAt(days[address.date]?.slots, address);
  return visit && isSameAddress(visit.at, address) ? { ...slot, draft: draftOf(visit) } : slot;
}

/** What leaving without saving stores. */
export function keptDraft(visit: Visit | null): SlotChange[] {
  return visit?.touched
    ? [{ address: visit.at, draft: draftOf(visit), isTyped: visit.isTyped }]
    : [];
}

/** The outcome, with the editor open on a slot as its changes will leave it. */
export function thenVisit(
  outcome: Outcome,
  days: KnownDays,
  { date, hour, slot }: SlotAddress,
  hours = 1,
): Outcome {
  const { state, changes } = outcome;
  const at = { date, hour, slot };
  const { entry, draft, otherTexts } = slotAt(
    slotsAfter(date, days[date]?.slots ?? {}, changes),
    at,
  );
  const { text, segmentId, taskId, segmentFrom } = draft?.values ?? valuesOf(entry);
  const id = state.lastVisitId + 1;
  const visit: Visit = {
    id,
    firstId: state.visit?.firstId ?? id,
    at,
    span: { ...at, hours },
    choosingEnd: hours > 1,
    values: { text, segmentId, taskId, segmentFrom },
    saved: entry,
    // A draft replaces only what it was begun over.
    replaces: [...new Set([...(draft?.replaces ?? (entry ? [entry.text] : [])), ...otherTexts])],
    foundDraft: draft,
    touched: false,
    isTyped: false,
    linkedByTitle: false,
    refused: null,
  };
  return { ...outcome, state: { ...state, visit, lastVisitId: id } };
}

/** The outcome, with the sheet closed. Its last change is reported if that deserves an Undo. */
export function thenClose({ state, changes }: Outcome): Outcome {
  const step = state.done.at(-1);
  const offersUndo =
    step?.isNotable && isFromThisSheet(state, step.visitId) && state.undone.length === 0;
  return {
    state: { ...state, visit: null },
    changes,
    report: offersUndo ? { type: 'did', deed: step } : undefined,
  };
}

export function isFromThisSheet({ visit }: EditorState, visitId = 0): boolean {
  return visit !== null && visitId >= visit.firstId;
}

/** The visit over an entry that has changed beneath it: what the user has not edited follows. */
export function followEntry(visit: Visit, entry: EntryContent | null): Visit {
  if (isSameContent(entry, visit.saved)) return visit;
  const { values, touched, foundDraft } = visit;
  const [was, now] = [valuesOf(visit.saved), valuesOf(entry)];
  if (!touched && !foundDraft) return { ...visit, saved: entry, values: now };
  if (!entry || !touched || values.text !== was.text) return { ...visit, saved: entry };
  const follow = (name: 'segmentId' | 'taskId') =>
    (values[name] === was[name] ? now : values)[name];
  return {
    ...visit,
    saved: entry,
    values: { ...values, text: now.text, segmentId: follow('segmentId'), taskId: follow('taskId') },
  };
}
