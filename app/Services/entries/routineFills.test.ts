import { randomUUID } from 'node:crypto';
import { UNTYPED_STAMP } from '@Core/stamps';
import { driveEditor } from '../../../test/driveEditor';
import { openNodeDiary } from '../../../test/nodeDiary';
import { editRecord } from '../database/edits';
import { listRecords } from '../database/records';
import { changeSlots } from './changeSlots';
import { readDay } from './readDay';
import { storeFills } from './routineFills';

const [MONDAY, TUESDAY, NEXT_MONDAY] = ['2027-01-04', '2027-01-05', '2027-01-11'];

let diary, editor;
beforeEach(async () => {
  diary = await openNodeDiary();
  editor = driveEditor(diary);
});

const putRoutine = (fields = {}) =>
  diary.write((writer) =>
    editRecord(writer, 'Routine', {
      id: randomUUID(),
      userId: 'user',
      text: 'Breakfast',
      weekdays: [1, 2, 3, 4, 5],
      hour: 7,
      slot: 'A',
      active: true,
      deleted: false,
      createdAt: new Date(2027, 0, 1, 12).toISOString(),
      ...fields,
    }),
  );
const slots = async (date) => (await diary.read((reader) => readDay(reader, date))).slots;
const stored = () => diary.read((reader) => listRecords(reader, 'DiaryEntry'));

async function shown(date) {
  const all = Object.entries(await slots(date));
  return all.flatMap(([key, { entry }]) => (entry ? [`${key} ${entry.text}`] : []));
}

const save = (date, text) => editor.save({ date, hour: 7, slot: 'A' }, text);

test('an opened date stores its fill once, stamped so that any edit beats it', async () => {
  const { id } = await putRoutine();
  await storeFills(diary, MONDAY);
  await storeFills(diary, MONDAY);
  expect(await stored()).toMatchObject([
    { date: MONDAY, fromRoutineId: id, updatedAt: UNTYPED_STAMP },
  ]);
});

test('a date opened before the routine existed is filled when next opened', async () => {
  await storeFills(diary, MONDAY);
  await putRoutine();
  await storeFills(diary, MONDAY);
  expect(await stored()).toHaveLength(1);
});

test('nothing fills before the day it was made, off its weekdays, or while paused', async () => {
  await putRoutine({ createdAt: new Date(2027, 0, 5, 23, 30).toISOString() });
  await putRoutine({ hour: 8, active: false });
  expect(await shown(MONDAY)).toEqual([]);
  expect(await shown(TUESDAY)).toEqual(['7A Breakfast']);
  expect(await shown('2027-01-09')).toEqual([]);
});

test('of two routines in one slot the earlier wins', async () => {
  await putRoutine({ text: 'Later', createdAt: new Date(2027, 0, 2).toISOString() });
  await putRoutine({ text: 'Earlier', weekdays: [1] });
  expect([await shown(MONDAY), await shown(TUESDAY)]).toEqual([['7A Earlier'], ['7A Later']]);
});

test('editing or deleting a routine changes the days ahead and not the past', async () => {
  const routine = await putRoutine({ weekdays: [1] });
  await storeFills(diary, MONDAY);
  await storeFills(diary, TUESDAY);
  await putRoutine({ ...routine, text: 'Brunch', hour: 10, weekdays: [1, 2] });
  expect([await shown(MONDAY), await shown(TUESDAY)]).toEqual([['7A Breakfast'], []]);
  expect(await shown(NEXT_MONDAY)).toEqual(['10A Brunch']);
  await putRoutine({ ...routine, deleted: true });
  expect([await shown(MONDAY), await shown(NEXT_MONDAY)]).toEqual([['7A Breakfast'], []]);
});

test('a fill from another phone is not doubled after the routine has moved', async () => {
  const routine = await putRoutine();
  await storeFills(diary, MONDAY);
  await diary.read(({ sql }) => sql.run('DELETE FROM routine_visits'));
  await putRoutine({ ...routine, hour: 8 });
  expect(await shown(MONDAY)).toEqual(['7A Breakfast']);
});

test('a future fill is stored only when edited or cleared, and Undo brings it back', async () => {
  const { id } = await putRoutine();
  await save(NEXT_MONDAY, 'Breakfast');
  expect(await stored()).toEqual([]);
  await save(NEXT_MONDAY, '');
  expect(await shown(NEXT_MONDAY)).toEqual([]);
  await editor.send({ type: 'undo' });
  expect(await stored()).toMatchObject([{ text: 'Breakfast', fromRoutineId: id }]);
  await save(NEXT_MONDAY, 'Brunch');
  expect(await stored()).toMatchObject([{ text: 'Brunch', fromRoutineId: null, otherTexts: [] }]);
});

test('a routine does not fill a slot that holds a draft', async () => {
  const draft = { values: { hour: 7, slot: 'A', text: 'Run' }, replaces: [] };
  await changeSlots(diary, [{ address: { date: MONDAY, hour: 7, slot: 'A' }, draft }]);
  await putRoutine();
  await storeFills(diary, MONDAY);
  expect(await stored()).toEqual([]);
});
