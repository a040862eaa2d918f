import { shiftDate } from '../calendar';
import { BLANK_SLOT } from '../day';
import { HOURS } from '../slots';
import { chipsFor } from './chipsFor';
import { Habits } from './Habits';

const TODAY = '2027-01-06';

function logged(text, daysAgo, hour = 9, more = {}) {
  const date = shiftDate(TODAY, -daysAgo);
  return { text, date, hour, slot: 'A', segmentId: null, updatedAt: `${date}T12:00:00Z`, ...more };
}
const block = (text, daysAgo, from, until, more) =>
  Array.from({ length: until - from }, (_, offset) => logged(text, daysAgo, from + offset, more));
const daily = (uses) => [1, 2, 3].flatMap(uses);
const saved = (text, segmentId = null) => ({ ...BLANK_SLOT, entry: { text, segmentId } });

function chips(uses, { typed = '', slots = {}, tasks = [], ...at } = {}) {
  const span = { date: TODAY, hour: 9, slot: 'A', hours: 1, ...at };
  return chipsFor(new Habits(uses), { slots, unplacedTasks: tasks }, span)(typed);
}
const nameOf = ({ text, beside, hours }) =>
  [text, beside && `+ ${beside.text}`, hours && `×${hours}`].filter(Boolean).join(' ');
const names = (...given) => chips(...given).map(nameOf);

const WORK = daily((day) => block('Work', day, 9, 17));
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

  test('this weekday counts for more than others', () => {
    expect(names([logged('Gym', 1), logged('Gym', 2), logged('Choir', 7)])[0]).toBe('Choir');
  });

  test('each slot prefers what it has held', () => {
    const uses = [logged('Gym', 1), logged('Radio', 2, 9, { slot: 'B' })];
    expect([names(uses)[0], names(uses, { slot: 'B' })[0]]).toEqual(['Gym', 'Radio']);
  });

  test('what usually follows the hour before comes first', () => {
    const uses = [
      ...[1, 2, 3].flatMap((day) => [logged('Coffee', day, 8), logged('Emails', day, 9)]),
      ...[4, 5].flatMap((day) => [logged('Swim', day, 8), logged('Shower', day, 9)]),
    ];
    expect(names(uses)[0]).toBe('Emails');
    expect(names(uses, { slots: { '8A': saved('Swim') } })[0]).toBe('Shower');
  });
});

describe('blocks and pairs', () => {
  test('a usual block is one chip, ahead of its single hour', () => {
    expect(names(WORK)).toEqual(['Work ×8', 'Work']);
    expect(names(WORK, { hour: 14 })).toEqual(['Work ×3', 'Work']);
  });

  test('a rare length is offered only to someone typing the phrase, after its single hour', () => {
    const uses = [...daily((day) => logged('Walk', day)), ...block('Walk', 4, 9, 14)];
    expect(names(uses)).toEqual(['Walk']);
    expect(names(uses, { typed: 'w' })).toEqual(['Walk', 'Walk ×5']);
    expect(names(COMMUTE, { typed: 'c' })).toEqual(['Commute', 'Commute + Podcast']);
  });

  test('a block stops at the next entry, and at the end of the day', () => {
    expect(names(WORK, { slots: { '11A': saved('Vet') } })).toEqual(['Work ×2', 'Work', 'Vet']);
    expect(names(WORK, { slots: { '10A': saved('Vet') } })).toEqual(['Work', 'Vet']);
    expect(names(WORK, { hour: 20 })).toEqual(['Work ×3', 'Work']);
  });

  test('a usual pair is one chip with both colours, from either slot', () => {
    const [commute, podcast] = COMMUTE.map(({ text, segmentId }) => ({ text, segmentId }));
    expect(chips(COMMUTE)[0]).toEqual({ ...commute, beside: podcast });
    expect(chips(COMMUTE, { slot: 'B' })[0]).toEqual({ ...podcast, beside: commute });
  });

  test('a pair stops at the next entry of either slot', () => {
    const uses = [...WORK, ...daily((day) => block('Radio', day, 9, 13, { slot: 'B' }))];
    expect(names(uses)[0]).toBe('Work + Radio ×4');
    expect(names(uses, { slots: { '11B': saved('Call') } })[0]).toBe('Work + Radio ×2');
    expect(names(uses, { slots: { '12A': saved('Vet') } })[0]).toBe('Work + Radio ×3');
  });

  test('beside an entry there is no pair, and that entry is not offered', () => {
    expect(names(COMMUTE, { slot: 'B', slots: { '9A': saved('Commute') } })).toEqual(['Podcast']);
  });

  test('selected hours get no other length, and a pair only if all are free beside them', () => {
    expect(names(WORK, { hours: 3 })).toEqual(['Work']);
    expect(names(COMMUTE, { hours: 2 })[0]).toBe('Commute + Podcast');
    const slots = { '10B': saved('Call') };
    expect(names(COMMUTE, { hours: 2, slots })).toEqual(['Commute', 'Podcast', 'Call']);
  });
});

describe('the rest of the day', () => {
  test('the hour before is offered as it is written, so that its block goes on', () => {
    const slots = { '8A': saved('gym', 'fun') };
    expect(chips([logged('Gym', 1)], { slots })).toEqual([{ text: 'gym', segmentId: 'fun' }]);
  });

  test('something new in the hour before comes ahead of the habits of other hours', () => {
    const others = daily((day) => [12, 13, 14, 15, 16].map((hour) => logged(`${hour}`, day, hour)));
    const uses = [...others, ...daily((day) => logged('Gym', day))];
    expect(names(uses, { slots: { '8A': saved('Vet') } }).slice(0, 2)).toEqual(['Gym', 'Vet']);
  });

  test('replacing an entry offers the rest of the plan, and not that entry', () => {
    const slots = { '9A': saved('Work'), '10A': saved('Dentist') };
    expect(names(WORK, { slots })).toEqual(['Dentist']);
    expect(names(WORK, { slots, typed: 'w' })).toEqual([]);
  });

  test('replacing an entry offers no block or pair', () => {
    const slots = { '9A': saved('Vet') };
    expect(names(WORK, { slots })).toEqual(['Work']);
    expect(names(COMMUTE, { slots, typed: 'c' })).toEqual(['Commute']);
  });
});

describe('notes', () => {
  const NOTE = 'Physio says to do three exercises, twice a day';

  test('a long note used once is not offered, however many hours it took', () => {
    expect(names(block(NOTE, 1, 9, 11))).toEqual([]);
    expect(names(block(NOTE, 1, 9, 11), { typed: 'Physio' })).toEqual([]);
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

  test('every task is in the row, after the habits', () => {
    const titles = [1, 2, 3, 4, 5, 6, 7].map((number) => `Task ${number}`);
    const tasks = titles.map((title) => task(title));
    expect(names([logged('Lunch', 1, 13)], { tasks })).toEqual(['Lunch', ...titles]);
  });

  test('a task leads only around the hours at which its phrase is logged', () => {
    const uses = [...WORK, ...daily((day) => [logged('Run', day, 6), logged('Film', day, 20)])];
    const tasks = [task('Book physio'), task('Run')];
    const leads = HOURS.filter((hour) => chips(uses, { hour, tasks })[0].taskId);
    expect(leads).toEqual([5, 6, 7]);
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

  test('a quotation mark starts a word, and an apostrophe does not', () => {
    expect(narrowed(['Read "Summer"', "Dad's"], 's')).toEqual(['Read "Summer"']);
  });

  test('a phrase from before the days that are ranked is found by typing', () => {
    const since = Array.from({ length: 40 }, (_, index) => logged('Tea', index + 1));
    const uses = [logged('Tax', 90), ...since];
    expect(names(uses)).toEqual(['Tea']);
    expect(names(uses, { typed: 't' })).toEqual(['Tea', 'Tax']);
  });

  test('matches anywhere in a script without spaces', () => {
    expect(narrowed(['朝の会議', '散歩'], '会議')).toEqual(['朝の会議']);
  });

  test('spellings are one phrase, as last saved, but accents make two', () => {
    expect(narrowed(['GYM  bag', 'gym bag'], 'g')).toEqual(['GYM  bag']);
    expect(narrowed(['Mum’s løb', "mum's løb"], "mum's lob")).toEqual(['Mum’s løb']);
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
