import { calendarDateOf, shiftDate } from '@Core/calendar';
import { ROUTINE_VERSIONS } from '@Core/limits';
import { pullRecords, seedRecords } from '../../../test/serverRecords';
import { accountPerTest, syncInTurn } from '../../../test/sync/phones';
import { readDay } from '../entries/readDay';
import { saveRoutine } from './routines';

const DAY = 86_400_000;
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const account = accountPerTest();

test('two offline phones edit a routine 30 times each, and every unopened day keeps its text', async () => {
  const phones = [await account.phone(), await account.phone()];
  const first = calendarDateOf(account.clock.now());
  const [{ id }] = await saveRoutine(phones[0].diary, { text: 'Book 0', weekdays: EVERY_DAY });
  await syncInTurn(...phones);

  for (let day = 1; day <= 60; day++) {
    await saveRoutine(phones[day % 2].diary, { text: `Book ${day}` }, id);
    for (const phone of phones) phone.skew += DAY;
  }
  await syncInTurn(...phones, ...phones);

  for (const { diary } of phones) {
    for (let day = 1; day <= 60; day++) {
      const { slots } = await diary.read((reader) => readDay(reader, shiftDate(first, day)));
      expect(slots['7A'].entry.text).toBe(`Book ${day}`);
    }
  }
});

test('the server takes a full history, and keeps what release 0.2.0 strips from it', async () => {
  const { diary } = await account.phone();
  const fields = { text: 'x'.repeat(200), hours: 2, weekdays: EVERY_DAY, segmentId: 'health' };
  const [{ sync, userId, ...routine }] = await saveRoutine(diary, fields);
  const history = Array.from({ length: ROUTINE_VERSIONS }, (_, edit) => ({
    ...routine.history[0],
    at: new Date(Date.parse(routine.updatedAt) + edit).toISOString(),
    changed: ['text', 'weekdays', 'hour'],
  }));
  const full = { entity: 'Routine', ...routine, history, updatedAt: history.at(-1).at };
  const stripped = { ...full, history: history.slice(-40).map(({ blockId, ...rest }) => rest) };
  await seedRecords(account.server, account.email, [full, stripped]);
  const stored = await pullRecords(account.server, account.email, 'Routine');
  expect(stored.find(({ id }) => id === routine.id).history).toEqual(history);
});
