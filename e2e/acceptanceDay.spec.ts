import { centreOf, entry, expectSlot, finger, radio, writeEntry } from './support/diary';
import { button, EMAIL, expect, openTab, restart, slot, test } from './support/fixtures';

async function addBreakfastRoutine(page) {
  await openTab(page, 'Account');
  await button(page, /^Routines/).click();
  await button(page, 'Add routine').click();
  await page.getByRole('textbox').fill('Breakfast');
  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await page.getByRole('checkbox', { name: day }).check();
  }
  for (const day of ['Saturday', 'Sunday'])
    await page.getByRole('checkbox', { name: day }).uncheck();
  await radio(page, '07:00').click();
  await button(page, 'Save').click();
  await expect(button(page, /Breakfast/)).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Day');
}

async function pickDate(page, name) {
  await button(page, /Choose a date/).click();
  await button(page, name).click();
}

test('check 1: grid layout', async ({ openPhone }) => {
  const page = await openPhone();
  const slots = button(page, /^\d\d:00 slot/);
  await expect(slots).toHaveCount(36);
  const hours = Array.from({ length: 18 }, (_, row) => `${String(row + 5).padStart(2, '0')}:00`);
  expect(await slots.evaluateAll((all) => all.map((one) => one.ariaLabel))).toEqual(
    hours.flatMap((hour) => [`${hour} slot A, empty`, `${hour} slot B, empty`]),
  );
});

test('check 2: save and colour', async ({ openPhone }) => {
  const page = await openPhone();
  await writeEntry(page, 9, 'Gym', 'Health');
  for (const step of [() => undefined, () => restart(page)]) {
    await step();
    await expectSlot(page, 9, 'Gym, Health');
    await expect(slot(page, 9)).toHaveText('Gym');
    await expect(slot(page, 9)).toHaveCSS('background-color', 'rgb(127, 209, 160)');
  }
});

test('check 3: second slot', async ({ openPhone }) => {
  const page = await openPhone();
  await writeEntry(page, 9, 'Gym');
  await writeEntry(page, 9, 'Podcast', undefined, 'B');
  await expectSlot(page, 9, 'Gym');
  await expectSlot(page, 9, 'Podcast', 'B');
  const [a, b] = [await slot(page, 9).boundingBox(), await slot(page, 9, 'B').boundingBox()];
  expect(b.y).toBe(a.y);
  expect(b.x).toBeGreaterThanOrEqual(a.x + a.width);
});

test('check 4: routine fill', async ({ openPhone }) => {
  const page = await openPhone();
  await pickDate(page, 'Monday 11 January 2027');
  await expectSlot(page, 7, 'empty');
  await addBreakfastRoutine(page);
  await expectSlot(page, 7, 'Breakfast, routine');
  await button(page, 'Saturday 16 January').click();
  await expectSlot(page, 7, 'empty');
});

test('check 5: no overwrite', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(7, 'Run', null, { date: '2027-01-11' })]);
  const page = await openPhone();
  await addBreakfastRoutine(page);
  await pickDate(page, 'Tuesday 12 January 2027');
  await expectSlot(page, 7, 'Breakfast, routine');
  await button(page, 'Previous day').click();
  await expectSlot(page, 7, 'Run');
});

test('check 6: task to slot', async ({ openPhone, serverRecords }) => {
  const page = await openPhone();
  await openTab(page, 'Week');
  await button(page, "Start this week's cycle").click();
  for (const [add, title] of [
    [/^Add goal/, 'Fit'],
    [/^Add action/, 'Mend the knee'],
    [/^Add task/, 'Book physio'],
  ]) {
    await button(page, add).click();
    await page.getByRole('textbox').first().fill(title);
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await openTab(page, 'Day');

  const touch = await finger(page);
  await touch.down(await centreOf(button(page, 'Book physio')));
  await touch.moveTo(await centreOf(slot(page, 14)), 20);
  await touch.up();

  await expectSlot(page, 14, 'Book physio');
  await expect(page.getByText("Today's tasks")).toBeHidden();
  await expect.poll(() => serverRecords(EMAIL, 'DiaryEntry')).toHaveLength(1);
  const [task] = await serverRecords(EMAIL, 'DailyTask');
  expect(task.done).toBe(false);
  expect(await serverRecords(EMAIL, 'DiaryEntry')).toMatchObject([{ hour: 14, taskId: task.id }]);
});
