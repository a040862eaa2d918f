import { EDITOR, NOTES, STEPS } from '@Constants/Wording/editor';
import { slotAt, type DaySlots } from '@Core/day';
import { isStep } from '@Core/editor/history';
import { changesOnSave, isTooLong } from '@Core/editor/saving';
import { summarise } from '@Core/editor/summary';
import type { SlotDraft, Step } from '@Core/editor/types';
import { otherSlot } from '@Core/slots';
import { addressesOf, blockAt, endOf } from '@Core/spans';
import { isBlank } from '@Core/text';
import { hoursLabel, quote, quoteAll, spanLabel, stepName } from '@Utils/changeLabels';
import { dateLabel } from '@Utils/dateLabels';

const nameAll = (texts: string[]) => quoteAll([...new Set(texts)], Infinity);

/** What Save would replace or take out, or "" if it only adds. */
export function noteOf(draft: SlotDraft, slots: DaySlots): string {
  const { span, text } = draft.edit;
  const { replaced, emptied, dropped } = summarise(changesOnSave(draft, slots));
  // An empty field saves nothing, but a chip would replace all the selected hours, so say that too.
  const selected = addressesOf(span).flatMap((at) => slotAt(slots, at).entry?.text ?? []);
  const risksMore = isBlank(text) && selected.some((one) => !emptied.texts.includes(one));
  const saysEmptied = emptied.hours.some((hour) => !risksMore || hour >= endOf(span));
  const sentences = [
    risksMore && NOTES.wouldReplace(nameAll(selected)),
    replaced.texts.length > 0 && NOTES.replaces(nameAll(replaced.texts)),
    saysEmptied && NOTES.takesOut(nameAll(emptied.texts), hoursLabel(emptied.hours)),
    dropped.length > 0 && NOTES.drops(nameAll(dropped)),
  ];
  return sentences.filter(Boolean).join('. ');
}

/** What a saved entry shows in place of chips. */
export function hintOf({ at, edit }: SlotDraft, slots: DaySlots): string {
  const { hours } = blockAt(slots, at);
  return hours > 1 && !edit.block
    ? EDITOR.blockHint(spanLabel(edit.span), hours)
    : EDITOR.savedHint;
}

export function placeholderOf({ edit, opened }: SlotDraft, slots: DaySlots): string {
  if (!opened.isNew) return EDITOR.inPlaceOf(quote(opened.text));
  const beside = slotAt(slots, { hour: edit.span.hour, slot: otherSlot(edit.span.slot) }).entry;
  return beside ? EDITOR.alongside(quote(beside.text)) : EDITOR.placeholder;
}

export function questionOf(draft: SlotDraft, slots: DaySlots): string {
  if (isTooLong(draft.edit.text)) return EDITOR.saveTooLong;
  const saved = changesOnSave(draft, slots).flatMap(
    ({ entry }) => entry.shown?.text ?? entry.replaces,
  );
  return EDITOR.saveChangeTo(quoteAll([...new Set(saved)]));
}

/** What Undo or Redo would act on: "Gym", or "Wed 6: Gym" if that is not the sheet's date. */
export function nameInHistory(last?: Step | SlotDraft, shown?: SlotDraft): string | undefined {
  if (!last) return undefined;
  const name = isStep(last) ? stepName(last) : STEPS.edit;
  return last.at.date === shown?.at.date ? name : `${dateLabel(last.at.date, 'EEE d')}: ${name}`;
}
