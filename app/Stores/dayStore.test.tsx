import { changeSlots } from '@Services/entries/changeSlots';
import { setTaskDone } from '@Services/planning/tasks';
import { plannedWeek } from '../../test/plannedWeek';
import { useClockStore } from './clockStore';
import { DayStore } from './dayStore';

test("an entry on a far date places and frees a task of today's that is done", async () => {
  useClockStore.setState({ today: '2027-01-06', hour: 13 });
  const { diary, task } = await plannedWeek();
  await setTaskDone(diary, task.id, true);
  const days = new DayStore(diary);
  await days.opened;
  const unplaced = () => days.state.getState().days['2027-01-06'].unplacedTasks.map(({ id }) => id);

  async function unplacedAfter(content) {
    const before = days.state.getState().days['2027-01-06'];
    const changed = new Promise((resolve) => {
      days.state.subscribe((now) => now.days['2027-01-06'] !== before && resolve());
    });
    const address = { date: '2027-01-10', hour: 9, slot: 'A' };
    await changeSlots(diary, [{ address, entry: { content, replaces: [] } }]);
    await changed;
    return unplaced();
  }

  expect(unplaced()).toEqual([task.id]);
  expect(await unplacedAfter({ text: 'Run', taskId: task.id })).toEqual([]);
  expect(await unplacedAfter(null)).toEqual([task.id]);
});

test('a task that has just been placed leaves the strip and the chips before the disk has it', async () => {
  useClockStore.setState({ today: '2027-01-06', hour: 13 });
  const { diary, task } = await plannedWeek();
  const days = new DayStore(diary);
  await days.opened;
  const entry = { content: { text: 'Run', taskId: task.id }, replaces: [] };
  const stored = days.change([{ address: { date: '2027-01-06', hour: 9, slot: 'A' }, entry }]);
  expect(days.state.getState().days['2027-01-06'].unplacedTasks).toEqual([]);
  await stored;
});
