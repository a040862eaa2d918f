import { shiftDate } from '@Core/calendar';
import { HOURS } from '@Core/slots';
import { openPhone, seed } from '../native/journey';
import { entry, slotName, SYNC_MS } from './steps';

const HABITS = ['Gym', 'Emails', 'Lunch', 'Team call', 'Reading', 'Walk', 'Errands'];

/** Long enough for a step's own work, and over before sync starts. */
const STEP_MS = 100;

/** The most components that each step may render, libraries' included, and its SQL statements. */
const BUDGETS = {
  open: { renders: 540, sql: 0 },
  firstKey: { renders: 65, sql: 6 },
  laterKey: { renders: 11, sql: 5 },
  saveAndNext: { renders: 290, sql: 20 },
  chip: { renders: 250, sql: 19 },
  eightHours: { renders: 390, sql: 33 },
  save: { renders: 145, sql: 19 },
  changeOfDay: { renders: 260, sql: 4 },
};

const fullDay = (daysAgo) =>
  HOURS.map((hour) =>
    entry(hour, HABITS[(hour * 3 + daysAgo) % HABITS.length], {
      date: shiftDate('2027-01-06', -daysAgo),
      segmentId: 'health',
    }),
  );

test.each([14, 140])('with %i days logged, each step keeps to its budget', async (days) => {
  await seed(Array.from({ length: days }, (_, index) => fullDay(index + 1)).flat());
  const phone = await openPhone();
  const overspent = {};
  async function count(step, act) {
    await phone.wait(SYNC_MS);
    const { renders, sql } = await phone.count(act);
    expect(renders).not.toHaveLength(0);
    if (renders.length > BUDGETS[step].renders || sql.length > BUDGETS[step].sql) {
      overspent[step] = { renders: renders.length, sql: sql.length };
    }
  }
  const tap = (name) => () => phone.tap(name, STEP_MS);

  await count('open', tap(slotName(9)));
  await count('firstKey', () => phone.type('G'));
  await count('laterKey', () => phone.type('y'));
  await count('saveAndNext', tap(/^Save and next/));
  await count('chip', tap(/^Use /));
  await phone.type('Course');
  await phone.tap('Until 19:00');
  await count('eightHours', tap(/^Save and next/));
  await phone.type('Swim');
  await count('save', tap('Save'));
  await phone.tap('Previous day');
  await count('changeOfDay', tap('Previous day'));
  expect(overspent).toEqual({});
});
