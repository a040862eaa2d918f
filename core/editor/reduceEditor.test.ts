import { slotsAfter } from '../slotChanges';
import { splitLateTyping } from './lateTyping';
import { CLOSED_EDITOR, reduceEditor } from './reduceEditor';

const [TODAY, TOMORROW] = ['2027-01-06', '2027-01-07'];
const TASK = { id: 'task', title: 'Book physio', segmentId: 'health' };
const at = (hour, slot = 'A', date = TODAY) => ({ date, hour, slot });

let state, days;
beforeEach(() => {
  state = CLOSED_EDITOR;
  days = {
    [TODAY]: { slots: {}, tasks: [TASK], unplacedTasks: [TASK] },
    [TOMORROW]: { slots: {}, tasks: [], unplacedTasks: [] },
  };
});

/** Takes events, or just their types. Returns the last outcome. */
function send(...events) {
  return events
    .map((event) => {
      const outcome = reduceEditor(
        state,
        typeof event === 'string' ? { type: event } : event,
        days,
      );
      state = outcome.state;
      for (const [date, day] of Object.entries(days))
        day.slots = slotsAfter(date, day.slots, outcome.changes);
      return outcome;
    })
    .at(-1);
}

const open = (hour, hours = 1, slot = 'A') => ({ type: 'open', at: at(hour, slot), hours });
const type = (text, recalled) => ({ type: 'type', text, recalled });
const pick = (id) => ({ type: 'pickSegment', id });
const chip = (text, more = {}) => ({
  type: 'takeOffer',
  offer: { text, segmentId: null, ...more },
});
const goTo = (hour) => ({ type: 'goTo', position: at(hour) });
const move = (hour, hours, to) => ({ type: 'move', from: { ...at(hour), hours }, to });
const write = (hour, ...texts) =>
  texts.forEach((text, row) => send(open(hour + row), type(text), 'save'));
const entryAt = (key, date = TODAY) => days[date].slots[key].entry;

/** A day as "9A Gym", with a draft in brackets. */
const day = (date = TODAY) =>
  Object.entries(days[date].slots)
    .filter(([, { entry, draft }]) => entry ?? draft)
    .sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }))
    .map(([key, { entry, draft }]) =>
      [key, entry?.text, draft && `(${draft.values.text})`].filter(Boolean).join(' '),
    );

describe('the field', () => {
  test('a chip that does not complete the typing saves nothing, and Undo brings that back', () => {
    send(open(9), type('Rang the bank about the loan'), chip('Work'));
    expect(day()).toEqual(['9A (Work)']);
    send('undo');
    expect(state.visit.values.text).toBe('Rang the bank about the loan');
  });

  test('typing over a selection can be undone, and a corrected word is no step', () => {
    send(open(9), type('Rang teh bank'), type('Rang the bank'));
    expect(state.done).toEqual([]);
    send(type('x'), 'undo');
    expect(state.visit.values.text).toBe('Rang the bank');
  });

  test('only a new entry takes its colour from its words', () => {
    send(open(9), type('Lnch'), pick('friends'), 'saveAndNext', type('Lunch', 'family'), 'save');
    send(
      open(9),
      'emptyField',
      type('Lunch', 'family'),
      { type: 'recall', recalled: 'family' },
      'save',
    );
    expect([entryAt('9A').segmentId, entryAt('10A').segmentId]).toEqual(['friends', 'family']);
  });

  test('an undone chip leaves no conflict behind', () => {
    write(9, 'Work');
    send(open(9), type('Lu'), chip('Lunch'), 'save', 'undo', 'undo', open(9), type('Work'), 'save');
    expect(days[TODAY].slots['9A']).toMatchObject({
      entry: { text: 'Work' },
      otherTexts: [],
      draft: null,
    });
  });

  test('invisible text is no entry and no draft', () => {
    send(open(9), type('\u200b\u200d'), 'saveAndNext', type('\u2060'), 'close');
    expect(day()).toEqual([]);
  });

  test('an emptied field clears on Save, but not on the way elsewhere', () => {
    write(9, 'Gym');
    send(open(9), 'emptyField', goTo(10));
    expect(day()).toEqual(['9A Gym']);
    send(goTo(9), 'emptyField', 'save');
    expect(day()).toEqual([]);
  });

  test("a task's title links it, for as long as it is the title", () => {
    send(open(9), type('book  Physio'));
    expect(state.visit.values).toMatchObject({ taskId: 'task', segmentId: 'health' });
    send(type('book Physiotherapy'));
    expect(state.visit.values).toMatchObject({ taskId: null, segmentId: null });
  });

  test('a recolour follows words that another phone changes meanwhile', () => {
    write(9, 'Gym');
    send(open(9), pick('health'));
    days[TODAY].slots['9A'] = {
      ...days[TODAY].slots['9A'],
      entry: { ...entryAt('9A'), text: 'Swim' },
    };
    send('refresh', 'save');
    expect(days[TODAY].slots['9A']).toMatchObject({
      entry: { text: 'Swim', segmentId: 'health' },
      otherTexts: [],
    });
  });

  test('Undo revives nothing that another phone has cleared, even once a routine fills the slot', () => {
    write(9, 'Gym');
    send(move(9, 1, at(10)));
    days[TODAY].slots['10A'].entry = { ...entryAt('10A'), text: 'Walk', fromRoutineId: 'routine' };
    send('undo');
    expect([entryAt('9A'), entryAt('10A').text]).toEqual([null, 'Walk']);
  });

  test('"Use this" brings the text with its own segment', () => {
    send(open(9), type('Gym'), pick('health'), 'save');
    Object.assign(days[TODAY].slots['9A'], {
      otherTexts: ['Choir'],
      otherSegments: { Choir: 'fun' },
    });
    send(open(9), { type: 'useOtherText', text: 'Choir' }, 'save');
    expect(entryAt('9A')).toMatchObject({ text: 'Choir', segmentId: 'fun' });
  });
});

describe('the history', () => {
  test('thirty changes are undone, newest first', () => {
    for (let count = 0; count <= 30; count++) write(9, `Text ${count}`);
    for (let count = 30; count > 0; count--)
      expect(send('undo').report.deed.text).toBe(`Text ${count}`);
    expect(day()).toEqual(['9A Text 0']);
  });

  test('Undo returns to the hour just saved, unless something has been typed since', () => {
    send(open(9), type('Gym'), 'saveAndNext', 'undo');
    expect(state.visit.at.hour).toBe(9);
    send(type('Swim'), 'saveAndNext', type('Ema'), 'undo');
    expect(state.visit).toMatchObject({ at: at(10), values: { text: 'Ema' } });
  });

  test('Undo of what came before the sheet opened leaves the editor in its hour', () => {
    write(6, 'Run');
    send(open(11), 'undo');
    expect([state.visit.at.hour, day()]).toEqual([11, []]);
  });

  test('closing offers Undo for what the sheet last replaced, once', () => {
    write(9, 'Gym');
    expect(send(open(9), type('Swim'), 'saveAndNext', 'close').report.deed.text).toBe('Swim');
    expect(send(open(9), 'close').report).toBeUndefined();
  });

  test('a save that fails is no step, and the editor comes back with its text', () => {
    send(open(9), type('Gym'));
    const before = state;
    state = reduceEditor(state, { type: 'save' }, days).state;
    send({ type: 'writeFailed', before, after: state });
    expect(state).toMatchObject({ done: [], visit: { at: at(9), values: { text: 'Gym' } } });
  });
});

describe('spans', () => {
  test('Save and Clear act on every hour but those with a draft', () => {
    write(10, 'Call');
    send(open(11), type('Half'), 'close');
    send(open(9), 'toggleUntil', { type: 'endSpan', lastHour: 12 }, type('Work'), 'saveAndNext');
    expect([state.visit.at.hour, ...day()]).toEqual([
      13,
      '9A Work',
      '10A Work',
      '11A (Half)',
      '12A Work',
    ]);
    send(open(9, 4), 'clear');
    expect(day()).toEqual(['11A (Half)']);
  });

  test('only Save or a chip writes over the other entries in a span', () => {
    write(9, 'Wrok', 'Wrok', 'Lunch');
    send(open(9, 3), type('Work'), { type: 'handOver', to: 'move' });
    expect(day()).toEqual(['9A Work', '10A Work', '11A Lunch']);
    send(open(9, 3), chip('Ill'));
    expect(day()).toEqual(['9A Ill', '10A Ill', '11A Ill']);
  });

  test("a chip's run and pair fill only free slots, each with one Undo", () => {
    write(10, 'Dentist');
    send(
      open(8),
      chip('Bus', { beside: { text: 'Podcast', segmentId: 'growth' } }),
      chip('Work', { hours: 3 }),
    );
    expect([state.visit.at.hour, ...day()]).toEqual([
      12,
      '8A Bus',
      '8B Podcast',
      '9A Work',
      '10A Dentist',
      '11A Work',
    ]);
    send('undo', 'undo');
    expect(day()).toEqual(['10A Dentist']);
  });

  test('after a span in B comes its first empty A', () => {
    send(open(15, 2, 'B'), type('Music'), 'saveAndNext');
    expect(state.visit.at).toEqual(at(15));
  });
});

describe('the grid', () => {
  test.each([
    ['by one', at(20), ['19A c', '20A a', '21A b']],
    ["no further than the day's end", at(22), ['19A c', '21A a', '22A b']],
    ['to the other slot', at(19, 'B'), ['19B a', '20B b', '21A c']],
  ])('a span moves %s, swapping with what is in the way', (_, to, expected) => {
    write(19, 'a', 'b', 'c');
    send(move(19, 2, to));
    expect(day()).toEqual(expected);
  });

  test('a span moves to another date, but never onto a draft', () => {
    write(9, 'a', 'b');
    send(open(12), type('Half'), 'close');
    expect(send(move(9, 2, at(11))).report.type).toBe('draftInTheWay');
    send(move(9, 2, at(7, 'A', TOMORROW)));
    expect([day(), day(TOMORROW)]).toEqual([['12A (Half)'], ['7A a', '8A b']]);
  });

  test('a copy fills only free slots, without task links', () => {
    write(9, 'Book physio', 'Work');
    send({ type: 'open', at: at(10, 'A', TOMORROW) }, type('Dentist'), 'save');
    const copy = { type: 'copyDay', from: TODAY, to: TOMORROW };
    send(copy);
    expect(day(TOMORROW)).toEqual(['9A Book physio', '10A Dentist']);
    expect([entryAt('9A').taskId, entryAt('9A', TOMORROW).taskId]).toEqual(['task', null]);
    expect(send(copy).report.type).toBe('nothingToCopy');
  });

  test("a task takes the hour's free slot, and one that has gone is refused", () => {
    write(9, 'Gym');
    const place = (taskId) =>
      send({ type: 'placeTask', taskId, dated: TODAY, to: at(9) }).report.type;
    expect([place('gone'), place('task'), place('task')]).toEqual(['taskGone', 'did', 'hourFull']);
    expect(day()).toEqual(['9A Gym', '9B Book physio']);
  });
});

test.each([
  ['Team meetng', 'Team meeting', '', 'Team meeting', ''],
  ['Lunc', 'Lunch', '', 'Lunch', ''],
  ['Gym', 'Gymlu', 'lu', 'Gym', 'lu'],
  ['Gym', 'GymL', '', 'Gym', 'L'],
  ['Lunc', 'Lunchw', 'w', 'Lunch', 'w'],
  ['', 'walk', '', '', 'walk'],
])('late typing from %j to %j is parted', (left, last, keys, own, next) => {
  expect(splitLateTyping({ left, last, keys })).toEqual({ own, next });
});

describe('after a chip', () => {
  const now = (time, date = TODAY) => new Date(`${date}T${time}`);

  test.each([
    ['the present hour', 13, now('13:40'), undefined],
    ['the hour just ended', 13, now('14:14'), undefined],
    ['an hour before one that is well under way', 13, now('14:15'), 14],
    ['a plan for later', 15, now('14:05'), 16],
    ['the same hour of another day', 13, now('13:40', TOMORROW), 14],
  ])('for %s, the sheet stays only if there is more to log', (_, hour, time, next) => {
    const { report } = send(open(hour), { ...chip('Lunch'), now: time });
    expect([day(), state.visit?.at.hour]).toEqual([[`${hour}A Lunch`], next]);
    expect(report?.type).toBe(next ? undefined : 'did');
  });

  test("the present hour's slot B still leads to its empty A, and Return always goes on", () => {
    send(open(13, 1, 'B'), { ...chip('Radio'), now: now('13:40') });
    expect(state.visit.at).toEqual(at(13));
    send(type('Lunch'), 'saveAndNext');
    expect(state.visit.at).toEqual(at(14));
  });

  test('a pair taken in slot B goes on in slot A', () => {
    send(open(8, 1, 'B'), chip('Podcast', { beside: { text: 'Commute', segmentId: null } }));
    expect([day(), state.visit.at]).toEqual([['8A Commute', '8B Podcast'], at(9)]);
  });

  test('a run of the typed text fills only free hours, with its colour and one Undo', () => {
    write(10, 'Vet');
    send(open(9), type('Course '), pick('growth'), { type: 'takeRun', hours: 3 });
    expect(day()).toEqual(['9A Course', '10A Vet', '11A Course']);
    expect([entryAt('11A').segmentId, state.visit.at]).toEqual(['growth', at(12)]);
    send('undo');
    expect(day()).toEqual(['10A Vet']);
  });
});
