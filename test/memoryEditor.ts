import { slotAt } from '@Core/day';
import { CLOSED_EDITOR, reduceEditor } from '@Core/editor/reduceEditor';
import { slotsAfter } from '@Core/slotChanges';
import { slotKey } from '@Core/slots';
import { noteOf } from '@Screens/SlotEditor/sheetWording';
import { reportLabel } from '@Utils/changeLabels';

export const [TODAY, TOMORROW] = ['2027-01-06', '2027-01-07'];
export const TASK = { id: 'task', title: 'Book physio', segmentId: 'health' };

export const at = (hour, slot = 'A', date = TODAY) => ({ date, hour, slot });
export const open = (...where) => ({ type: 'open', at: at(...where) });
export const type = (text, recalled?) => ({ type: 'type', text, recalled });
export const pick = (id) => ({ type: 'pickSegment', id });
export const until = (hour) => ({ type: 'selectUntil', hour });

/** The editor's reducer over two days in memory, with the words that the screen would show. */
export function memoryEditor() {
  const days = {
    [TODAY]: { slots: {}, tasks: [TASK], unplacedTasks: [TASK] },
    [TOMORROW]: { slots: {}, tasks: [], unplacedTasks: [] },
  };
  const editor = {
    state: CLOSED_EDITOR,
    days,
    /** What the last event reported. */
    said: undefined,
    get visit() {
      return editor.state.visit;
    },
    get note() {
      return noteOf(editor.visit, days[editor.visit.at.date].slots);
    },
    slot: (...where) => slotAt(days[at(...where).date].slots, at(...where)),

    /** Takes events, or just their types. Returns the last outcome. */
    send(...events) {
      const outcomes = events.map((one) => {
        const event = typeof one === 'string' ? { type: one } : one;
        const outcome = reduceEditor(editor.state, { visitId: editor.visit?.id, ...event }, days);
        editor.state = outcome.state;
        editor.said = outcome.report && reportLabel(outcome.report, TODAY);
        for (const [date, day] of Object.entries(days)) {
          day.slots = slotsAfter(date, day.slots, outcome.changes);
        }
        editor.state = reduceEditor(editor.state, { type: 'refresh' }, days).state;
        return outcome;
      });
      return outcomes.at(-1);
    },

    /** Puts an entry in some hours from outside the editor, as a routine or a pull does. */
    put(address, text, { hours = 1, otherTexts = [], ...fields } = {}) {
      const entry = text && { text, segmentId: null, taskId: null, fromRoutineId: null, ...fields };
      const day = days[address.date];
      for (let hour = address.hour; hour < address.hour + hours; hour++) {
        day.slots = { ...day.slots, [slotKey({ ...address, hour })]: { entry, otherTexts } };
      }
      editor.state = reduceEditor(editor.state, { type: 'refresh' }, days).state;
    },

    /** A day as "9A Gym, 10A Work". */
    grid: (date = TODAY) =>
      Object.entries(days[date].slots)
        .filter(([, { entry }]) => entry)
        .sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }))
        .map(([key, { entry }]) => `${key} ${entry.text}`)
        .join(', '),
  };
  return editor;
}
