import { shiftDate } from '../calendar';
import { BLANK_SLOT } from '../day';
import { chipsFor } from './chipsFor';
import { Habits } from './Habits';

const TODAY = '2027-01-06';

function logged(text, daysAgo, hour = 9, more = {}) {
  const date = shiftDate(TODAY, -daysAgo);
  return { text, date, hour, slot: 'A', segmentId: null, updatedAt: `${date}T12:00:00Z`, ...more };
}
const run = (text, daysAgo, from, until, more) =>
  Array.from({ length: until - from }, (_, offset) => logged(text, daysAgo, from + offset, more));
const daily = (uses) => [1, 2, 3].flatMap(uses);
const saved = (text, segmentId = null) => ({ ...BLANK_SLOT, entry: { text, segmentId } });

function row(uses, { typed = '', slots = {}, tasks = [], ...at } = {}) {
  const span = { date: TODAY, hour: 9, slot: 'A', hours: 1, ...at };
  return chipsFor(new Habits(uses), { slots, unplacedTasks: tasks }, span)(typed);
}
const chips = (...given) => row(...given).chips;
const nameOf = ({ text, beside, hours, isDitto }) =>
  [isDitto && 'ditto', text, beside && `+ ${beside.text}`, hours && `×${hours}`]
    .filter(Boolean)
    .join(' ');
const names = (...given) => chips(...given).map(nameOf);
const endings = (...given) => row(...given).endings.map(nameOf);

const WORK = daily((day) => run('Work', day, 9, 17));
const COMMUTE = daily((day) => [
  logged('Commute', day, 9, { segmentId: 'career' }),
  logged('Podcast', day, 9, { slot: 'B', segmentId: 'growth' }),
]);

describe('the order', () => {
  test('what is usual at this hour beats what is frequent at others', () => {
    const evenings = daily((day) => logged('Television', day, 20));
    expect(names([...evenings, logged('Gym', 2)])).toEqual(['Gym', 'Television']);
  });

  test('a habit beats a one-off, also after a long break from the diary', () => {
    const after = (gap) => [
      logged('Vet', gap + 1),
      ...daily((day) => logged('Gym', gap + day + 1)),
    ];
    expect(names(after(0))).toEqual(['Gym', 'Vet']);
    expect(names(after(700))).toEqual(['Gym', 'Vet']);
  });

  test('what usually follows the hour before comes first', () => {
    const uses = [
      ...[1, 2, 3].flatMap((day) => [logged('Coffee', day, 8), logged('Emails', day, 9)]),
      ...[4, 5].flatMap((day) => [logged('Swim', day, 7), logged('Shower', day, 8)]),
    ];
    expect(names(uses)[0]).toBe('Emails');
    expect(names(uses, { slots: { '8A': saved('Swim') } })[0]).toBe('Shower');
  });
});

describe('runs and pairs', () => {
  test('a usual run is one chip, ahead of its single hour', () => {
    expect(names(WORK)).toEqual(['Work ×8', 'Work']);
    expect(names(WORK, { hour: 14 })).toEqual(['Work ×3', 'Work']);
    expect(names(WORK, { hour: 8 })).toEqual(['Work ×9', 'Work']);
  });

  test('a run that happened once is offered only to someone typing it', () => {
    expect(names(run('Hike', 1, 9, 14))).toEqual(['Hike']);
    expect(endings(run('Hike', 1, 9, 14), { hour: 15, typed: 'h' })).toContain('×5');
  });

  test('a run ends on a free hour, and passes over others', () => {
    const draft = { ...BLANK_SLOT, draft: { values: { text: 'Pub?' } } };
    expect(names(WORK, { slots: { '11A': saved('Vet'), '16A': draft } })[0]).toBe('Work ×7');
  });

  test('a usual pair is one chip with both colours, from either slot', () => {
    const [commute, podcast] = COMMUTE.map(({ text, segmentId }) => ({ text, segmentId }));
    expect(chips(COMMUTE)[0]).toEqual({ ...commute, beside: podcast });
    expect(chips(COMMUTE, { slot: 'B' })[0]).toEqual({ ...podcast, beside: commute });
  });

  test('beside an entry there is no pair, and its usual companion leads at any hour', () => {
    const uses = [...COMMUTE, logged('Radio', 1, 20, { slot: 'B' })];
    const slots = { '15A': saved('Commute') };
    expect(names(uses, { hour: 15, slot: 'B', slots })).toEqual(['Podcast', 'Radio']);
  });

  test('a chosen span and a saved entry get only words', () => {
    expect(names(WORK, { hours: 3 })).toEqual(['Work']);
    expect(names(WORK, { slots: { '9A': saved('Vet') } })).toEqual(['Work']);
  });
});

describe('endings', () => {
  test('the best match gets its pair, and its usual length among short ones', () => {
    expect(row(WORK, { typed: 'w' }).chips).toEqual([{ text: 'Work', segmentId: null }]);
    expect(endings(WORK, { typed: 'w' })).toEqual(['×2', '×3', '×8']);
    expect(endings(COMMUTE, { typed: 'c' })).toEqual(['+ Podcast', '×2', '×3', '×4']);
  });

  test('new text gets lengths up to the next entry or the end of the day', () => {
    const typed = 'Course';
    expect(endings(WORK, { typed })).toEqual(['×2', '×3', '×4', '×5', '×6']);
    expect(endings([], { typed, slots: { '12A': saved('Lunch') } })).toEqual(['×2', '×3']);
    expect(endings([], { typed, hour: 22 })).toEqual([]);
  });

  test('a draft in the open slot is not in its own way', () => {
    const slots = { '21A': { ...BLANK_SLOT, draft: { values: { text: 'Pub' } } } };
    expect(endings([], { typed: 'Pub', hour: 21, slots })).toEqual(['×2']);
  });

  test('there are none before typing, in a chosen span or over an entry', () => {
    expect(endings(WORK)).toEqual([]);
    expect(endings(WORK, { typed: 'w', hours: 3 })).toEqual([]);
    expect(endings(WORK, { typed: 'w', slots: { '9A': saved('Vet') } })).toEqual([]);
  });

  test('they belong to the phrase that was typed whole, however rare', () => {
    const uses = [...daily((day) => logged('Lunch with Sam', day)), logged('Lunch', 9, 20)];
    expect(names(uses, { typed: 'lunch' })).toEqual(['Lunch', 'Lunch with Sam']);
  });
});

describe('"Same as"', () => {
  test('stands in for the chip that would do the same, with the colour of that hour', () => {
    const slots = { '8A': saved('gym', 'fun') };
    expect(chips([logged('Gym', 1)], { slots })).toEqual([
      { text: 'gym', segmentId: 'fun', isDitto: true },
    ]);
  });

  test('is in slot B only when the hour before has a B', () => {
    const dittos = (slot, slots) => names([], { slot, slots }).filter((name) => /ditto/.test(name));
    expect(dittos('B', { '8A': saved('Work') })).toEqual([]);
    expect(dittos('B', { '8A': saved('Work'), '8B': saved('Radio') })).toEqual(['ditto Radio']);
    expect(dittos('A', { '8A': saved('Work'), '8B': saved('Radio') })).toEqual(['ditto Work']);
    expect(dittos('A', { '8B': saved('Radio') })).toEqual(['ditto Radio']);
  });

  test('never stands by to discard what has been typed', () => {
    const slots = { '8A': saved('Work') };
    expect(names([], { slots, typed: 'Rang the bank' })).toEqual([]);
    expect(names([], { slots, typed: 'wo' })).toEqual(['Work']);
  });
});

describe('notes', () => {
  const NOTE = 'Physio says to do three exercises, twice a day';

  test('a long note used once is not offered, however many hours it took', () => {
    expect(names(run(NOTE, 1, 9, 11))).toEqual([]);
    expect(names(run(NOTE, 1, 9, 11), { typed: 'Physio' })).toEqual([]);
  });

  test('it is once it recurs, or is being typed again', () => {
    expect(names([logged(NOTE, 1), logged(NOTE, 2)])).toEqual([NOTE]);
    expect(names([logged(NOTE, 1)], { typed: 'physio says to' })).toEqual([NOTE]);
  });
});

describe('tasks', () => {
  const task = (title, id = title) => ({ id, title, segmentId: 'health' });

  test('a task takes the place of the phrase with its title, and links', () => {
    const tasks = [task('Run 5k', 'first'), task('Run 5k', 'second')];
    expect(chips([logged('run 5K', 1)], { tasks })).toEqual([
      { text: 'Run 5k', segmentId: 'health', taskId: 'first' },
    ]);
  });

  test('a task that has just been placed is not offered again', () => {
    const slots = { '8A': { ...BLANK_SLOT, entry: { text: 'Run', taskId: 'Run' } } };
    expect(names([], { slots, tasks: [task('Run')] })).toEqual(['ditto Run']);
  });

  test('every task is in the row, after a firm habit', () => {
    const titles = [1, 2, 3, 4, 5, 6, 7].map((number) => `Task ${number}`);
    const tasks = titles.map((title) => task(title));
    expect(
      names(
        daily((day) => logged('Lunch', day)),
        { tasks },
      ),
    ).toEqual(['Lunch', ...titles]);
  });
});

describe('typing', () => {
  const narrowed = (texts, typed) =>
    names(
      texts.map((text, index) => logged(text, index + 1)),
      { typed },
    );

  test('matches the start of the phrase, then of a later word', () => {
    const texts = ['Tea with Em', 'Problem', 'Emails', 'Calls/email'];
    expect(narrowed(texts, ' ÉM')).toEqual(['Emails', 'Tea with Em', 'Calls/email']);
    expect(narrowed(texts, 'with  e')).toEqual(['Tea with Em']);
  });

  test('matches anywhere in a script without spaces', () => {
    expect(narrowed(['朝の会議', '散歩'], '会議')).toEqual(['朝の会議']);
  });

  test('spellings are one phrase, as last saved, but accents make two', () => {
    expect(narrowed(['GYM  bag', 'gym bag'], 'g')).toEqual(['GYM  bag']);
    const uses = [
      logged('Bạn', 1, 9, { segmentId: 'friends' }),
      logged('Bán', 2, 9, { segmentId: 'career' }),
    ];
    expect(chips(uses, { typed: 'ban' })).toEqual([
      { text: 'Bạn', segmentId: 'friends' },
      { text: 'Bán', segmentId: 'career' },
    ]);
  });

  test('an entry that cannot be seen is never offered', () => {
    expect(names([logged('\u200d', 1)], { slots: { '8A': saved('\u200d') } })).toEqual([]);
  });
});
