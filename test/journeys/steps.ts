import { seed } from '../native/journey';

/** Long enough for a save to be sent. */
export const SYNC_MS = 5000;

export const slotName = (hour, slot = 'A') =>
  new RegExp(`^${String(hour).padStart(2, '0')}:00 slot ${slot}, `);

export const entry = (hour, text, fields = {}) => ({
  entity: 'DiaryEntry',
  date: '2027-01-06',
  hour,
  slot: 'A',
  text,
  ...fields,
});

export async function writeEntry(phone, hour, text, { slot = 'A', segment = undefined } = {}) {
  await phone.tap(slotName(hour, slot));
  await phone.type(text);
  if (segment) await phone.tap(segment);
  await phone.tap('Save');
}

/** The open cycle of 4–10 January: one goal, one action, 3 of 4 tasks done. */
export async function seedWeek() {
  const add = async (entity, fields) => (await seed([{ entity, ...fields }]))[0].id;
  const cycleId = await add('Cycle', { weekStart: '2027-01-04', status: 'open' });
  const goalId = await add('Goal', { cycleId, title: 'Get fit', segmentId: 'health', order: 0 });
  const actionId = await add('Action', { goalId, title: 'Train', order: 0 });
  for (const [day, title] of ['Run', 'Swim', 'Row', 'Stretch'].entries()) {
    await add('DailyTask', { actionId, title, date: `2027-01-0${4 + day}`, done: day < 3 });
  }
}
