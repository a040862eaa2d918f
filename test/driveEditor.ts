import { slotAt } from '@Core/day';
import { CLOSED_EDITOR, datesNeeded, reduceEditor } from '@Core/editor/reduceEditor';
import { isTouched } from '@Core/editor/visits';
import { changeSlots } from '@Services/entries/changeSlots';
import { readDay } from '@Services/entries/readDay';
import { keepSlotDraft } from '@Services/entries/slotDrafts';

/** The editor's reducer over a real diary, with no screen. Each event sees what is stored. */
export function driveEditor(diary) {
  const day = (date) => diary.read((reader) => readDay(reader, date));
  const editor = {
    state: CLOSED_EDITOR,
    day,
    slot: async (address) => slotAt((await day(address.date)).slots, address),
    /** Resolves to the outcome of the last event. */
    async send(...events) {
      let outcome;
      for (const event of events) {
        const days = {};
        for (const date of new Set(datesNeeded(editor.state, event))) days[date] = await day(date);
        const { state } = reduceEditor(editor.state, { type: 'refresh' }, days);
        outcome = reduceEditor(state, event, days);
        editor.state = outcome.state;
        const [ended, draft] = [state, editor.state].map(({ visit }) =>
          visit && isTouched(visit) ? visit : undefined,
        );
        if (outcome.changes.length > 0 || (ended && !draft))
          await changeSlots(diary, outcome.changes, ended?.at);
        if (draft) await keepSlotDraft(diary, draft);
      }
      return outcome;
    },
    save: (at, text) => editor.send({ type: 'open', at }, { type: 'type', text }, { type: 'save' }),
  };
  return editor;
}
