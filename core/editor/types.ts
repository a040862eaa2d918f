import type { CalendarDate } from '../calendar';
import type { BlockConflict } from '../conflicts';
import type { DaySlots, SlotState } from '../day';
import type { EntryContent } from '../entryContent';
import type { SlotChange } from '../slotChanges';
import type { Slot, SlotAddress } from '../slots';
import type { Span } from '../spans';

export type Words = Pick<EntryContent, 'text' | 'segmentId'>;

export interface LinkableTask {
  id: string;
  title: string;
  segmentId: string | null;
}

/** What a chip writes: words, perhaps for several `hours` or with others `beside` them. */
export interface Suggestion extends Words {
  taskId?: string;
  hours?: number;
  beside?: Words;
}

/** The days that the rules may look at, as the user sees them. */
export type KnownDays = Partial<
  Record<
    CalendarDate,
    {
      slots: DaySlots;
      tasks: readonly { id: string; date: CalendarDate }[];
      unplacedTasks: readonly LinkableTask[];
    }
  >
>;

/** All that the user can change in the sheet. */
export interface Edit extends Omit<EntryContent, 'fromRoutineId'>, Pick<SlotState, 'entryKey'> {
  /** The hours in the header. */
  span: Span;
  /** The block that "All 4 hours" has selected. */
  block: Span | null;
  /** The words are a new entry, not a change to the one that was opened. */
  isNew: boolean;
  /** The user chose the colour, so it no longer follows the phrase. */
  isPicked: boolean;
  /** The words came from the keyboard. */
  isTyped: boolean;
}

/** What the sheet holds that is not saved. */
export interface SlotDraft {
  at: SlotAddress;
  edit: Edit;
  /** The edit before the user changed anything. */
  opened: Edit;
  /** By hour, the texts that the user has seen. Save may replace only those. */
  seen: Partial<Record<number, string[]>>;
  /** The edit just before its typed words were all removed at once. */
  wiped?: Edit;
}

export type WayOut =
  { type: 'close' | 'pickUp' | 'makeRoutine' } | { type: 'open'; at: SlotAddress; hours?: number };

/** The sheet's stay in one slot. */
export interface Visit extends SlotDraft {
  /** Counts up, so that a late event can name the visit that it belongs to. */
  id: number;
  /** Set while the sheet asks whether to save before going this way. */
  leavingBy?: WayOut;
  /** Save was refused, because the text is too long. */
  isRefused?: boolean;
}

/** One thing that the user did to the diary. */
export interface Step {
  action: 'save' | 'move' | 'swap' | 'place' | 'copy';
  /** Where the sheet goes to show it. */
  at: SlotAddress;
  changes: SlotChange[];
  /** The changes that take it back. */
  inverse: SlotChange[];
  /** The texts that a move or a task had to go beside. */
  beside?: string[];
  /** The visit whose field it saved, which the keyboard may yet correct. */
  savedIn?: Visit;
  /** What had been typed when Clear was tapped. Undo brings it back. */
  unsaved?: SlotDraft;
}

export interface EditorState {
  /** Null while the sheet is closed. */
  visit: Visit | null;
  lastVisitId: number;
  /** Oldest first. */
  done: Step[];
  /** What Undo has taken back since the last saved change, for Redo. */
  undone: (Step | SlotDraft)[];
}

export type EditEvent =
  /** `recalled` is the phrase's colour. `isOverAll` says that all of the text was selected. */
  | { type: 'type'; text: string; recalled?: string | null; isOverAll?: boolean }
  | { type: 'pickSegment'; id: string }
  | { type: 'toggleTask'; task: LinkableTask }
  | { type: 'selectUntil'; hour: number }
  | { type: 'toggleBlock' };

export type SaveEvent =
  | { type: 'save' | 'saveAndNext' | 'clear' }
  | { type: 'useChip'; visitId: number; chip: Suggestion };

/** Where something is put down. An hour's label has no slot, and stands for whichever has room. */
export interface Target extends Omit<SlotAddress, 'slot'> {
  slot?: Slot;
}

export type GridEvent =
  | { type: 'move'; from: Span; to: Target }
  | { type: 'placeTask'; taskId: string; dated: CalendarDate; to: Target }
  | { type: 'copyDay'; from: CalendarDate; to: CalendarDate };

export type EditorEvent =
  | EditEvent
  | SaveEvent
  | WayOut
  | GridEvent
  | { type: 'answer'; answer: 'save' | 'discard' | 'keepEditing' }
  | { type: 'undo' | 'redo' }
  | { type: 'keepVersion'; conflict: BlockConflict; text: string }
  /** The sheet comes back as it was, after a kill or a failed write. */
  | { type: 'resume'; draft: Omit<SlotDraft, 'opened'> }
  /** The keyboard corrected a field's text after it had been saved. */
  | { type: 'correct'; visitId: number; text: string; recalled?: string | null }
  /** The days have been read again, and may hold another phone's changes. */
  | { type: 'refresh' };

export type Refusal =
  { type: 'hourFull'; hour: number } | { type: 'pastLastHour' | 'taskGone' | 'nothingToCopy' };

/** What to tell the user about an event. */
export type Report = Refusal | { type: 'did' | 'undid' | 'redid' | 'changedSince'; step: Step };

/** The hours that the sheet has handed to Move or Make routine, with their first entry's words. */
export interface HandOver extends Words {
  to: 'pickUp' | 'makeRoutine';
  span: Span;
}

export interface Outcome {
  state: EditorState;
  /** To be stored in one transaction. */
  changes: SlotChange[];
  report?: Report;
  handOver?: HandOver;
}
