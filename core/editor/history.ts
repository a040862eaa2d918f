import { isSameContent, type SlotState } from '../day';
import { inverseOf, type SlotChange } from '../slotChanges';
import { isSameAddress } from '../slots';
import type { Deed, EditorState, KnownDays, Outcome, Step } from './types';
import {
  draftOf,
  followEntry,
  isFromThisSheet,
  keptDraft,
  slotOf,
  thenVisit,
  unchanged,
} from './visits';

const MOST_STEPS = 100;

/** Makes changes as one step of the history. Drafts come back with Undo only if they held text. */
export function record(
  state: EditorState,
  days: KnownDays,
  deed: Deed,
  changes: SlotChange[],
): Outcome {
  const undo = changes.map((change) => inverseOf(slotOf(state, days, change.address), change));
  const step: Step = {
    ...deed,
    changes: undo.map((change) => ({ ...change, draft: change.draft ?? undefined })).reverse(),
    visitId: state.visit?.id,
    isNotable:
      deed.kind === 'saved'
        ? changes.length > 1 || changes.some(({ entry }) => entry?.replaces.length)
        : deed.kind !== 'replacedField',
  };
  const done = [...state.done, step].slice(-MOST_STEPS);
  return { state: { ...state, done, undone: [], correctable: null }, changes };
}

/** Drops the steps that only changed the field of a visit that is over, and displaced no draft. */
export function withoutSpentSteps(state: EditorState): EditorState {
  const isSpent = ({ changes, visitId }: Step) =>
    visitId !== state.visit?.id && !changes.some(({ entry, draft }) => entry ?? draft);
  return state.done.some(isSpent)
    ? { ...state, done: state.done.filter((step) => !isSpent(step)) }
    : state;
}

/** Nobody has written in the slot since, or cleared it. A routine's fill counts as empty. */
function isAsLeft({ entry }: SlotState, change: SlotChange): boolean {
  if (!change.entry) return true;
  const left = change.entry.shown ?? null;
  const wasVacant = !left || left.fromRoutineId !== null;
  return (wasVacant && Boolean(entry?.fromRoutineId)) || isSameContent(entry, left);
}

/** A step's change, for the slot as it is now. */
function fitted(slot: SlotState, { address, entry, draft }: SlotChange): SlotChange {
  if (!entry) return { address, draft: draft ?? null };
  const fill = slot.entry?.fromRoutineId ? [slot.entry.text] : [];
  const write = { ...entry, shown: slot.entry, replaces: [...entry.replaces, ...fill] };
  // A draft begun since stays, and the entry that returns beneath it is no conflict with it.
  if (draft !== undefined || !slot.draft || !entry.content) return { address, entry: write, draft };
  const replaces = [...slot.draft.replaces, entry.content.text];
  return { address, entry: write, draft: { ...slot.draft, replaces } };
}

/** An open editor goes back only to a slot that it has just been in, and never while typing. */
function thenShow(outcome: Outcome, days: KnownDays, step: Step): Outcome {
  const { state, changes } = outcome;
  const { visit } = state;
  if (!visit) return outcome;
  const here = changes.find(({ address }) => isSameAddress(address, visit.at));
  const typed = visit.touched ? draftOf(visit) : null;
  if (
    here?.entry &&
    typed &&
    (here.draft === undefined || here.draft?.values.text === typed.values.text)
  ) {
    const replaces = here.draft?.replaces ?? visit.replaces;
    const followed = { ...followEntry(visit, here.entry.content), replaces };
    return { ...outcome, state: { ...state, visit: followed } };
  }
  if (here) {
    const shown = changes.map((one) =>
      one === here && visit.touched ? { ...one, draft: one.draft ?? null } : one,
    );
    return thenVisit({ ...outcome, changes: shown }, days, visit.at);
  }
  if (typed || !isFromThisSheet(state, step.visitId) || step.span.date !== visit.at.date)
    return outcome;
  return thenVisit({ ...outcome, changes: [...changes, ...keptDraft(visit)] }, days, step.span);
}

/** Undo, or Redo: takes back the newest step of one list, and puts its opposite on the other. */
export function takeBack(state: EditorState, days: KnownDays, list: 'done' | 'undone'): Outcome {
  const step = state[list].at(-1);
  if (!step) return unchanged(state);
  const rest = { ...state, [list]: state[list].slice(0, -1), correctable: null };
  const slotFor = ({ address }: SlotChange) => slotOf(state, days, address);

  const possible = step.changes.filter((change) => isAsLeft(slotFor(change), change));
  // Half a move taken back would lose an entry, or double it.
  const isMove = step.kind === 'moved' || step.kind === 'swapped';
  if (possible.length < (isMove ? step.changes.length : 1)) {
    return { ...unchanged(rest), report: { type: 'changedElsewhere', deed: step } };
  }

  const changes = possible.map((change) => fitted(slotFor(change), change));
  const shown = thenShow({ state: rest, changes }, days, step);
  const opposite: Step = {
    ...step,
    changes: changes.map((change) => inverseOf(slotFor(change), change)).reverse(),
    visitId: shown.state.lastVisitId > state.lastVisitId ? shown.state.lastVisitId : step.visitId,
  };
  const other = list === 'done' ? 'undone' : 'done';
  return {
    state: { ...shown.state, [other]: [...state[other], opposite] },
    changes: shown.changes,
    report: { type: list === 'done' ? 'undid' : 'redid', deed: step },
  };
}

/** The history as if the event that led from `before` to `after` had not happened. */
export function withoutEvent(
  state: EditorState,
  before: EditorState,
  after: EditorState,
): EditorState {
  const reverted = (list: 'done' | 'undone') => {
    const [added, removed] = [after[list].at(-1), before[list].at(-1)];
    const kept = state[list].filter((step) => step !== added || before[list].includes(step));
    return removed && !after[list].includes(removed) ? [...kept, removed] : kept;
  };
  return { ...state, done: reverted('done'), undone: reverted('undone'), correctable: null };
}
