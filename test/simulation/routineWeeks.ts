import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { calendarDateOf, shiftDate, weekdayOf } from '@Core/calendar';
import { slotAt } from '@Core/day';
import { inverseOf, overwrite } from '@Core/slotChanges';
import { listRecords } from '@Services/database/records';
import { changeSlots } from '@Services/entries/changeSlots';
import { readDay } from '@Services/entries/readDay';
import { storeFills } from '@Services/entries/routineFills';
import { deleteRoutine, restoreRoutine, saveRoutine } from '@Services/routines/routines';
import { pullRecords, seedRecords } from '../serverRecords';
import { startStandIn } from '../standIn';
import { EMAIL, newClock, World, type User } from './World';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const FIRST_FIELDS = ['text', 'weekdays', 'hour', 'slot', 'segmentId', 'active', 'deleted'];
const FIELDS = [...FIRST_FIELDS, 'blockId'];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

// Few hours, on both sides of the clock's, so that routines clash and edits fall between them.
const HOURS = [7, 8, 15, 21];

const among = (choices, pick: number) => choices[pick % choices.length];
const slotsOf = async ({ phone }: User, date: string) =>
  (await phone.diary.read((on) => readDay(on, date))).slots;
const routinesOf = ({ phone }: User) => phone.diary.read((on) => listRecords(on, 'Routine'));

async function shownOn(user: User, date: string, lastHour = 24): Promise<string[]> {
  return Object.entries(await slotsOf(user, date))
    .filter(([key, { entry }]) => entry && parseInt(key) <= lastHour)
    .map(([key, { entry }]) => `${date} ${key} ${entry.text}`)
    .sort();
}

/** What the users did to their routines, and when. It never reads a record's `history`. */
class RoutineLog {
  private edits = [];
  /** Each slot that a user wrote in, and when. */
  readonly writes = [];
  private readonly firstDate: string;

  constructor(readonly world: World) {
    this.firstDate = shiftDate(calendarDateOf(world.clock.now()), -1);
  }

  get now(): Date {
    return this.world.users[0].phone.diary.now();
  }

  get today() {
    return calendarDateOf(this.now);
  }

  /** Only the phones' clocks move, which spares the run weeks of timers. */
  pass(ms: number) {
    for (const { phone } of this.world.users) phone.skew += ms;
  }

  datesUntil(last: string) {
    const dates = [];
    for (let date = this.firstDate; date <= last; date = shiftDate(date, 1)) dates.push(date);
    return dates;
  }

  note(routine, fields: string[]) {
    const madeOn = calendarDateOf(new Date(routine.createdAt));
    const from = madeOn === this.today ? new Date(`${madeOn}T00:00`) : this.now;
    const changes = Object.fromEntries(fields.map((field) => [field, routine[field]]));
    this.edits.push({ rank: routine.createdAt + routine.id, from, changes });
  }

  expectedOn(date: string): string[] {
    const slots = new Map();
    for (const rank of [...new Set(this.edits.map((edit) => edit.rank))].sort()) {
      for (let hour = 5; hour <= 22; hour++) {
        const start = new Date(`${date}T${String(hour).padStart(2, '0')}:00`);
        const made = this.edits.filter((edit) => edit.rank === rank && edit.from < start);
        const said = Object.assign({}, ...made.map((edit) => edit.changes));
        if (said.hour !== hour || !said.active || said.deleted) continue;
        if (!said.weekdays.includes(weekdayOf(date)) || slots.has(hour + said.slot)) continue;
        slots.set(hour + said.slot, said.text);
        if (!said.blockId) break;
      }
    }
    return [...slots].map(([key, text]) => `${date} ${key} ${text}`).sort();
  }
}

/** Acts on one of the phone's routines, and holds that no hour which has begun changes. */
const editing = (act) => async (log: RoutineLog, user: User, pick: number) => {
  const before = await routinesOf(user);
  const routine = among(before, pick);
  const isNew = act === add || !routine;
  const madeToday = isNew || calendarDateOf(new Date(routine.createdAt)) === log.today;
  const lastHourOf = (date) => (date < log.today ? 24 : madeToday ? 0 : log.now.getHours());
  const readPast = () =>
    Promise.all(log.datesUntil(log.today).map((date) => shownOn(user, date, lastHourOf(date))));

  const past = await readPast();
  const text = log.world.newText('Routine');
  await (isNew ? add : act)(user.phone.diary, { id: routine?.id, routine, text, pick });
  assert.deepEqual(await readPast(), past, 'A routine’s edit changed the past');

  for (const after of await routinesOf(user)) {
    const old = before.find(({ id }) => id === after.id);
    const changed = FIELDS.filter((field) => !isDeepStrictEqual(old?.[field], after[field]));
    if (changed.length > 0) log.note(after, changed);
  }
};

function add(diary, { text, pick }) {
  const hours = among([1, 1, 2], pick);
  return saveRoutine(diary, { text, hour: among(HOURS, pick), hours, weekdays: EVERY_DAY });
}

const changing = (changes) => editing((diary, it) => saveRoutine(diary, changes(it), it.id));

/** Types over a slot near today, or clears it, and may take that back. */
const writing =
  ({ clears = false, undoes = false }) =>
  async (log: RoutineLog, user: User, pick: number) => {
    const date = shiftDate(log.today, (pick % 5) - 1);
    const address = { date, hour: among(HOURS, pick), slot: 'A' };
    const shown = slotAt(await slotsOf(user, date), address);
    if (clears && !shown.entry) return;
    const typed = { text: log.world.newText(), segmentId: null, taskId: null, fromRoutineId: null };
    const change = { address, entry: overwrite(shown, clears ? null : typed) };
    await changeSlots(user.phone.diary, [change]);
    if (undoes) await changeSlots(user.phone.diary, [inverseOf(shown, change)]);
    log.writes.push({ ...address, user, undoes, at: log.now.toISOString() });
  };

const STEPS = {
  add: editing(add),
  rename: changing(({ text }) => ({ text })),
  move: changing(({ pick }) => ({ hour: among(HOURS, pick >> 1) })),
  resize: changing(({ pick }) => ({ hours: among([1, 2, 3], pick >> 1) })),
  changeSlot: changing(({ routine }) => ({ slot: routine.slot === 'A' ? 'B' : 'A' })),
  changeDays: changing(({ pick }) => ({ weekdays: among([[1, 3, 5, 7], EVERY_DAY], pick >> 1) })),
  pauseOrResume: changing(({ routine }) => ({ active: !routine.active })),
  deleteOrRestore: editing((diary, { id, routine }) =>
    (routine.deleted ? restoreRoutine : deleteRoutine)(diary, id),
  ),

  /** The first release pushes the whole routine, and no history. */
  async renameInOldApp(log: RoutineLog, _: User, pick: number) {
    const { server } = log.world;
    const stored = among(await pullRecords(server, EMAIL, 'Routine'), pick);
    if (!stored || stored.deleted) return;
    const known = Object.fromEntries(
      ['id', 'createdAt', ...FIRST_FIELDS].map((key) => [key, stored[key]]),
    );
    const edited = { ...known, text: log.world.newText(), updatedAt: log.now.toISOString() };
    await seedRecords(server, EMAIL, [{ entity: 'Routine', ...edited }]);
    log.note(edited, FIRST_FIELDS);
  },

  type: writing({}),
  typeAndUndo: writing({ undoes: true }),
  clear: writing({ clears: true }),
  clearAndUndo: writing({ clears: true, undoes: true }),
  openDay: (log: RoutineLog, { phone }: User, pick: number) =>
    storeFills(phone.diary, shiftDate(log.today, -among([0, 0, 0, 1, 2], pick))),
  passTime: (log: RoutineLog, _: User, pick: number) =>
    log.pass(among([1, 5, 17, 50], pick) * HOUR),
  sync: (_: RoutineLog, user: User) => user.syncCalmly(),
};

const WEIGHTS = { add: 2, move: 2, openDay: 5, passTime: 4, sync: 6 };

async function checkDays(log: RoutineLog) {
  const { users } = log.world;
  for (const user of [...users, ...users]) await user.syncCalmly();
  const routines = await routinesOf(users[0]);

  for (const date of log.datesUntil(shiftDate(log.today, 3))) {
    const [shown, ...others] = await Promise.all(users.map((user) => shownOn(user, date)));
    for (const other of others) assert.deepEqual(other, shown, 'Phones show a day differently');

    const writes = log.writes.filter((write) => write.date === date);
    if (writes.every(({ undoes }) => undoes)) {
      assert.deepEqual(shown, log.expectedOn(date), 'A day is not what its routines said on it');
    }
    // Another phone's later Undo in the same slot may rightly have given it back.
    if (new Set(writes.map(({ user }) => user)).size === 1) {
      const slots = await slotsOf(users[0], date);
      for (const write of writes.filter(({ undoes }) => !undoes)) {
        const filler = routines.find(({ id }) => id === slotAt(slots, write).entry?.fromRoutineId);
        assert(!filler || filler.createdAt > write.at, 'A slot that was changed was filled again');
      }
    }

    if (date > log.today) continue;
    await storeFills(users[0].phone.diary, date);
    assert.deepEqual(await shownOn(users[0], date), shown, 'Storing its fills changed a day');
  }

  for (const user of users) await user.syncCalmly();
  for (const date of log.datesUntil(log.today)) {
    const { awaitsFills } = await users[1].phone.diary.read((on) => readDay(on, date));
    assert(!awaitsFills, 'A stored fill did not reach the other phones');
  }
}

const stepName = fc.constantFrom(
  ...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name)),
);

/** Plays scenarios in which days pass while three phones, often out of touch, edit routines. */
export async function simulate({ steps: _, ...options }) {
  let clock = newClock();
  const server = await startStandIn({ now: () => clock.now() });

  async function play(steps) {
    await server.reset();
    clock = newClock();
    const log = new RoutineLog(new World(server, clock, false));
    const { users } = log.world;
    try {
      for (const { phone } of users) await phone.signIn(EMAIL);
      for (const [name, user, pick] of steps) {
        log.pass(MINUTE);
        await STEPS[name](log, users[user], pick);
      }
      await checkDays(log);
    } finally {
      for (const { phone } of users) phone.process.kill();
    }
  }

  const step = fc.tuple(stepName, fc.nat(2), fc.nat(59));
  await fc
    .assert(fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), play), {
      ...options,
      includeErrorInReport: true,
      unbiased: true,
    })
    .finally(() => server.close());
}
