import { routinesByPrecedence } from '@Core/routines';
import { openNodeDiary } from '../../../test/nodeDiary';
import { deleteRoutine, listRoutines, saveRoutine } from './routines';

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
  expect(routinesByPrecedence(await diary.read(listRoutines)).map(({ text }) => text)).toEqual(
    texts,
  );
});

test('editing, deleting and bringing back keep the creation time', async () => {
  let now = new Date(2027, 0, 4);
  const diary = await openNodeDiary({ now: () => now });
  const { id, createdAt } = await saveRoutine(diary, BREAKFAST);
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
