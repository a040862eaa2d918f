import { execFileSync } from 'node:child_process';

// A process reads its time zone once, so each zone gets its own.
const CHECK = `
  const { calendarDateOf, daysBetween, mondayOf, shiftDate, weekdayOf } = require('./core/calendar');
  const wrong = [];
  for (let day = 0; day < 800; day++) {
    const utc = new Date(Date.UTC(2026, 0, 5 + day));
    const date = utc.toISOString().slice(0, 10);
    const local = (hour, minute) => new Date(2026, 0, 5 + day, hour, minute);
    const agrees =
      shiftDate('2026-01-05', day) === date &&
      daysBetween('2026-01-05', date) === day &&
      weekdayOf(date) === (day % 7) + 1 &&
      daysBetween(mondayOf(date), date) === day % 7 &&
      calendarDateOf(local(0, 0)) === date &&
      calendarDateOf(local(23, 59)) === date;
    if (!agrees) wrong.push(date);
  }
  console.log(JSON.stringify({ wrong, offset: new Date(2027, 0, 1).getTimezoneOffset() }));
`;

test.each([
  ['America/Los_Angeles', 480],
  ['America/Santiago', 180],
  ['Europe/London', 0],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
])('every date of two years holds in %s', (TZ, offset) => {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', CHECK], {
    env: { ...process.env, TZ },
  });
  expect(JSON.parse(String(output))).toEqual({ wrong: [], offset });
});
