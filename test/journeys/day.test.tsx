import { openPhone, seed } from '../native/journey';
import { entry, seedWeek, slotName, SYNC_MS, writeEntry } from './steps';

const [MONDAY, YESTERDAY] = ['2027-01-04', '2027-01-05'];

const hours = (first, last) => Array.from({ length: last - first + 1 }, (_, row) => first + row);
const block = (first, last, text, fields = {}) =>
  hours(first, last).map((hour) => entry(hour, text, fields));
const column = (phone, first, last, slot = 'A') =>
  hours(first, last).map((hour) => phone.slot(hour, slot));
const hintOf = (phone, name) => phone.control(name).props.accessibilityHint;

async function comeBackAt(phone, time) {
  await phone.leave();
  jest.setSystemTime(new Date(time));
  await phone.open();
}

describe('dragging', () => {
  test('a block moves whole from any of its hours, and stops at the end of the day', async () => {
    await seed(block(9, 11, 'Work'));
    const phone = await openPhone();
    await phone.drag(slotName(10), slotName(11));
    expect(column(phone, 9, 13)).toEqual(['empty', 'Work', 'Work', 'Work', 'empty']);
    await phone.drag(slotName(10), slotName(22, 'B'));
    expect(column(phone, 19, 22, 'B')).toEqual(['empty', 'Work', 'Work', 'Work']);
  });

  test.each([
    [9, 12],
    [12, 9],
  ])('from the empty %i to %i selects those hours', async (from, to) => {
    const phone = await openPhone();
    await phone.drag(slotName(from, 'B'), slotName(to, 'B'));
    await phone.type('Radio');
    await phone.tap('Save 4 hours');
    expect(column(phone, 9, 12, 'B')).toEqual(Array(4).fill('Radio'));
  });

  test('a drag that the system cancels changes nothing', async () => {
    await seed([entry(9, 'Gym')]);
    const phone = await openPhone();
    await phone.drag(slotName(9), slotName(11), { isCancelled: true });
    await writeEntry(phone, 10, 'Bus');
    expect(column(phone, 9, 11)).toEqual(['Gym', 'Bus', 'empty']);
  });

  test('a drop on an hour’s label takes its free slot', async () => {
    await seed([entry(9, 'Gym'), entry(10, 'Bus')]);
    const phone = await openPhone();
    await phone.swipe(slotName(9), { x: -110, y: 56, holdMs: 600 });
    expect([phone.slot(9), phone.slot(10), phone.slot(10, 'B')]).toEqual(['empty', 'Bus', 'Gym']);
  });

  test('only a long, level swipe turns the day', async () => {
    const phone = await openPhone();
    await phone.swipe(slotName(9), { x: 40 });
    await phone.swipe(slotName(9), { x: 90, y: 200 });
    expect(phone).toShow(/^Wed 6 Jan/);
    await phone.swipe(slotName(9), { x: 120, y: 20 });
    expect(phone).toShow(/^Tue 5 Jan/);
  });
});

test('a routine’s fill loses its mark when edited, and stays away when cleared', async () => {
  const when = { weekdays: [3], slot: 'A', active: true, createdAt: '2027-01-01T08:00:00Z' };
  await seed([7, 8].map((hour) => ({ entity: 'Routine', text: `At ${hour}`, hour, ...when })));
  const phone = await openPhone();
  expect(column(phone, 7, 8)).toEqual(['At 7, routine', 'At 8, routine']);
  await phone.tap(slotName(7));
  await phone.type('!');
  for (const name of ['Save', slotName(8), 'Clear']) await phone.tap(name);
  await phone.restart();
  expect(column(phone, 7, 8)).toEqual(['At 7!', 'empty']);
});

test('a move is carried to another date, by a swipe or the picker', async () => {
  await seed([entry(9, 'Dentist')]);
  const phone = await openPhone();
  await phone.tap(slotName(9));
  await phone.tap('Move');
  await phone.swipe(slotName(12), { x: -120 });
  await phone.tap(/Choose a date/);
  await phone.tap('Friday 22 January 2027');
  await phone.tap(slotName(9));
  expect(phone.slot(9)).toBe('Dentist');
  await phone.tap('Today');
  expect(phone.slot(9)).toBe('empty');
});

test('two taps copy a day into the empty slots, and one undoes it', async () => {
  await seed([...block(9, 11, 'Early shift', { date: MONDAY }), entry(10, 'Dentist')]);
  const phone = await openPhone();
  await phone.tap('Copy from…');
  await phone.tap('Monday 4 January 2027');
  expect(phone).toShow(/^Wed 6 Jan/);
  expect(column(phone, 9, 11)).toEqual(['Early shift', 'Dentist', 'Early shift']);
  await phone.tap('Undo');
  expect(column(phone, 9, 11)).toEqual(['empty', 'Dentist', 'empty']);
});

test('a search result opens on the first tap, with the keyboard up', async () => {
  await seed(block(18, 19, 'Café with Zoë', { date: '2021-03-09' }));
  const phone = await openPhone();
  await phone.tap('Search');
  await phone.fill('Search entries', 'tea');
  await phone.wait();
  expect(phone).toShow(/^No entry matches/);
  await phone.tap('Clear search');
  await phone.type('zoe');
  await phone.tap('Café with Zoë, Tue 9 Mar 2021, 18:00–20:00');
  expect(phone.slot(19)).toBe('Café with Zoë');
});

test('the date never turns under the editor, and each morning starts on today', async () => {
  const phone = await openPhone({ at: '2027-01-06T23:59' });
  await phone.tap(slotName(21));
  await phone.type('Read');
  jest.setSystemTime(new Date('2027-01-07T00:01'));
  await phone.tap('Save');
  await phone.wait(2 * SYNC_MS);
  expect(phone).toShow(/^Wed 6 Jan/);
  expect(phone.slot(21)).toBe('Read');

  await phone.tap(slotName(22));
  await comeBackAt(phone, '2027-01-09T08:00');
  await phone.type('Sleep');
  await phone.tap('Save');
  expect(column(phone, 21, 22)).toEqual(['Read', 'Sleep']);

  await comeBackAt(phone, '2027-01-12T08:00');
  expect(phone).toShow(/^Tue 12 Jan/);
});

test('an empty diary says what its slots are for, until the first entry on any date', async () => {
  const phone = await openPhone({ at: '2027-01-06T23:20' });
  expect(phone).toShow('Tap any hour to write');
  await phone.tap('A second thing goes here');
  await phone.type('Tea');
  await phone.tap('Save');
  expect(phone.slot(22, 'B')).toBe('Tea');
  await phone.tap('Next day');
  expect(phone).not.toShow('Tap any hour to write');
});

describe('catching up', () => {
  test('"+" after midnight opens the evening just ended, until the morning', async () => {
    await seed(block(9, 19, 'Work', { date: YESTERDAY }));
    const phone = await openPhone({ at: '2027-01-06T00:20' });
    await phone.tap('Log an hour');
    await phone.type('Film');
    await phone.tap('Save');
    expect(phone).toShow(/^Tue 5 Jan/);
    expect(phone.slot(20)).toBe('Film');
    await comeBackAt(phone, '2027-01-06T04:30');
    expect(phone).toShow(/^Tue 5 Jan/);
    await comeBackAt(phone, '2027-01-06T07:10');
    expect(phone).toShow(/^Wed 6 Jan/);
  });

  test('today’s gaps come first, then yesterday’s', async () => {
    await seed([...block(9, 19, 'Work', { date: YESTERDAY }), ...block(10, 12, 'Planned')]);
    const phone = await openPhone();
    await phone.tap('Catch up from 09:00');
    await phone.type('Gym');
    await phone.tap('Save');
    expect(phone.slot(9)).toBe('Gym');
    await phone.tap('Catch up on yesterday');
    await phone.type('Film');
    await phone.tap('Save');
    expect(phone).toShow(/^Tue 5 Jan/);
    expect(phone.slot(20)).toBe('Film');
    expect(phone).toShow('Catch up from 21:00');
  });

  test('dismissing lasts over a restart, until the next morning', async () => {
    const phone = await openPhone();
    await phone.tap('Dismiss for today');
    expect(phone).not.toShow(/^Catch up/);
    await phone.restart();
    expect(phone).not.toShow(/^Catch up/);
    jest.setSystemTime(new Date(2027, 0, 7, 11, 5));
    await phone.restart();
    expect(phone).toShow('Catch up from 09:00');
  });
});

test('the strip and the picker mark dates with entries', async () => {
  await seed([entry(9, 'Gym', { date: MONDAY })]);
  const phone = await openPhone();
  await writeEntry(phone, 9, 'Physio');
  const marks = (year) =>
    ['Monday 4', 'Tuesday 5', 'Wednesday 6'].map((day) => hintOf(phone, `${day} January${year}`));
  expect(marks('')).toEqual(['Has entries', undefined, 'Has entries']);
  await phone.tap(/Choose a date/);
  expect(marks(' 2027')).toEqual(['Has entries', undefined, 'Has entries']);
});

test('Day and Week keep logged hours apart from planned ones, as the clock goes on', async () => {
  await seed([
    ...block(11, 15, 'Work', { segmentId: 'career' }),
    entry(11, 'Radio', { slot: 'B' }),
    ...block(9, 12, 'Course', { date: '2027-01-08', segmentId: 'career' }),
  ]);
  const phone = await openPhone();
  await phone.tap('3 hours logged, 2 planned, by segment');
  expect(phone).toShow('Career, 2.5 hours logged, 2 planned');
  expect(phone).toShow('No segment, 0.5 hours logged');
  await phone.tap('Week');
  expect(phone).toShow('3 hours logged, 6 planned, by segment');
  await comeBackAt(phone, '2027-01-06T15:00');
  expect(phone).toShow('5 hours logged, 4 planned, by segment');
});

test('only today’s tasks are called so, and only a done one has a tick', async () => {
  await seedWeek();
  const phone = await openPhone();
  const icons = (name) =>
    phone
      .control(name)
      .findAll(({ props }) => props.size && props.name)
      .map(({ props }) => props.name);
  expect(phone).toShow("Today's tasks");
  expect(icons('Row, done')).toEqual(['checkmark-circle']);
  await phone.tap('Next day');
  expect(phone).not.toShow("Today's tasks");
  await phone.tap('Stretch');
  expect(icons('Stretch')).toEqual(['hand-left-outline']);
  await phone.tap('Next day');
  expect(phone).not.toShow(/^Tap a slot/);
  await phone.tap('Previous day');
  await phone.drag('Stretch', slotName(9));
  expect(icons(slotName(9))).toEqual(['link']);
});

test('a task is placed by a pull, but not by a swipe that drifts down', async () => {
  await seedWeek();
  const phone = await openPhone();
  await phone.swipe('Row, done', { x: 180, y: 70 });
  expect(phone.slot(5, 'B')).toBe('empty');
  await phone.swipe('Row, done', { x: 180, y: 140 });
  expect(phone.slot(6, 'B')).toBe('Row, Health');
});
