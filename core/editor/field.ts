import type { EntryValues } from '../day';
import { isBlank, phraseOf } from '../text';
import { record } from './history';
import type { Deed, EditorState, FieldEvent, KnownDays, Offer, Outcome, Visit } from './types';
import { keptDraft, slotOf, thenVisit, unchanged } from './visits';

/** More than autocorrect or an input method replaces at once. */
const LONGEST_WORD = 20;

/** Whether one keystroke did away with more than a word, as typing over a selection does. */
function wipes(before: string, after: string): boolean {
  const shortest = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shortest && before[head] === after[head]) head += 1;
  while (head + tail < shortest && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  const gone = before.slice(head, before.length - tail).trim();
  return /\s/.test(gone) || gone.length > LONGEST_WORD || (after.length <= 1 && gone.length > 2);
}

/** The visit with this text typed. Only a new entry takes its colour from its words. */
export function typedIn(
  visit: Visit,
  days: KnownDays,
  text: string,
  recalled?: string | null,
): Visit {
  const values = { ...visit.values, text };
  const mayLink = visit.linkedByTitle || values.taskId === null;
  const tasks = mayLink ? days[visit.at.date]?.unplacedTasks : undefined;
  const task = tasks?.find(
    ({ title }) => phraseOf(title) === phraseOf(text) && text.trim() !== visit.saved?.text,
  );
  if (mayLink) values.taskId = task?.id ?? null;
  if (!visit.saved && values.segmentFrom !== 'pick') {
    values.segmentId = task?.segmentId ?? recalled ?? null;
    values.segmentFrom = values.segmentId === null ? 'entry' : 'memory';
  }
  return { ...visit, values, linkedByTitle: Boolean(task), isTyped: true };
}

/** The visit with a chip's words, and its segment unless the user has picked one. */
export function offeredIn(visit: Visit, { text, segmentId, taskId }: Offer): Visit {
  const ownLink = visit.linkedByTitle ? null : visit.values.taskId;
  const colour =
    visit.values.segmentFrom === 'pick' ? {} : ({ segmentId, segmentFrom: 'memory' } as const);
  const values = { ...visit.values, ...colour, text, taskId: taskId ?? ownLink };
  return { ...visit, values, linkedByTitle: false, isTyped: false };
}

const withValues = (visit: Visit, values: Partial<EntryValues>): Visit => ({
  ...visit,
  values: { ...visit.values, ...values },
});

/** Every edit is stored as a draft at once, so that it outlives the app. */
function edit(state: EditorState, edited: Visit): Outcome {
  const visit = { ...edited, touched: true, refused: null };
  return { state: { ...state, visit }, changes: keptDraft(visit) };
}

/** An edit that Undo can take back. */
export function replaceField(state: EditorState, days: KnownDays, edited: Visit): Outcome {
  const {
    state: { visit },
    changes,
  } = edit(state, edited);
  const deed: Deed = { kind: 'replacedField', span: { ...edited.at, hours: 1 }, text: '' };
  return { state: { ...record(state, days, deed, changes).state, visit }, changes };
}

export function editField(
  state: EditorState,
  visit: Visit,
  event: FieldEvent,
  days: KnownDays,
): Outcome {
  const { values, at } = visit;
  const slot = slotOf(state, days, at);
  switch (event.type) {
    case 'type': {
      if (event.text === values.text) return unchanged(state);
      const typed = typedIn(visit, days, event.text, event.recalled);
      return slot.draft && wipes(values.text, event.text)
        ? replaceField(state, days, typed)
        : edit(state, typed);
    }
    case 'recall': {
      const awaitsColour = visit.touched && !visit.saved && values.segmentFrom === 'entry';
      if (!awaitsColour) return unchanged(state);
      return edit(state, withValues(visit, { segmentId: event.recalled, segmentFrom: 'memory' }));
    }
    case 'pickSegment': {
      // The user's own pick, tapped again, means none. A remembered one is only confirmed.
      const unpicks = event.id === values.segmentId && values.segmentFrom !== 'memory';
      return edit(
        state,
        withValues(visit, { segmentId: unpicks ? null : event.id, segmentFrom: 'pick' }),
      );
    }
    case 'toggleTask': {
      const { id, title, segmentId } = event.task;
      const taskId = values.taskId === id ? null : id;
      // Linking fills an empty field from the task, and never changes typed text.
      if (taskId && isBlank(values.text))
        return edit(state, offeredIn(visit, { text: title, segmentId, taskId }));
      return edit(state, { ...withValues(visit, { taskId }), linkedByTitle: false });
    }
    case 'emptyField':
      return values.text === ''
        ? unchanged(state)
        : replaceField(state, days, typedIn(visit, days, ''));
    case 'useOtherText': {
      const { text } = event;
      const own =
        text === slot.entry?.text
          ? slot.entry.segmentId
          : new Map(Object.entries(slot.otherSegments ?? {})).get(text);
      // Choosing one of the slot's texts shows that the user has seen them all.
      const replaces = [
        ...new Set([...visit.replaces, ...slot.otherTexts, slot.entry?.text ?? text]),
      ];
      const segmentId = own === undefined ? values.segmentId : own;
      return replaceField(state, days, {
        ...withValues(visit, { text, segmentId, segmentFrom: 'pick' }),
        replaces,
        isTyped: false,
      });
    }
    case 'discardDraft': {
      if (!slot.draft) return unchanged(state);
      const deed: Deed = { kind: 'discardedDraft', span: { ...at, hours: 1 }, text: values.text };
      return thenVisit(record(state, days, deed, [{ address: at, draft: null }]), days, at);
    }
  }
}
