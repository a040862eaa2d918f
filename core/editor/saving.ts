import { passesNow } from '../catchUp';
import { isFree, isSameContent, nextFreeSlot, type EntryContent, type SlotState } from '../day';
import { diaryEntrySchema } from '../records';
import { overwrite, slotsAfter, type SlotChange } from '../slotChanges';
import { isSameAddress, LAST_HOUR, otherSlot, type SlotAddress } from '../slots';
import { addressesOf, areAlike, type Span } from '../spans';
import { foldText, isBlank } from '../text';
import { offeredIn, replaceField, typedIn } from './field';
import { record } from './history';
import type {
  Deed,
  EditorEvent,
  EditorState,
  KnownDays,
  LeavingEvent,
  Offer,
  Outcome,
  Visit,
} from './types';
import {
  draftOf,
  entryOf,
  isEdited,
  keptDraft,
  slotOf,
  thenClose,
  thenVisit,
  unchanged,
} from './visits';

const isValid = (text: string) => diaryEntrySchema.shape.text.safeParse(text).success;

/** Which of a span's other hours a save may write. None that holds a draft ever is. */
type Reach = (slot: SlotState) => boolean;
const EVERY_HOUR: Reach = () => true;

function ownChange(visit: Visit, slot: SlotState, dismissesOtherTexts: boolean): SlotChange[] {
  const { at: address, values, replaces, isTyped } = visit;
  const dismisses = dismissesOtherTexts && slot.otherTexts.some((text) => replaces.includes(text));
  if (!isEdited(visit) && !dismisses)
    return visit.touched || slot.draft ? [{ address, draft: null }] : [];
  const content = isEdited(visit) ? entryOf(values) : slot.entry;
  const fill = slot.entry?.fromRoutineId ? [slot.entry.text] : [];
  return [
    {
      address,
      draft: null,
      isTyped,
      entry: { content, replaces: [...replaces, ...fill], shown: slot.entry },
    },
  ];
}

function spanChanges(
  state: EditorState,
  days: KnownDays,
  visit: Visit,
  reach: Reach,
): SlotChange[] {
  const entry = entryOf(visit.values);
  const isRelinked = visit.values.taskId !== (visit.saved?.taskId ?? null);
  return addressesOf(visit.span).flatMap((address) => {
    const slot = slotOf(state, days, address);
    if (isSameAddress(address, visit.at)) return ownChange(visit, slot, reach === EVERY_HOUR);
    // The hours of a run keep their own task links, unless the link is what was changed.
    const keepsLink = !isRelinked && areAlike(slot.entry, visit.saved);
    const content = entry && keepsLink ? { ...entry, taskId: slot.entry?.taskId ?? null } : entry;
    if (slot.draft || !reach(slot) || isSameContent(slot.entry, content)) return [];
    return [{ address, entry: overwrite(slot, content) }];
  });
}

function deedOf({ values, saved, span }: Visit): Deed {
  const entry = entryOf(values);
  if (!entry) return { kind: 'cleared', span, text: '' };
  const isRecolour = entry.text === saved?.text && entry.segmentId !== saved.segmentId;
  return { kind: isRecolour ? 'recoloured' : 'saved', span, text: entry.text };
}

/** Saves the field. Undo gives back the slot as the visit found it, and Redo what was typed. */
function saveField(state: EditorState, days: KnownDays, visit: Visit, reach: Reach): Outcome {
  const changes = spanChanges(state, days, visit, reach);
  if (!visit.foundDraft && !changes.some(({ entry }) => entry)) return { state, changes };
  const asFound = { ...state, visit: { ...visit, touched: false } };
  const recorded = record(asFound, days, deedOf(visit), changes).state;
  return { state: { ...recorded, correctable: visit }, changes };
}

/** Leaving by another way than Save stores only this visit's typing, and over nothing else. */
function saveOnTheWay(state: EditorState, days: KnownDays, visit: Visit): Outcome {
  if (!visit.touched || !draftOf(visit)) return { state, changes: keptDraft(visit) };
  return saveField(state, days, visit, ({ entry }) =>
    visit.saved ? areAlike(entry, visit.saved) : !entry,
  );
}

function thenNext(outcome: Outcome, days: KnownDays, span: Span, now?: Date): Outcome {
  const { date, hour, slot, hours } = span;
  const slots = slotsAfter(date, days[date]?.slots ?? {}, outcome.changes);
  const next = nextFreeSlot(slots, { hour, slot }, hours);
  if (!next) return thenClose(outcome);
  const deed = outcome.state.done.at(-1);
  if (deed && now && next.hour >= hour + hours && passesNow(span, next.hour, now)) {
    // The sheet goes unasked, so even one new entry is reported, with its Undo.
    return { ...thenClose(outcome), report: { type: 'did', deed } };
  }
  return thenVisit(outcome, days, { date, ...next });
}

const runFrom = ({ at }: Visit, hours = 1): Span => ({
  ...at,
  hours: Math.min(hours, LAST_HOUR + 1 - at.hour),
});

/** Whether a chip saves at once. It never does over a lone entry, or over words it would discard. */
function savesAtOnce({ saved, span, values }: Visit, { text }: Offer): boolean {
  if (saved && span.hours === 1) return false;
  return (
    isBlank(values.text) ||
    values.text === saved?.text ||
    foldText(text).includes(foldText(values.text))
  );
}

function takeOffer(
  state: EditorState,
  days: KnownDays,
  visit: Visit,
  { offer, now }: Extract<LeavingEvent, { type: 'takeOffer' }>,
): Outcome {
  const offered = offeredIn(visit, offer);
  if (!savesAtOnce(visit, offer)) return replaceField(state, days, offered);

  // Hours that the user chose are all written. Those that a chip brings, only where they are free.
  const isChosen = visit.span.hours > 1;
  const span = isChosen ? visit.span : runFrom(visit, offer.hours);
  const changes = spanChanges(state, days, { ...offered, span }, isChosen ? EVERY_HOUR : isFree);
  const texts = [offer.text];
  if (offer.beside) {
    const { text, segmentId } = offer.beside;
    const beside = fillFree(
      state,
      days,
      addressesOf({ ...span, slot: otherSlot(span.slot) }),
      () => ({ text, segmentId }),
    );
    changes.push(...beside);
    if (beside.length > 0) texts.push(text);
  }
  const saved = record(state, days, { kind: 'saved', span, text: texts.join(' + ') }, changes);
  // A pair logs its hours whole, so the next hour begins as any does, in slot A.
  return thenNext(saved, days, offer.beside ? { ...span, slot: 'A' } : span, now);
}

/** Writes plain entries, with no task link, in those of the slots that are free. */
export function fillFree(
  state: EditorState,
  days: KnownDays,
  addresses: SlotAddress[],
  wordsFor: (address: SlotAddress) => Pick<EntryContent, 'text' | 'segmentId'> | null,
): SlotChange[] {
  return addresses.flatMap((address) => {
    const [slot, words] = [slotOf(state, days, address), wordsFor(address)];
    if (!words || !isFree(slot)) return [];
    const content = {
      text: words.text,
      segmentId: words.segmentId,
      taskId: null,
      fromRoutineId: null,
    };
    return [{ address, entry: overwrite(slot, content) }];
  });
}

function clear(state: EditorState, days: KnownDays, visit: Visit): Outcome {
  const emptied = { ...visit, values: { ...visit.values, text: '' } };
  const changes = spanChanges(state, days, emptied, EVERY_HOUR);
  const removes = draftOf(visit) ?? changes.some(({ entry }) => entry);
  return removes ? record(state, days, deedOf(emptied), changes) : { state, changes };
}

export function leave(
  state: EditorState,
  visit: Visit,
  event: LeavingEvent,
  days: KnownDays,
): Outcome {
  if (event.type === 'close') return thenClose({ state, changes: keptDraft(visit) });
  if (event.type === 'clear') return thenClose(clear(state, days, visit));
  if (event.type === 'takeOffer') return takeOffer(state, days, visit, event);

  const refuse = (refused: Visit['refused']) =>
    unchanged({ ...state, visit: { ...visit, refused } });
  const isSave = event.type !== 'goTo' && event.type !== 'handOver';
  if ((isSave || visit.touched) && !isValid(visit.values.text)) return refuse('invalidText');

  switch (event.type) {
    case 'save':
      return thenClose(saveField(state, days, visit, EVERY_HOUR));
    case 'saveAndNext':
      return thenNext(saveField(state, days, visit, EVERY_HOUR), days, visit.span);
    case 'takeRun': {
      const span = runFrom(visit, event.hours);
      return thenNext(saveField(state, days, { ...visit, span }, isFree), days, span, event.now);
    }
    case 'goTo':
      return thenVisit(saveOnTheWay(state, days, visit), days, {
        ...event.position,
        date: visit.at.date,
      });
    case 'handOver': {
      const staysDraft = (address: SlotAddress) =>
        slotOf(state, days, address).draft && !(visit.touched && isSameAddress(address, visit.at));
      if (event.to === 'move' && addressesOf(visit.span).some(staysDraft))
        return refuse('draftInTheWay');
      return { ...thenClose(saveOnTheWay(state, days, visit)), report: undefined };
    }
  }
}

/** Puts the keyboard's late correction into the save that it missed, as part of the same step. */
export function correct(
  state: EditorState,
  event: Extract<EditorEvent, { type: 'correct' }>,
  days: KnownDays,
): Outcome {
  const [left, step] = [state.correctable, state.done.at(-1)];
  if (left?.id !== event.visitId || !step || !isValid(event.text)) return unchanged(state);
  const [saved, content] = [
    entryOf(left.values),
    entryOf(typedIn(left, days, event.text, event.recalled).values),
  ];
  if (!saved || !content || isSameContent(saved, content)) return unchanged(state);

  const changes: SlotChange[] = [];
  const undo = step.changes.map((change) => {
    const { address, entry } = change;
    const slot = slotOf(state, days, address);
    const isOpen = state.visit && isSameAddress(state.visit.at, address);
    if (!entry || isOpen || slot.draft || slot.entry?.text !== saved.text) return change;
    changes.push({ address, entry: overwrite(slot, content), isTyped: true });
    return { ...change, entry: { ...entry, shown: content, replaces: [content.text] } };
  });
  const done = [...state.done.slice(0, -1), { ...step, text: content.text, changes: undo }];
  return {
    state: {
      ...state,
      done,
      correctable: { ...left, values: { ...left.values, text: event.text } },
    },
    changes,
  };
}
