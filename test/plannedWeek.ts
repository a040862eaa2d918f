import { calendarDateOf } from '@Core/calendar';
import { getRecord, putRecords } from '@Services/database/records';
import { startCycle } from '@Services/planning/cycles';
import { addPlanItem } from '@Services/planning/planItems';
import { readWeekView } from '@Services/planning/weekView';
import { openNodeDiary } from './nodeDiary';

/** A diary on Monday 4 January 2027, with an open cycle that holds a goal, an action and a task. */
export async function plannedWeek(options = {}) {
  let now = new Date('2027-01-04T09:00');
  const diary = await openNodeDiary({ now: () => now, ...options });
  const cycle = await startCycle(diary);
  const goal = await addPlanItem(diary, 'Goal', cycle.id, {
    title: 'Get fit',
    segmentId: 'health',
    target: null,
  });
  const action = await addPlanItem(diary, 'Action', goal.id, { title: 'Run' });
  const task = await addPlanItem(diary, 'DailyTask', action.id, {
    title: 'Run 5 km',
    date: '2027-01-06',
  });
  const stored = (entity, id) => diary.read((reader) => getRecord(reader, entity, id));
  return {
    diary,
    cycle,
    goal,
    action,
    task,
    stored,
    setTime: (localTime) => void (now = new Date(localTime)),
    view: (week) => diary.read((reader) => readWeekView(reader, calendarDateOf(now), week)),
    queued: () => diary.read(({ sql }) => sql.all('SELECT entity FROM outbox ORDER BY position')),
    /** Stores a record as a pull from another phone does. */
    pull: (entity, record) => diary.write((writer) => putRecords(writer, [{ entity, record }])),
  };
}
