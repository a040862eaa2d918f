import type { CalendarDate } from '../calendar';
import { isSameAddress } from '../slots';
import { runAt } from '../spans';
import { arrange } from './arranging';
import { editField } from './field';
import { takeBack, withoutEvent, withoutSpentSteps } from './history';
import { correct, leave } from './saving';
import type { EditorEvent, EditorState, KnownDays, Outcome, SpanEvent, Visit } from './types';
import { draftOf, followEntry, keptDraft, slotOf, thenVisit, unchanged } from './visits';

export const CLOSED_EDITOR: EditorState = {
  visit: null,
  lastVisitId: 0,
  correctable: null,
  done: [],
  undone: [],
};

/** All the rules for changing slots: the next state, and the changes to store for it. */
export function reduceEditor(state: EditorState, event: EditorEvent, days: KnownDays): Outcome {
  const outcome = outcomeOf(state, event, days);
  return { ...outcome, state: withoutSpentSteps(outcome.state) };
}

/** The dates that must be among the known days before an event is reduced. */
export function datesNeeded(state: EditorState, event: EditorEvent): CalendarDate[] {
  switch (event.type) {
    case 'open':
      return [event.at.date];
    case 'move':
      return [event.from.date, event.to.date];
    case 'placeTask':
      return [event.dated, event.to.date];
    case 'copyDay':
      return [event.from, event.to];
    case 'undo':
    case 'redo': {
      const step = state[event.type === 'undo' ? 'done' : 'undone'].at(-1);
      return step?.changes.map(({ address }) => address.date) ?? [];
    }
    default:
      return [];
  }
}

function outcomeOf(state: EditorState, event: EditorEvent, days: KnownDays): Outcome {
  const { visit } = state;
  switch (event.type) {
    case 'open':
      return thenVisit(
        { state: { ...state, visit: null }, changes: keptDraft(visit) },
        days,
        event.at,
        event.hours,
      );
    case 'undo':
      return takeBack(state, days, 'done');
    case 'redo':
      return takeBack(state, days, 'undone');
    case 'correct':
      return correct(state, event, days);
    case 'writeFailed':
      return comeBack(withoutEvent(state, event.before, event.after), event.before.visit, days);
    case 'move':
    case 'placeTask':
    case 'copyDay':
      return visit ? unchanged(state) : arrange(state, event, days);
  }

  // A second tap or Return can arrive once the sheet has closed.
  if (!visit) return unchanged(state);
  switch (event.type) {
    case 'refresh': {
      const followed = followEntry(visit, slotOf(state, days, visit.at).entry);
      return unchanged(followed === visit ? state : { ...state, visit: followed });
    }
    case 'toggleUntil':
    case 'endSpan':
    case 'selectRun':
      return unchanged({ ...state, visit: { ...selectSpan(visit, event, days), refused: null } });
    case 'save':
    case 'saveAndNext':
    case 'takeOffer':
    case 'takeRun':
    case 'clear':
    case 'goTo':
    case 'handOver':
    case 'close':
      return leave(state, visit, event, days);
    default:
      return editField(state, visit, event, days);
  }
}

function selectSpan(visit: Visit, event: SpanEvent, days: KnownDays): Visit {
  const { at, span, choosingEnd } = visit;
  switch (event.type) {
    case 'toggleUntil':
      return { ...visit, span: { ...at, hours: 1 }, choosingEnd: !choosingEnd };
    case 'endSpan':
      return {
        ...visit,
        span: { ...span, hours: Math.max(event.lastHour, at.hour) + 1 - span.hour },
      };
    case 'selectRun':
      return { ...visit, span: runAt(days[at.date]?.slots, at), choosingEnd: true };
  }
}

/** What was in the field becomes a draft again, and the editor returns to it unless it is in use. */
function comeBack(state: EditorState, left: Visit | null, days: KnownDays): Outcome {
  const { visit } = state;
  const isStillThere = left && visit?.touched && isSameAddress(visit.at, left.at);
  if (!left || isStillThere) return unchanged(state);
  const outcome = { state, changes: [{ address: left.at, draft: draftOf(left) }] };
  return visit?.touched ? outcome : thenVisit(outcome, days, left.at);
}
