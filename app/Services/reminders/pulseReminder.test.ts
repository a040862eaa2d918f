import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';
import { comingWednesdays, pulseReminder } from './pulseReminder';

const MONDAY = new Date(2027, 0, 4, 9);

function phone({ answer = 'allowed' } = {}) {
  const state = { permission: 'blocked', prompts: 0, scheduled: [], now: MONDAY };
  const notifier = {
    permission: async () => state.permission,
    async askPermission() {
      state.prompts += 1;
      state.permission = answer;
    },
    schedule: async (moments) => void (state.scheduled = moments),
  };
  return { state, notifier, set: pulseReminder(notifier, () => state.now) };
}

test.each([
  [new Date(2027, 0, 6, 11, 59), 6],
  [new Date(2027, 0, 6, 12, 0), 13],
  [new Date(2027, 0, 10, 23, 59), 13],
])('from %s the first of twelve is on January %d', (now, day) => {
  const moments = comingWednesdays(now);
  expect(moments).toHaveLength(12);
  expect(moments[0]).toEqual(new Date(2027, 0, day, 12));
});

// A running test cannot change its own zone, so each is tried in a process of its own.
test.each(['Europe/London', 'America/Santiago', 'America/New_York', 'Australia/Lord_Howe'])(
  'stays on Wednesday 12:00 across daylight saving in %s',
  (timeZone) => {
    const contents = `import { comingWednesdays } from './pulseReminder';
      console.log(JSON.stringify([1, 7].flatMap((month) => comingWednesdays(new Date(2027, month, 25)))));`;
    const stdin = { contents, resolveDir: 'app/Services/reminders' };
    const [{ text: input }] = buildSync({ stdin, bundle: true, write: false }).outputFiles;
    const output = execFileSync(process.execPath, { input, env: { TZ: timeZone } });
    const moments = JSON.parse(output).map((stamp) => new Date(stamp));

    const clock = { timeZone, weekday: 'short', hour: '2-digit', minute: '2-digit' };
    const shown = moments.map((moment) => moment.toLocaleString('en-GB', clock));
    expect(new Set(shown)).toEqual(new Set(['Wed 12:00']));
    expect(new Set(moments.map((moment) => moment.toISOString().slice(11))).size).toBe(2);
  },
);

test('it asks once when turned on, tops up later, and cancels when turned off', async () => {
  const { state, set } = phone();
  await set(false);
  expect(state.prompts).toBe(0);

  expect(await set(true)).toBe('allowed');
  expect(state.scheduled).toEqual(comingWednesdays(MONDAY));
  state.now = new Date(2027, 2, 1);
  await set(true);
  expect(state.scheduled).toEqual(comingWednesdays(state.now));
  expect(state.prompts).toBe(1);

  await set(false);
  expect(state.scheduled).toEqual([]);
});

test('refused, it schedules nothing until the system settings allow it', async () => {
  const { state, set } = phone({ answer: 'blocked' });
  expect(await set(true)).toBe('blocked');
  expect(state.scheduled).toEqual([]);
  state.permission = 'allowed';
  expect(await set(true)).toBe('allowed');
  expect(state.scheduled).toHaveLength(12);
});

test('turning it off wins over a slower turning on, and a failure holds nothing up', async () => {
  const { state, notifier, set } = phone();
  await Promise.all([set(true), set(false)]);
  expect(state.scheduled).toEqual([]);

  const { schedule } = notifier;
  notifier.schedule = () => Promise.reject(new Error('No alarms'));
  await expect(set(true)).rejects.toThrow('No alarms');
  notifier.schedule = schedule;
  await set(true);
  expect(state.scheduled).toHaveLength(12);
});
