import { at, memoryEditor, open, pick, TASK, TOMORROW, type, until } from '../../test/memoryEditor';
import { afterLateChange } from './lateTyping';

let editor, send, put, grid;
beforeEach(() => {
  editor = memoryEditor();
  ({ send, put, grid } = editor);
});

const chip = (text, more = {}) => ({ type: 'useChip', chip: { text, segmentId: null, ...more } });
const answer = (given) => ({ type: 'answer', answer: given });
const entryAt = (...where) => editor.slot(...where).entry;
const WORK = { hours: 4, segmentId: 'career' };

describe('the hours', () => {
  test('"until 13" ends at 13:00, and only selects', () => {
    send(open(10), type('Work'), until(13));
    expect([grid(), editor.visit.edit.text]).toEqual(['', 'Work']);
    send('save');
    expect([grid(), editor.said]).toEqual([
      '10A Work, 11A Work, 12A Work',
      'Saved 10:00–13:00: Work',
    ]);
  });

  test('the sheet opens on one hour of a block, and the switch takes all of it', () => {
    put(at(9), 'Work', WORK);
    send(open(10), pick('money'), 'save');
    expect(editor.said).toBe('Recoloured 10:00–11:00: Work');
    send('undo', open(10), 'toggleBlock', pick('money'), 'save');
    expect(editor.said).toBe('Recoloured 09:00–13:00: Work');
  });

  test('an earlier end shortens the block, as the note says', () => {
    put(at(10), 'Work', { hours: 3 });
    send(open(12), 'toggleBlock', until(12));
    expect(editor.note).toBe('Takes Work out of 12:00–13:00');
    send('save');
    expect([grid(), editor.said]).toEqual(['10A Work, 11A Work', 'Cleared 12:00–13:00: Work']);
  });

  test('the note names what Save replaces, and the message what it did', () => {
    put(at(8), 'Gym', { segmentId: 'health' });
    put(at(9), 'Work', WORK);
    put(at(13), 'Lunch');
    send(open(8), pick('fun'), until(14));
    expect(editor.note).toBe('Replaces Work, Lunch');
    send('save');
    expect(editor.said).toBe('Saved 08:00–14:00: Gym, was Work, Lunch');
  });

  test('empty text clears only the opened entry, and Clear all that is selected', () => {
    put(at(9), 'Gym');
    put(at(10), 'Call');
    send(open(9), until(11), type(''));
    expect(editor.note).toBe('A new entry replaces Gym, Call');
    send('save');
    expect(grid()).toBe('10A Call');
    send(open(9), until(12), 'clear');
    expect([grid(), editor.said]).toEqual(['', 'Cleared 10:00–11:00: Call']);
  });

  test('a message keeps pasted lines to one', () => {
    send(open(9), type('One\n\n\ntwo\tthree'), 'save');
    expect(editor.said).toBe('Saved 09:00–10:00: One two three');
  });

  test('invisible text is no entry', () => {
    send(open(9), type('\u200b\u200d'), 'saveAndNext', type('\u2060'), 'close');
    expect(grid()).toBe('');
  });
});

describe('colour and task', () => {
  beforeEach(() => put(at(6), 'Run 5k', { segmentId: 'health', taskId: 'task' }));

  test.each([
    ['emptying the field', [type(''), type('Emails', 'career')]],
    [
      'deleting each letter',
      ['Run', 'Ru', 'R', ''].map((text) => type(text)).concat(type('Emails', 'career')),
    ],
    ['typing over it', [type('E'), type('Emails', 'career')]],
    ['pasting over it', [type('Emails', 'career')]],
    ['pasting a like word over it', [{ ...type('Read a book', 'career'), isOverAll: true }]],
  ])('%s starts a new entry, with its own colour and no task', (_, events) => {
    send(open(6), ...events);
    expect(editor.note).toBe('Replaces Run 5k');
    send('save');
    expect(entryAt(6)).toMatchObject({ segmentId: 'career', taskId: null });
  });

  test.each(['Run 10k', 'run 5K', 'Slow Run 5k'])('rewording it to %j keeps both', (text) => {
    send(open(6), type(text, 'fun'));
    expect(editor.note).toBe('');
    send('save');
    expect(entryAt(6)).toMatchObject({ text, segmentId: 'health', taskId: 'task' });
  });

  test("a pick outranks the phrase's colour, and a second tap on it means none", () => {
    send(open(9), pick('fun'), type('Lunch', 'family'), 'saveAndNext');
    send(type('Lunch', 'fun'), pick('fun'), 'saveAndNext');
    send(type('Lunch', 'fun'), pick('fun'), pick('fun'), 'save');
    expect([9, 10, 11].map((hour) => entryAt(hour).segmentId)).toEqual(['fun', 'fun', null]);
  });

  test('linking fills an empty field from the task, and never changes typed text', () => {
    const link = { type: 'toggleTask', task: TASK };
    send(open(9), link, 'saveAndNext', type('Ring them'), link, 'save');
    expect(entryAt(9)).toMatchObject({ text: 'Book physio', segmentId: 'health', taskId: 'task' });
    expect(entryAt(10)).toMatchObject({ text: 'Ring them', taskId: 'task' });
  });

  test("a block's hours keep their own links through a rewording and its late correction", () => {
    put(at(7), 'Run 5k', { segmentId: 'health', taskId: 'other' });
    const visitId = send(open(6)).state.visit.id;
    send('toggleBlock', type('Run 5k fsat'), 'saveAndNext');
    send({ type: 'correct', visitId, text: 'Run 5k fast' });
    expect(grid()).toBe('6A Run 5k fast, 7A Run 5k fast');
    expect([entryAt(6).taskId, entryAt(7).taskId]).toEqual(['task', 'other']);
    send('undo');
    expect(grid()).toBe('6A Run 5k, 7A Run 5k');
    send('redo');
    expect(grid()).toBe('6A Run 5k fast, 7A Run 5k fast');
  });
});

describe('a chip', () => {
  test('replaces an emptied entry and goes on', () => {
    put(at(9), 'Work', WORK);
    send(open(10), type(''), chip('Dentist', { segmentId: 'health' }));
    expect(entryAt(10)).toMatchObject({ text: 'Dentist', segmentId: 'health' });
    expect(editor.visit.at).toEqual(at(11));
  });

  test('writes a block or a pair as one step', () => {
    const beside = { text: 'Podcast', segmentId: 'growth' };
    send(open(8), chip('Bus', { beside }), chip('Work', { hours: 2 }));
    expect([grid(), editor.visit.at]).toEqual(['8A Bus, 8B Podcast, 9A Work, 10A Work', at(11)]);
    send('undo', 'undo');
    expect([grid(), editor.said]).toEqual(['', 'Undid “Saved 08:00–09:00: Bus + Podcast”']);
  });

  test('that is out of date writes nothing', () => {
    put(at(11), 'Vet');
    const visitId = send(open(9)).state.visit.id;
    send('saveAndNext', { ...chip('Gym'), visitId }, chip('Work', { hours: 3 }));
    expect([grid(), editor.visit.at]).toEqual(['11A Vet', at(10)]);
  });
});

describe('Next', () => {
  test('leaves slot B for the next hour’s A', () => {
    send(open(8), type('Bus'), open(8, 'B'), type('Podcast'), 'saveAndNext');
    send(type('Work'), 'saveAndNext', type('Lunch'), 'save');
    expect(grid()).toBe('8A Bus, 8B Podcast, 9A Work, 10A Lunch');
  });

  test('goes from an empty slot to the next empty one, and from a filled one to what follows', () => {
    put(at(9), 'Work', WORK);
    put(at(13), 'Lunch');
    const after = (...events) => send(...events, 'saveAndNext').state.visit?.at.hour;
    expect(after(open(8))).toBe(14);
    expect(after(open(10))).toBe(13);
    expect(after(open(10), type('Work late'))).toBe(11);
    expect(after(open(22))).toBeUndefined();
  });
});

describe('leaving', () => {
  const WAYS = [['close'], [open(9, 'B')], [open(8)], ['pickUp'], ['makeRoutine']];

  test.each(WAYS)('by %j saves what only adds', (way) => {
    send(open(9), type('Rang the bank'), until(11), way);
    expect(grid()).toBe('9A Rang the bank, 10A Rang the bank');
  });

  test.each(WAYS)('by %j asks before writing over anything', (way) => {
    put(at(10), 'Call');
    send(open(9), until(12), type('Course'), way);
    expect([grid(), editor.visit.at]).toEqual(['10A Call', at(9)]);
    send(answer('save'));
    expect(editor.said).toBe('Saved 09:00–12:00: Course, was Call');
    expect(editor.visit?.at).not.toEqual(at(9));
  });

  test('Discard drops the change, and Keep editing keeps it', () => {
    put(at(9), 'Gym');
    send(open(9), type('Gym class'), 'close', answer('keepEditing'));
    expect(editor.visit).toMatchObject({ edit: { text: 'Gym class' }, leavingBy: undefined });
    expect(send('close', type('Gym classes')).state.visit.leavingBy).toBeUndefined();
    send('close', answer('discard'));
    expect([grid(), editor.visit]).toEqual(['9A Gym', null]);
  });

  test('text that is too long is asked about, and never saved', () => {
    send(open(9), type('x'.repeat(281)), 'close');
    expect(editor.visit.leavingBy.type).toBe('close');
    send(answer('save'), 'saveAndNext');
    expect([grid(), editor.visit.isRefused]).toEqual(['', true]);
  });

  test('an emptied field changes nothing, nor do hours selected for Move', () => {
    put(at(9), 'Gym');
    put(at(10), 'Call');
    send(open(9), type(''), 'close');
    const { handOver } = send(open(9), until(12), 'pickUp');
    expect(grid()).toBe('9A Gym, 10A Call');
    expect(handOver).toMatchObject({ text: 'Gym', span: { hour: 9, hours: 3 } });
  });
});

describe('Undo and Redo', () => {
  test('Redo goes as far as Undo went, whatever is typed and taken back between', () => {
    send(open(9), ...['a1', 'b2', 'c3'].flatMap((text) => [type(text), 'saveAndNext']));
    send('undo', 'undo', 'undo', type('oops'), 'undo');
    expect([grid(), editor.visit.at]).toEqual(['', at(9)]);
    send('close', 'redo', 'redo', 'redo');
    expect(grid()).toBe('9A a1, 10A b2, 11A c3');
  });

  test.each([[pick('fun')], [type('Gymm')], [until(12)]])('takes back %j first', (slip) => {
    put(at(9), 'Gym');
    send(open(7, 'A', TOMORROW), type('Swim'), 'save', open(9));
    const { edit } = editor.visit;
    const slipped = send(slip).state.visit.edit;
    send('undo');
    expect([editor.visit.edit, grid(TOMORROW)]).toEqual([edit, '7A Swim']);
    send('undo');
    expect([editor.visit.at, grid(TOMORROW)]).toEqual([at(7, 'A', TOMORROW), '']);
    send('redo', 'redo');
    expect([editor.visit.edit, grid(TOMORROW)]).toEqual([slipped, '7A Swim']);
  });

  test.each(['', 'x'])('typed words that were wiped by %j come back', (text) => {
    send(open(9), type('Rang the bank'), type(text), 'undo');
    expect(editor.visit.edit.text).toBe('Rang the bank');
  });

  test('typed words come back with the entry that Clear removed', () => {
    put(at(9), 'Gym');
    send(open(9), type('Gym and sauna'), 'clear', 'undo');
    expect([grid(), editor.visit.edit.text]).toEqual(['9A Gym', 'Gym and sauna']);
  });

  test('Undo leaves the hours that have changed since, and says what it did', () => {
    send(open(9), type('Work'), until(12), 'save');
    put(at(10), 'Dentist');
    send('undo');
    expect(grid()).toBe('10A Dentist');
    expect(editor.said).toBe('Undid “Saved 09:00–10:00, 11:00–12:00: Work”');
  });
});

describe('a pull into the open slot', () => {
  beforeEach(() => put(at(9), 'Gym', { hours: 2 }));

  test.each([[[]], [['toggleBlock']]])('shows, and Clear then leaves no conflict', (events) => {
    send(open(9), ...events);
    put(at(9), 'Swim', { hours: 2 });
    expect(editor.visit.edit.text).toBe('Swim');
    send('clear');
    expect([entryAt(9), editor.slot(9).otherTexts, editor.slot(10).otherTexts]).toEqual([
      null,
      [],
      [],
    ]);
  });

  test('is kept as another version if it comes under typing', () => {
    send(open(9), type('Gym class'));
    put(at(9), 'Dentist');
    send('save');
    expect(editor.slot(9)).toMatchObject({ entry: { text: 'Gym class' }, otherTexts: ['Dentist'] });
  });

  test('recolours words that are being edited', () => {
    send(open(9), type('Gym class'));
    put(at(9), 'Gym', { segmentId: 'fun' });
    send('save');
    expect(entryAt(9)).toMatchObject({ text: 'Gym class', segmentId: 'fun' });
  });

  test.each(['save', 'clear'])('%s on a whole block settles all its conflicts', (way) => {
    put(at(9), 'Gym', { hours: 2, otherTexts: ['Swim'] });
    send(open(9), 'close');
    expect(editor.slot(9).otherTexts).toEqual(['Swim']);
    send(open(9), 'toggleBlock', way);
    expect([editor.slot(9).otherTexts, editor.slot(10).otherTexts]).toEqual([[], []]);
  });
});

test.each([
  ['a correction', 'Team meetng', [['Team meeting', 'meeting']], 'Team meeting', ''],
  ['a completion', 'Lunc', [['Lunch', 'Lunch']], 'Lunch', ''],
  ['a corrected single letter', 'Plan b', [['Plan B', 'B']], 'Plan B', ''],
  ['a key that added nothing', 'Plan B', [['Plan B', 'B']], 'Plan B', ''],
  [
    'quick keys',
    'Gym',
    [
      ['Gyml', 'l'],
      ['Gymlu', 'u'],
    ],
    'Gym',
    'lu',
  ],
  ['keys that are not reported', 'Gym', [['Gyml'], ['Gymlu']], 'Gym', 'lu'],
  ['a swiped word', 'Gym', [['Gym lunch', 'lunch']], 'Gym', ' lunch'],
  ['backspaces', 'Gym', [['Gyml'], ['Gym', 'Backspace'], ['Gy', 'Backspace']], 'Gym', ''],
  [
    'a correction of late keys',
    'Gym',
    [
      ['Gymn', 'n'],
      ['Hymn', 'Hymn'],
    ],
    'Gym',
    'n',
  ],
])('%s after the slot was left', (_, left, changes, own, next) => {
  const late = changes.reduce((before, change) => afterLateChange(before, ...change), {
    text: left,
    own: left,
    next: '',
  });
  expect(late).toMatchObject({ own, next });
});
