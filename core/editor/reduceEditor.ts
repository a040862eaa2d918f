import type { CalendarDate } from '../calendar';
import { changesToKeep } from '../conflicts';
import { arrange } from './arranging';
import { editVisit } from './editing';
import { isStep, record, redo, thenShowStep, undo } from './history';
import { correct } from './lateTyping';
import { answer, leave } from './leaving';
import { saveVisit } from './saving';
import type { EditorEvent, EditorState, KnownDays, Outcome } from './types';
import { draftAt, followEntry, slotsOn, thenOpen, thenShow, unchanged, withVisit } from './visits';

export const CLOSED_EDITOR: EditorState = { visit: null, lastVisitId: 0, done: [], undone: [] };

/** All the rules for changing slots: the next state, and the changes to store for it. */
export function reduceEditor(state: EditorState, event: EditorEvent, days: KnownDays): Outcome {
  const outcome = outcomeOf(state, event, days);
  const [before, after] = [state.visit, outcome.state.visit];
  const hasMovedOn = before?.id !== after?.id || before?.edit.text !== after?.edit.text;
  if (!hasMovedOn || event.type === 'undo' || event.type === 'redo') return outcome;
  // Redoing an unsaved edit would now write over newer typing, or go back to a slot that was left.
  return { ...outcome, state: { ...outcome.state, undone: outcome.state.undone.filter(isStep) } };
}

/** The dates that must be among the known days before an event is reduced. */
export function datesNeeded(state: EditorState, event: EditorEvent): CalendarDate[] {
  return [...(state.visit ? [state.visit.at.date] : []), ...datesOf(state, event)];
}

function datesOf(state: EditorState, event: EditorEvent): CalendarDate[] {
  switch (event.type) {
    case 'open':
      return [event.at.date];
    case 'keepVersion':
      return [event.conflict.date];
    case 'resume':
      return [event.draft.at.date];
    case 'move':
      return [event.from.date, event.to.date];
    case 'placeTask':
      return [event.dated, event.to.date];
    case 'copyDay':
      return [event.from, event.to];
    case 'undo':
    case 'redo': {
      const last = state[event.type === 'undo' ? 'done' : 'undone'].at(-1);
      if (!last) return [];
      return isStep(last) ? last.changes.map(({ address }) => address.date) : [last.at.date];
    }
    default:
      return [];
  }
}

function outcomeOf(state: EditorState, event: EditorEvent, days: KnownDays): Outcome {
  const { visit } = state;
  switch (event.type) {
    case 'undo':
      return undo(state, days);
    case 'redo':
      return redo(state, days);
    case 'correct':
      return correct(state, event, days);
    case 'keepVersion': {
      const { conflict, text } = event;
      const changes = changesToKeep(text, conflict, slotsOn(days, conflict));
      const step = { action: 'save' as const, at: visit?.at ?? conflict, changes };
      return thenShowStep(record(state, days, step), days, step);
    }
    case 'resume': {
      const slots = slotsOn(days, event.draft.at);
      const draft = { ...draftAt(slots, event.draft.at), ...event.draft };
      return thenShow(unchanged(state), followEntry(draft, slots));
    }
    case 'move':
    case 'placeTask':
    case 'copyDay':
      return visit ? unchanged(state) : arrange(state, event, days);
  }

  if (!visit) {
    // Anything else is a second tap or Return that arrived once the sheet had closed.
    const closed = unchanged(state);
    return event.type === 'open' ? thenOpen(closed, days, event.at, event.hours) : closed;
  }
  switch (event.type) {
    case 'refresh':
      return withVisit(state, followEntry(visit, slotsOn(days, visit.at)));
    case 'save':
    case 'saveAndNext':
    case 'useChip':
    case 'clear':
      return saveVisit(state, visit, event, days);
    case 'open':
    case 'close':
    case 'pickUp':
    case 'makeRoutine':
      return leave(state, visit, event, days);
    case 'answer':
      return answer(state, visit, event, days);
    default:
      return withVisit(state, editVisit(visit, event, slotsOn(days, visit.at)));
  }
}
