import fc from 'fast-check';
import { localTimeOf, shiftDate, weekdayOf, weekOf } from '@Core/calendar';
import { slotAt } from '@Core/day';
import { hoursBySegment } from '@Core/daySummary';
import { inverseOf, overwrite } from '@Core/slotChanges';
import { HOURS, SLOTS } from '@Core/slots';
import { addressesOf } from '@Core/spans';
import { openNodeDiary } from '../../../test/nodeDiary';
import { deleteRoutine, saveRoutine } from '../routines/routines';
import { changeSlots } from './changeSlots';
import { readWeekSlots } from './overview';
import { readDay } from './readDay';
import { storeFills } from './routineFills';
import { searchEntries } from './searchEntries';

const MONDAY = '2027-01-04';
const WEEK = weekOf(MONDAY);
const SEGMENTS = [{ id: 'health' }, { id: 'career' }];

const keyOf = ({ date, hour, slot }) => `${date} ${hour}${slot}`;

/** The rules as a user knows them, in which a routine is one thing however many hours it has. */
class Model {
  routines = [];
  /** For each slot that the user changed: its entry, or how many routines there were when cleared. */
  changed = new Map();

  entriesOn(date) {
    const entries = new Map();
    for (const [key, { entry }] of this.changed) {
      if (entry && key.startsWith(date)) entries.set(key, entry);
    }
    for (const [rank, routine] of this.routines.entries()) {
      if (routine.datesOff.includes(date)) continue;
      let hasFilled = false;
      for (const hour of HOURS) {
        const start = new Date(`${date}T00:00`).setHours(hour);
        const said = routine.versions.findLast(({ from }) => from < start);
        if (!said?.active || !said.weekdays.includes(weekdayOf(date))) continue;
        if (hour < said.hour || hour >= said.hour + said.hours) continue;
        const key = keyOf({ date, hour, slot: said.slot });
        if (entries.has(key) || rank < this.changed.get(key)?.routineCount) continue;
        if (hasFilled && !said.isBlock) continue;
        entries.set(key, { ...said, routine });
        hasFilled = true;
      }
    }
    return entries;
  }
}

/** Does each step both to a diary and to the model. */
class Scenario {
  now = new Date(`${MONDAY}T08:10`);
  model = new Model();
  diary;
  private texts = 0;

  get today() {
    return localTimeOf(this.now).today;
  }

  async slotsOn(date) {
    return (await this.diary.read((reader) => readDay(reader, date))).slots;
  }

  async add({ fields }) {
    const routine = { ids: [], madeOn: this.today, versions: [], datesOff: [] };
    this.model.routines.push(routine);
    await this.save(routine, { ...fields, active: true });
  }

  async edit({ pick, fields, names }) {
    const routine = this.routineAt(pick);
    if (routine) await this.save(routine, Object.fromEntries(names.map((n) => [n, fields[n]])));
  }

  async delete({ pick }) {
    const routine = this.routineAt(pick);
    if (!routine) return;
    await deleteRoutine(this.diary, ...routine.ids.splice(0));
    this.addVersion(routine, { active: false });
  }

  write(step) {
    const { text, segmentId } = step.fields;
    return this.change(step, { text, segmentId, taskId: null, fromRoutineId: null });
  }

  clear(step) {
    return this.change(step, null);
  }

  open({ pick }) {
    return storeFills(this.diary, shiftDate(this.today, -(pick % 2)));
  }

  wait({ pick }) {
    this.now = new Date(+this.now + [1, 2, 22, 24][pick % 4] * 3_600_000);
  }

  private routineAt(pick) {
    const live = this.model.routines.filter(({ ids }) => ids.length > 0);
    return live[pick % live.length];
  }

  private async save(routine, changes) {
    // A number keeps two routines from ever being alike.
    const numbered = { ...changes, ...(changes.text && { text: changes.text + this.texts++ }) };
    routine.ids = (await saveRoutine(this.diary, numbered, ...routine.ids)).map(({ id }) => id);
    this.addVersion(routine, numbered);
  }

  private addVersion({ madeOn, versions }, changes) {
    const from = madeOn === this.today ? new Date(`${madeOn}T00:00`) : this.now;
    const said = { ...versions.at(-1), ...changes, from };
    versions.push({ ...said, isBlock: said.isBlock || said.hours > 1 });
  }

  private async change({ pick, day, fields, undoes }, entry) {
    const date = shiftDate(this.today, day);
    const span = (pick % 2 && this.routineAt(pick >> 1)?.versions.at(-1)) || fields;
    const slots = await this.slotsOn(date);
    const changes = addressesOf({ ...span, date })
      .filter((address) => entry || slotAt(slots, address).entry)
      .map((address) => ({ address, entry: overwrite(slotAt(slots, address), entry) }));
    await changeSlots(this.diary, changes);
    if (undoes) {
      const inverse = changes.map((change) => inverseOf(slotAt(slots, change.address), change));
      return changeSlots(this.diary, inverse);
    }

    const { model } = this;
    for (const { address } of changes) {
      const routine = model.entriesOn(date).get(keyOf(address))?.routine;
      model.changed.set(keyOf(address), { entry, routineCount: model.routines.length });
      const isLeft = [...model.entriesOn(date).values()].some((one) => one.routine === routine);
      if (!isLeft) routine?.datesOff.push(date);
    }
  }
}

async function expectAgreement(scenario: Scenario) {
  const now = localTimeOf(scenario.now);
  const hasBegun = ({ date, hour }) => new Date(`${date}T00:00`).setHours(hour) <= +scenario.now;
  const lines = (entries) => entries.map((entry) => `${keyOf(entry)} ${entry.text}`).sort();

  const shown = [];
  for (const date of WEEK) {
    const slots = await scenario.slotsOn(date);
    for (const address of HOURS.flatMap((hour) => SLOTS.map((slot) => ({ date, hour, slot })))) {
      const { entry } = slotAt(slots, address);
      if (entry) shown.push({ ...address, ...entry });
    }
  }
  const expected = WEEK.flatMap((date) => [...scenario.model.entriesOn(date)]);
  expect(lines(shown)).toEqual(expected.map(([key, { text }]) => `${key} ${text}`).sort());

  const week = await scenario.diary.read((reader) => readWeekSlots(reader, MONDAY));
  const totals = hoursBySegment(week, SEGMENTS, now);
  const share = (one) =>
    1 / shown.filter((to) => to.date === one.date && to.hour === one.hour).length;
  const sum = (entries) => entries.reduce((hours, entry) => hours + share(entry), 0);
  for (const segment of SEGMENTS) {
    const own = shown.filter(({ segmentId }) => segmentId === segment.id);
    const { logged = 0, planned = 0 } = totals.find((total) => total.segment === segment) ?? {};
    expect([logged, logged + planned]).toEqual([sum(own.filter(hasBegun)), sum(own)]);
  }

  const search = (days) =>
    scenario.diary.read((reader) => searchEntries(reader, 'swim', now, days));
  const { logged, planned } = await search(100);
  const found = [...logged, ...planned]
    .filter(({ date }) => WEEK.includes(date))
    .flatMap((block) => addressesOf(block).map((address) => ({ ...block, ...address })));
  const findable = shown.filter(({ date, fromRoutineId }) => date <= now.today || !fromRoutineId);
  expect(lines(found)).toEqual(lines(findable.filter(({ text }) => text.startsWith('Swim'))));
  expect([logged.every(hasBegun), planned.some(hasBegun)]).toEqual([true, false]);

  const firstPage = await search(2);
  expect(firstPage.logged).toEqual(logged.slice(0, firstPage.logged.length));
  expect(firstPage.hasEarlier).toBe(firstPage.logged.length < logged.length);
}

const fields = {
  text: fc.constantFrom('Swim', 'Work'),
  segmentId: fc.constantFrom('health', 'career'),
  hour: fc.integer({ min: 7, max: 12 }),
  hours: fc.integer({ min: 1, max: 3 }),
  slot: fc.constantFrom('A', 'A', 'B'),
  weekdays: fc.constantFrom([1, 2, 3, 4, 5, 6, 7], [1, 2, 4, 6]),
  active: fc.constantFrom(true, true, false),
};

const WEIGHTS = { add: 2, edit: 6, delete: 1, write: 3, clear: 4, open: 2, wait: 4 };

const step = fc.record({
  name: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  fields: fc.record(fields),
  names: fc.subarray(Object.keys(fields), { minLength: 1, maxLength: 3 }),
  pick: fc.nat(23),
  day: fc.constantFrom(-1, 0, 0, 1),
  undoes: fc.constantFrom(false, false, false, true),
});

test('Day, the totals and search agree, for any mix of routines, edits and unopened days', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const scenario = new Scenario();
      scenario.diary = await openNodeDiary({ now: () => scenario.now });
      for (const one of steps) {
        scenario.now = new Date(+scenario.now + 1000);
        await scenario[one.name](one);
      }
      await expectAgreement(scenario);
      await scenario.diary.close();
    },
  );
  await fc.assert(property, {
    seed: 1,
    numRuns: 100,
    unbiased: true,
    includeErrorInReport: true,
  });
});
