import type { CalendarDate } from '../calendar';
import type { DaySlots, EntryContent, EntryDraft, EntryValues } from '../day';
import type { SlotChange } from '../slotChanges';
import type { SlotAddress, SlotPosition } from '../slots';
import type { Span } from '../spans';

export type Words = Pick<EntryContent, 'text' | 'segmentId'>;

export interface LinkableTask {
  id: string;
  title: string;
  segmentId: string | null;
}

/** What a chip offers: words, perhaps for a run of `hours` or with others `beside` them. */
export interface Offer extends Words {
  taskId?: string | null;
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

/** The editor's stay in one slot. */
export interface Visit {
  /** Counts up, so that a late event can name the visit it belongs to. */
  id: number;
  /** The visit with which the sheet opened. */
  firstId: number;
  at: SlotAddress;
  /** The hours that Save acts on. They include `at`. */
  span: Span;
  /** A tap on the strip chooses where the span ends. */
  choosingEnd: boolean;
  values: EntryValues;
  /** The saved entry that the values are an edit of. */
  saved: EntryContent | null;
  /** The texts that were on screen before typing began. */
  replaces: string[];
  /** The draft that an earlier visit left here. */
  foundDraft: EntryDraft | null;
  /** The user has changed the values during this visit. */
  touched: boolean;
  /** The keyboard made the last change to the text. */
  isTyped: boolean;
  /** The task link came from typing its title, and goes when the title does. */
  linkedByTitle: boolean;
  /** Why the last event was turned down. */
  refused: 'invalidText' | 'draftInTheWay' | null;
}

/** What the user did, for saying so. */
export interface Deed {
  kind:
    | 'saved'
    | 'recoloured'
    | 'cleared'
    | 'moved'
    | 'swapped'
    | 'placed'
    | 'copied'
    | 'replacedField'
    | 'discardedDraft';
  span: Span;
  text: string;
  /** How many entries were copied. */
  count?: number;
}

/** One place in the Undo history. */
export interface Step extends Deed {
  /** The changes that take it back. */
  changes: SlotChange[];
  /** The visit in which it was made, if any. */
  visitId?: number;
  /** It replaced, removed or moved something, or wrote several slots. */
  isNotable: boolean;
}

export interface EditorState {
  /** Null while the sheet is closed. */
  visit: Visit | null;
  lastVisitId: number;
  /** The visit whose field the newest step saved, which the keyboard may yet correct. */
  correctable: Visit | null;
  /** Oldest first. */
  done: Step[];
  /** What Undo has taken back since the last change, for Redo. */
  undone: Step[];
}

export type FieldEvent =
  | { type: 'type'; text: string; recalled?: string | null }
  | { type: 'recall'; recalled: string }
  | { type: 'pickSegment'; id: string }
  | { type: 'toggleTask'; task: LinkableTask }
  | { type: 'emptyField' }
  | { type: 'useOtherText'; text: string }
  | { type: 'discardDraft' };

export type SpanEvent =
  { type: 'toggleUntil' } | { type: 'endSpan'; lastHour: number } | { type: 'selectRun' };

export type LeavingEvent =
  | { type: 'save' }
  | { type: 'saveAndNext' }
  /** Given the time, a chip that catches up with it closes the sheet. */
  | { type: 'takeOffer'; offer: Offer; now?: Date }
  /** The chip that saves the field's own text for some hours. */
  | { type: 'takeRun'; hours: number; now?: Date }
  | { type: 'clear' }
  | { type: 'goTo'; position: SlotPosition }
  | { type: 'handOver'; to: 'move' | 'routine' }
  | { type: 'close' };

export type GridEvent =
  | { type: 'move'; from: Span; to: SlotAddress }
  | { type: 'placeTask'; taskId: string; dated: CalendarDate; to: SlotAddress }
  | { type: 'copyDay'; from: CalendarDate; to: CalendarDate };

export type EditorEvent =
  | FieldEvent
  | SpanEvent
  | LeavingEvent
  | GridEvent
  | { type: 'open'; at: SlotAddress; hours?: number }
  | { type: 'undo' }
  | { type: 'redo' }
  /** The keyboard changed a field's text after its visit had ended. */
  | { type: 'correct'; visitId: number; text: string; recalled?: string | null }
  /** The days have been read again, and may hold another phone's changes. */
  | { type: 'refresh' }
  /** The changes of an earlier event could not be stored. */
  | { type: 'writeFailed'; before: EditorState; after: EditorState };

/** What to tell the user about an event. */
export type Report =
  | { type: 'did' | 'undid' | 'redid' | 'changedElsewhere'; deed: Deed }
  | { type: 'hourFull'; hour: number }
  | { type: 'draftInTheWay' | 'taskGone' | 'nothingToCopy' };

export interface Outcome {
  state: EditorState;
  /** To be stored in one transaction. */
  changes: SlotChange[];
  report?: Report;
}
