import type { SlotState } from '../day';
import { isSameContent } from '../entryContent';
import { inverseOf, slotsAfter, type SlotChange } from '../slotChanges';
import type { EditorState, KnownDays, Outcome, SlotDraft, Step, Visit } from './types';
import {
  draftAt,
  followEntry,
  isTouched,
  slotOf,
  slotsOn,
  thenOpen,
  thenShow,
  unchanged,
} from './visits';

const MOST_STEPS = 100;

export const isStep = (one: Step | SlotDraft): one is Step => 'changes' in one;

/** Whether Undo would take back something in the sheet, and nothing that is saved. */
export const hasEdit = (visit: Visit | null): visit is Visit =>
  visit !== null && (isTouched(visit) || visit.wiped !== undefined);

const inverseOfAll = (days: KnownDays, changes: SlotChange[]) =>
  changes.map((change) => inverseOf(slotOf(days, change.address), change)).reverse();

/** Makes changes as one step of the history. */
export function record(state: EditorState, days: KnownDays, made: Omit<Step, 'inverse'>): Outcome {
  const { changes } = made;
  if (changes.length === 0) return unchanged(state);
  const step = { ...made, inverse: inverseOfAll(days, changes) };
  const done = [...state.done, step].slice(-MOST_STEPS);
  return { state: { ...state, done, undone: [] }, changes, report: { type: 'did', step } };
}

/** Nobody has written in the slot since, or cleared it. A routine's fill counts as empty. */
function isAsLeft({ entry }: SlotState, { entry: { shown = null } }: SlotChange): boolean {
  const wasVacant = !shown || shown.fromRoutineId !== null;
  return (wasVacant && Boolean(entry?.fromRoutineId)) || isSameContent(entry, shown);
}

/** Those of a step's changes that can still be made, each over what its slot shows now. */
function stillPossible(days: KnownDays, { action }: Step, changes: SlotChange[]): SlotChange[] {
  const possible = changes.filter((change) => isAsLeft(slotOf(days, change.address), change));
  // Half a move would lose an entry, or double it.
  if (possible.length < changes.length && (action === 'move' || action === 'swap')) return [];
  return possible.map((change) => {
    const { address, entry } = change;
    const shown = slotOf(days, change.address).entry;
    const fill = shown?.fromRoutineId ? [shown.text] : [];
    return { address, entry: { ...entry, shown, replaces: [...entry.replaces, ...fill] } };
  });
}

/** An open sheet goes to the step to show it, unless it holds an edit. */
export function thenShowStep(outcome: Outcome, days: KnownDays, step: Pick<Step, 'at'>): Outcome {
  const { state, changes } = outcome;
  if (!hasEdit(state.visit)) return state.visit ? thenOpen(outcome, days, step.at) : outcome;
  const { at } = state.visit;
  const { seen } = draftAt(slotsAfter(at.date, slotsOn(days, at), changes), at);
  const redone = changes.map(({ address: { hour } }) => [hour, seen[hour]]);
  const visit = { ...state.visit, seen: { ...state.visit.seen, ...Object.fromEntries(redone) } };
  return { ...outcome, state: { ...state, visit } };
}

/** Takes back the unsaved edit if there is one, or else the last saved change. */
export function undo(state: EditorState, days: KnownDays): Outcome {
  const { visit, done, undone } = state;
  if (hasEdit(visit)) {
    const outcome = unchanged({ ...state, undone: [...undone, visit] });
    if (!visit.wiped) return thenOpen(outcome, days, visit.at);
    return thenShow(outcome, { ...visit, edit: visit.wiped, wiped: undefined });
  }

  const last = done.at(-1);
  if (!last) return unchanged(state);
  const rest = { ...state, done: done.slice(0, -1) };
  const inverse = stillPossible(days, last, last.inverse);
  if (inverse.length === 0) {
    return { ...unchanged(rest), report: { type: 'changedSince', step: last } };
  }
  const step = {
    ...last,
    inverse,
    changes: inverseOfAll(days, inverse),
    savedIn: undefined,
    unsaved: undefined,
  };
  const outcome: Outcome = {
    state: { ...rest, undone: [...undone, step] },
    changes: inverse,
    report: { type: 'undid', step },
  };
  return last.unsaved ? thenShow(outcome, last.unsaved) : thenShowStep(outcome, days, step);
}

export function redo(state: EditorState, days: KnownDays): Outcome {
  const last = state.undone.at(-1);
  if (!last) return unchanged(state);
  const rest = { ...state, undone: state.undone.slice(0, -1) };
  if (!isStep(last)) return thenShow(unchanged(rest), followEntry(last, slotsOn(days, last.at)));

  const changes = stillPossible(days, last, last.changes);
  if (changes.length === 0) {
    return { ...unchanged(rest), report: { type: 'changedSince', step: last } };
  }
  const step = { ...last, changes, inverse: inverseOfAll(days, changes) };
  const outcome: Outcome = {
    state: { ...rest, done: [...state.done, step] },
    changes,
    report: { type: 'redid', step },
  };
  return thenShowStep(outcome, days, step);
}
