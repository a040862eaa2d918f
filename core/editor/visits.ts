import { slotAt, type DaySlots } from '../day';
import {
  contentOf,
  isSameContent,
  NO_CONTENT,
  withEditsSince,
  type EntryContent,
} from '../entryContent';
import { slotsAfter } from '../slotChanges';
import { HOURS, type SlotAddress } from '../slots';
import { areAlike, isSameSpan } from '../spans';
import { isBlank } from '../text';
import type { Edit, EditorState, KnownDays, Outcome, SlotDraft, Visit } from './types';

export const unchanged = (state: EditorState): Outcome => ({ state, changes: [] });

export const withVisit = (state: EditorState, visit: Visit) => unchanged({ ...state, visit });

export const slotsOn = (days: KnownDays, { date }: { date: string }) => days[date]?.slots ?? {};

export const slotOf = (days: KnownDays, at: SlotAddress) => slotAt(slotsOn(days, at), at);

/** The entry that saving this edit gives. Blank text gives none. */
export function entryOf(edit: Edit): EntryContent | null {
  return isBlank(edit.text) ? null : contentOf({ ...NO_CONTENT, ...edit, text: edit.text.trim() });
}

export function isTouched({ edit, opened }: SlotDraft): boolean {
  return !isSameContent(edit, opened) || !isSameSpan(edit.span, opened.span) || edit.block !== null;
}

/** The sheet as it opens on a slot. */
export function draftAt(slots: DaySlots, { date, hour, slot }: SlotAddress): SlotDraft {
  const at = { date, hour, slot };
  const { entry, entryKey, otherTexts } = slotAt(slots, at);
  const { fromRoutineId, ...content } = entry ?? NO_CONTENT;
  const opened: Edit = {
    ...content,
    entryKey,
    span: { ...at, hours: 1 },
    block: null,
    isNew: !entry,
    isPicked: false,
    isTyped: false,
  };
  // The grid shows every hour's entry. The sheet shows only this hour's other versions.
  const seenAt = (row: number) => {
    const there = slotAt(slots, { hour: row, slot });
    const versions = there.otherTexts.filter((other) => otherTexts.includes(other));
    return there.entry ? [there.entry.text, ...versions] : versions;
  };
  const seen = Object.fromEntries(HOURS.map((row) => [row, seenAt(row)]));
  return { at, edit: opened, opened, seen };
}

/** The draft over an entry that has changed beneath it. What the user has not edited follows. */
export function followEntry<Draft extends SlotDraft>(draft: Draft, slots: DaySlots): Draft {
  const fresh = draftAt(slots, draft.at);
  const { at, edit, opened } = draft;
  if (!isTouched(draft)) {
    return { ...draft, ...(isSameContent(opened, fresh.opened) ? { seen: fresh.seen } : fresh) };
  }
  const isReworded = edit.text !== opened.text;
  const wasReplaced = opened.entryKey && opened.entryKey !== fresh.opened.entryKey;
  const isAnotherEntry =
    fresh.opened.isNew || ((isReworded || wasReplaced) && fresh.opened.text !== opened.text);
  if (edit.isNew || isAnotherEntry) return draft;

  // The field shows the new words, so the user has seen them wherever they are.
  const shown = HOURS.filter((hour) =>
    areAlike(slotAt(slots, { ...at, hour }).entry, fresh.opened),
  ).map((hour) => [hour, fresh.seen[hour]]);
  return {
    ...draft,
    edit: { ...edit, ...withEditsSince(fresh.opened, opened, edit) },
    opened: fresh.opened,
    seen: { ...draft.seen, ...Object.fromEntries(shown) },
  };
}

/** The outcome, with the sheet showing this draft. */
export function thenShow(outcome: Outcome, draft: SlotDraft): Outcome {
  const { at, edit, opened, seen, wiped } = draft;
  const id = outcome.state.lastVisitId + 1;
  const visit = { id, at, edit, opened, seen, wiped };
  return { ...outcome, state: { ...outcome.state, visit, lastVisitId: id } };
}

/** The outcome, with the sheet open on a slot as the changes will leave it. */
export function thenOpen(outcome: Outcome, days: KnownDays, at: SlotAddress, hours = 1): Outcome {
  const draft = draftAt(slotsAfter(at.date, slotsOn(days, at), outcome.changes), at);
  return thenShow(outcome, { ...draft, edit: { ...draft.edit, span: { ...draft.at, hours } } });
}

export function thenClose(outcome: Outcome): Outcome {
  return { ...outcome, state: { ...outcome.state, visit: null } };
}
