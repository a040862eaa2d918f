import { driveEditor } from '../../../test/driveEditor';
import { plannedWeek } from '../../../test/plannedWeek';
import { changePlanItem } from './planItems';
import { setTaskDone } from './tasks';

const [WED, THU, FRI, NEXT_MON] = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-11'];
const at = (date) => ({ date, hour: 14, slot: 'A' });

async function placedOnWednesday() {
  const week = await plannedWeek();
  const { diary, task, stored } = week;
  const editor = driveEditor(diary);
  await editor.send({ type: 'placeTask', taskId: task.id, dated: WED, to: at(WED) });
  return {
    ...week,
    editor,
    move: (from, to) => editor.send({ type: 'move', from: { ...at(from), hours: 1 }, to: at(to) }),
    redate: (date) => changePlanItem(diary, 'DailyTask', task.id, { date }),
    taskDate: async () => (await stored('DailyTask', task.id)).date,
    strip: async (date) => (await editor.day(date)).unplacedTasks.map(({ title }) => title),
  };
}

test('a placed task given another date waits in that strip, unless it is done', async () => {
  const { diary, task, redate, strip } = await placedOnWednesday();
  expect(await strip(WED)).toEqual([]);
  await redate(FRI);
  expect([await strip(WED), await strip(FRI)]).toEqual([[], ['Run 5 km']]);
  await setTaskDone(diary, task.id, true);
  expect(await strip(FRI)).toEqual([]);
});

test.each([
  ['its own date to another', WED, THU, THU],
  ['another date to a third', FRI, THU, THU],
  ['another date to its own', FRI, FRI, FRI],
  ['its cycle to the next', WED, NEXT_MON, WED],
])('moving its entry from %s, undoing and redoing', async (_, dated, to, expected) => {
  const { editor, move, redate, taskDate } = await placedOnWednesday();
  await redate(dated);
  await move(WED, to);
  const dates = [await taskDate()];
  for (const type of ['undo', 'redo', 'undo']) {
    await editor.send({ type });
    dates.push(await taskDate());
  }
  expect(dates).toEqual([expected, dated, expected, dated]);
});

test('a task whose entry leaves the cycle returns to its strip', async () => {
  const { move, strip } = await placedOnWednesday();
  await move(WED, NEXT_MON);
  expect(await strip(WED)).toEqual(['Run 5 km']);
});

test('Undo keeps a date given since the move, and a closed cycle does not change', async () => {
  const { editor, move, redate, taskDate, pull, cycle } = await placedOnWednesday();
  await move(WED, THU);
  await redate(FRI);
  await editor.send({ type: 'undo' });
  expect(await taskDate()).toBe(FRI);

  await pull('Cycle', { ...cycle, status: 'closed' });
  await move(WED, THU);
  expect([await taskDate(), (await editor.slot(at(THU))).entry.text]).toEqual([FRI, 'Run 5 km']);
});
