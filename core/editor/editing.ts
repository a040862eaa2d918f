import type { DaySlots } from '../day';
import { blockAt } from '../spans';
import { foldText, isBlank } from '../text';
import type { Edit, EditEvent, Visit, Words } from './types';

type Typing = Extract<EditEvent, { type: 'type' }>;

/**
 * Whether one change did away with all the text, as from "Run 5k" to "E" or to "Emails". Android
 * can report that a selection has ended before it reports the text that was typed over it.
 */
function leavesNothing(before: string, after: string): boolean {
  if ([...after].length === 1 && [...before].length > 2) return true;
  const [old, now] = [foldText(before), foldText(after)];
  return old[0] !== now[0] && old.at(-1) !== now.at(-1);
}

/** The edit with these words typed. A new entry has its phrase's colour, unless it was given one. */
export function withText(edit: Edit, text: string, recalled: string | null = null): Edit {
  const segmentId = edit.isNew && !edit.isPicked && !edit.taskId ? recalled : edit.segmentId;
  return { ...edit, text, segmentId, isTyped: edit.isTyped || text !== edit.text };
}

function type(visit: Visit, { text, recalled, isOverAll }: Typing): Visit {
  const { edit, opened } = visit;
  const empties =
    !isBlank(edit.text) && (isBlank(text) || isOverAll || leavesNothing(edit.text, text));
  if (!empties) return { ...visit, edit: withText(edit, text, recalled) };

  const losesTyping = edit.isTyped && edit.text !== opened.text && [...edit.text].length > 1;
  return {
    ...visit,
    edit: withText({ ...edit, isNew: true, taskId: null }, text, recalled),
    wiped: losesTyping ? edit : visit.wiped,
  };
}

/** A new entry with words from the diary, and their colour unless the user has picked one. */
export function withWords(edit: Edit, { text, segmentId }: Words, taskId: string | null): Edit {
  const colour = edit.isPicked ? edit.segmentId : segmentId;
  return { ...edit, text, segmentId: colour, taskId, isNew: true, isTyped: false };
}

function choose({ at, edit, opened }: Visit, event: Exclude<EditEvent, Typing>, slots: DaySlots) {
  switch (event.type) {
    case 'pickSegment': {
      // The first tap only confirms a colour that came by itself.
      const unpicks = edit.isPicked && event.id === edit.segmentId;
      return { ...edit, segmentId: unpicks ? null : event.id, isPicked: true };
    }
    case 'toggleTask': {
      const { id, title, segmentId } = event.task;
      if (edit.taskId === id) return { ...edit, taskId: null };
      // Linking fills an empty field from the task, and never changes typed text.
      if (isBlank(edit.text)) return withWords(edit, { text: title, segmentId }, id);
      return { ...edit, taskId: id };
    }
    case 'selectUntil':
      return { ...edit, span: { ...edit.span, hours: Math.max(1, event.hour - edit.span.hour) } };
    case 'toggleBlock': {
      const block = edit.block ? null : blockAt(slots, at);
      return { ...edit, block, span: block ?? opened.span };
    }
  }
}

/** The visit after a change to its words, colour, task or hours. Nothing is saved yet. */
export function editVisit(visit: Visit, event: EditEvent, slots: DaySlots): Visit {
  const edited =
    event.type === 'type' ? type(visit, event) : { ...visit, edit: choose(visit, event, slots) };
  return { ...edited, isRefused: false, leavingBy: undefined };
}
