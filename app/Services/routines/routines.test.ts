import { byPrecedence, fieldsOf, routineBlocks } from '@Core/routines';
import { openNodeDiary } from '../../../test/nodeDiary';
import { changeSlots } from '../entries/changeSlots';
import { readRoutineForm } from './routineForm';
import { deleteRoutine, listRoutines, restoreRoutine, saveRoutine } from './routines';

const BREAKFAST = {
  text: 'Breakfast',
  weekdays: [1, 2, 3, 4, 5],
  hour: 7,
  slot: 'A',
  segmentId: 'health',
  active: true,
};

const queuedOps = async (diary) =>
  (await diary.read(({ sql }) => sql.all('SELECT op FROM outbox ORDER BY position'))).map(
    ({ op }) => op,
  );

test('a routine is stored tidy, with its outbox item', async () => {
  const diary = await openNodeDiary();
  await saveRoutine(diary, { ...BREAKFAST, text: ' Breakfast ', weekdays: [5, 1, 5] });
  expect(await diary.read(listRoutines)).toMatchObject([{ text: 'Breakfast', weekdays: [1, 5] }]);
  expect(await queuedOps(diary)).toEqual(['upsert']);
});

test.each([{ text: '  ' }, { text: 'x'.repeat(281) }, { weekdays: [] }, { hour: 23 }])(
  'bad input %# is refused and stores nothing',
  async (bad) => {
    const diary = await openNodeDiary();
    await expect(saveRoutine(diary, { ...BREAKFAST, ...bad })).rejects.toThrow();
    expect(await diary.read(listRoutines)).toEqual([]);
    expect(await queuedOps(diary)).toEqual([]);
  },
);

test('routines made on a stopped clock rank in the order made', async () => {
  const diary = await openNodeDiary();
  const texts = [...'abcdefgh'];
  for (const text of texts) await saveRoutine(diary, { ...BREAKFAST, text });
  expect((await diary.read(listRoutines)).sort(byPrecedence).map(({ text }) => text)).toEqual(
    texts,
  );
});

test('editing, deleting and bringing back keep the creation time', async () => {
  let now = new Date(2027, 0, 4);
  const diary = await openNodeDiary({ now: () => now });
  const [{ id, createdAt }] = await saveRoutine(diary, BREAKFAST);
  now = new Date(2027, 5, 1);

  await saveRoutine(diary, { ...BREAKFAST, hour: 8 }, id);
  expect(await diary.read(listRoutines)).toMatchObject([{ id, createdAt, hour: 8 }]);
  await deleteRoutine(diary, id);
  await deleteRoutine(diary, id);
  expect(await diary.read(listRoutines)).toEqual([]);
  await saveRoutine(diary, BREAKFAST, id);
  expect(await diary.read(listRoutines)).toMatchObject([{ id, createdAt, hour: 7 }]);
  expect(await queuedOps(diary)).toEqual(['upsert', 'upsert', 'delete', 'upsert']);
});

describe('a block of hours', () => {
  const WORK = { ...BREAKFAST, text: 'Work', hour: 9, hours: 8 };
  let diary, ids;
  const rows = async () => routineBlocks(await diary.read(listRoutines)).map(fieldsOf);

  beforeEach(async () => {
    diary = await openNodeDiary();
    ids = (await saveRoutine(diary, WORK)).map(({ id }) => id);
  });

  test('is a routine an hour, edited, deleted and brought back as one', async () => {
    expect(ids).toHaveLength(8);
    await saveRoutine(diary, { text: 'Office', slot: 'B' }, ...ids);
    await deleteRoutine(diary, ...ids);
    expect(await rows()).toEqual([]);
    await restoreRoutine(diary, ...ids);
    expect(await rows()).toEqual([{ ...WORK, text: 'Office', slot: 'B' }]);
  });

  test.each([{ hour: 10 }, { hours: 3 }, { hour: 5, hours: 18 }, { hour: 11, hours: 1 }])(
    'takes the span %j, and an hour that stays keeps its routine',
    async (span) => {
      const saved = await saveRoutine(diary, span, ...ids);
      expect(await rows()).toEqual([{ ...WORK, ...span }]);
      expect(saved.find(({ hour }) => hour === 11).id).toBe(ids[2]);
    },
  );

  test('changes in all its hours or in none', async () => {
    await diary.read(({ sql }) =>
      sql.exec(`CREATE TRIGGER full BEFORE INSERT ON outbox WHEN new.record_id = '${ids[5]}'
        BEGIN SELECT raise(ABORT, 'disk full'); END`),
    );
    await expect(saveRoutine(diary, { text: 'Office' }, ...ids)).rejects.toMatchObject({
      message: 'disk full',
    });
    expect(await rows()).toEqual([WORK]);
  });

  test('keeps what changed while its form was open', async () => {
    await saveRoutine(diary, { hour: 8, hours: 10 }, ...ids);
    const queued = await queuedOps(diary);
    await saveRoutine(diary, {}, ...ids);
    expect(await queuedOps(diary)).toEqual(queued);
    await saveRoutine(diary, { text: 'Office' }, ...ids);
    expect(await rows()).toEqual([{ ...WORK, text: 'Office', hour: 8, hours: 10 }]);
  });

  test('is not brought back by an untouched form', async () => {
    await deleteRoutine(diary, ...ids);
    await saveRoutine(diary, {}, ...ids);
    expect(await rows()).toEqual([]);
  });
});

test('the weekdays offered are those on which the text was lately logged in those hours', async () => {
  const diary = await openNodeDiary();
  const logged = [
    ['2027-01-04', 9, 'WORK'],
    ['2026-12-29', 16, 'work'],
    ['2026-12-31', 17, 'Work'],
    ['2026-11-06', 9, 'Work'],
    ['2027-01-02', 9, 'Workout'],
    ['2027-01-03', 9, 'Wörk'],
  ];
  await changeSlots(
    diary,
    logged.map(([date, hour, text]) => ({
      address: { date, hour, slot: 'A' },
      entry: {
        content: { text, segmentId: null, taskId: null, fromRoutineId: null },
        replaces: [],
      },
    })),
  );
  const prefill = { text: 'Work', date: '2027-01-06', hour: 9, slot: 'A', hours: 8 };
  const { saved, draft } = await diary.read((reader) => readRoutineForm(reader, { prefill }));
  expect(saved).toMatchObject({ text: 'Work', hour: 9, hours: 8, weekdays: [1, 2, 3] });

  const now = () => new Date('2027-06-01T09:00');
  const reopened = await diary.read((reader) => readRoutineForm({ ...reader, now }, draft.about));
  expect(reopened.saved).toEqual(saved);
});
