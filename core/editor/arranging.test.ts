import { at, memoryEditor, TODAY, TOMORROW } from '../../test/memoryEditor';
import { slotsFilledBy } from './arranging';

let editor, send, put, grid;
beforeEach(() => {
  editor = memoryEditor();
  ({ send, put, grid } = editor);
});

const move = (hour, hours, to) => ({ type: 'move', from: { ...at(hour), hours }, to });

test('a block goes beside what is in its way, as the preview showed and the message says', () => {
  put(at(11), 'Work', { hours: 2 });
  put(at(13), 'Lunch');
  expect(slotsFilledBy(move(11, 2, at(12)), editor.days)).toEqual([at(12), at(13, 'B')]);
  send(move(11, 2, at(12)));
  expect(grid()).toBe('12A Work, 13A Lunch, 13B Work');
  expect(editor.said).toBe('Moved Work to 12:00–14:00, beside Lunch');
});

test('a block changes places with one of its length, unless it is put on the hour’s label', () => {
  put(at(9), 'Gym', { hours: 2 });
  put(at(14), 'Study', { hours: 2 });
  send(move(9, 2, at(14)));
  expect(grid()).toBe('9A Study, 10A Study, 14A Gym, 15A Gym');
  expect(editor.said).toBe('Gym changed places with Study');
  send(move(9, 2, { date: TODAY, hour: 14 }));
  expect(grid()).toBe('14A Gym, 14B Study, 15A Gym, 15B Study');
});

test('nothing comes back from another date, for an entry or for an empty hour', () => {
  put(at(9), 'Gym');
  put(at(9, 'A', TOMORROW), 'Work', { fromRoutineId: 'routine' });
  put(at(10, 'A', TOMORROW), 'Dentist');
  send(move(9, 2, at(9, 'A', TOMORROW)));
  expect([grid(), grid(TOMORROW)]).toEqual(['', '9A Work, 9B Gym, 10A Dentist']);
  expect(editor.said).toBe('Moved Gym to 09:00–10:00, beside Work (Thu 7 Jan)');
});

test('empty hours may pass 23:00, but a move with no room says why and changes nothing', () => {
  put(at(9), 'Gym', { hours: 2 });
  put(at(13), 'Lunch');
  put(at(13, 'B'), 'Radio');
  const before = grid();
  send(move(9, 2, at(22)));
  expect([grid(), editor.said]).toEqual([before, expect.stringContaining('past 23:00')]);
  send(move(9, 2, at(12)));
  expect([grid(), editor.said]).toEqual([before, expect.stringContaining('Both slots at 13:00')]);
  send(move(9, 4, at(21)));
  expect(grid()).toBe('13A Lunch, 13B Radio, 21A Gym, 22A Gym');
});

test('Undo of a move is all or nothing, even once a routine fills the cleared slot', () => {
  put(at(9), 'Gym');
  send(move(9, 1, at(10)));
  put(at(10), 'Walk', { fromRoutineId: 'routine' });
  expect([send('undo').report.type, grid()]).toEqual(['changedSince', '10A Walk']);
});

test('a copy fills only free slots, without task links', () => {
  put(at(9), 'Physio', { hours: 2, taskId: 'task' });
  put(at(10, 'A', TOMORROW), 'Dentist');
  const copy = { type: 'copyDay', from: TODAY, to: TOMORROW };
  send(copy);
  expect(grid(TOMORROW)).toBe('9A Physio, 10A Dentist');
  expect(editor.slot(9, 'A', TOMORROW).entry.taskId).toBeNull();
  expect(send(copy).report.type).toBe('nothingToCopy');
});

test("a task takes the hour's free slot, and one that has gone is refused", () => {
  put(at(9), 'Gym');
  const place = (taskId) =>
    send({ type: 'placeTask', taskId, dated: TODAY, to: at(9) }).report.type;
  expect([place('gone'), place('task'), place('task')]).toEqual(['taskGone', 'did', 'hourFull']);
  expect(grid()).toBe('9A Gym, 9B Book physio');
});
