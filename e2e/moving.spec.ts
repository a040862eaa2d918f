import {
  centreOf,
  closeWith,
  entry,
  expectSlot,
  field,
  finger,
  openSlot,
  seedTasks,
} from './support/diary';
import { button, EMAIL, expect, moveClock, slot, test } from './support/fixtures';

async function lift(page, target, text) {
  const touch = await finger(page);
  await touch.down(await centreOf(target));
  // The lifted copy appears once the long press has been recognised.
  await expect(page.getByText(text, { exact: true })).toHaveCount(2);
  return touch;
}

test('three taps move an entry with all that is on it, and one undoes that', async ({
  openPhone,
  seed,
  serverRecords,
}) => {
  const [task] = await seedTasks(seed, EMAIL, 'Book physio');
  await seed(EMAIL, [entry(9, 'Phone the clinic', 'health', { taskId: task.id })]);
  const page = await openPhone();
  await expectSlot(page, 9, 'Phone the clinic, Health');
  await openSlot(page, 9);
  await closeWith(page, 'Move');
  await slot(page, 20, 'B').click();
  await expectSlot(page, 20, 'Phone the clinic, Health', 'B');
  await expectSlot(page, 9, 'empty');
  await expect
    .poll(() => serverRecords(EMAIL, 'DiaryEntry'))
    .toContainEqual(expect.objectContaining({ hour: 20, taskId: task.id, otherTexts: [] }));
  await button(page, 'Undo').click();
  await expectSlot(page, 9, 'Phone the clinic, Health');
  await expectSlot(page, 20, 'empty', 'B');
});

test('a mouse drags too, and a slow tap still opens the slot', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(9, 'Gym')]);
  const page = await openPhone({ hasTouch: false });
  await expectSlot(page, 9, 'Gym');
  const press = async (hour) => {
    await slot(page, hour).hover();
    await page.mouse.down();
    await expect(page.getByText('Gym', { exact: true })).toHaveCount(2);
  };
  await press(9);
  const { x, y } = await centreOf(slot(page, 12));
  await page.mouse.move(x, y, { steps: 5 });
  await page.mouse.up();
  await expectSlot(page, 12, 'Gym');
  await press(12);
  await page.mouse.up();
  await expect(field(page)).toHaveValue('Gym');
});

test('a drag scrolls the grid at its edge', async ({ openPhone, seed }) => {
  await seedTasks(seed, EMAIL, 'Book physio');
  const page = await openPhone();
  await expect(slot(page, 22)).not.toBeInViewport();
  const touch = await lift(page, button(page, 'Book physio'), 'Book physio');
  await touch.moveTo({ x: 100, y: 780 });
  await expect.poll(async () => (await centreOf(slot(page, 22))).y).toBeLessThan(725);
  await touch.moveTo(await centreOf(slot(page, 21)));
  await touch.up();
  await expectSlot(page, 21, 'Book physio, Health');
});

test('a task that another phone deletes during the drag is not placed', async ({
  openPhone,
  seed,
}) => {
  const [task] = await seedTasks(seed, EMAIL, 'Book physio');
  const page = await openPhone();
  const touch = await lift(page, button(page, 'Book physio'), 'Book physio');
  await touch.moveTo(await centreOf(slot(page, 12)));
  await seed(EMAIL, [
    { ...task, entity: 'DailyTask', deleted: true, updatedAt: '2027-06-01T00:00:00Z' },
    entry(9, 'Phone the clinic'),
  ]);
  // A connection that comes back starts a sync.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expectSlot(page, 9, 'Phone the clinic');
  await touch.moveTo(await centreOf(slot(page, 11)));
  await touch.up();
  await expect(page.getByText('Book physio')).toHaveCount(0);
  await expectSlot(page, 11, 'empty');
});

test('a drag follows rows and slots of any size', async ({ openPhone, seed }) => {
  const note = 'A long report '.repeat(12).trim();
  await seed(EMAIL, [entry(6, note), entry(8, 'Work'), entry(9, 'Work')]);
  const page = await openPhone({ at: '2027-01-06T08:20' });
  const touch = await lift(page, slot(page, 9), 'Work');
  await touch.moveTo(await centreOf(slot(page, 11, 'B')));
  await touch.up();
  for (const hour of [10, 11]) await expectSlot(page, hour, 'Work', 'B');

  // Right of the middle, where the note has spread.
  await touch.down({ x: 290, y: (await centreOf(slot(page, 6))).y });
  await expect(page.getByText(note)).toHaveCount(2);
  await touch.moveTo(await centreOf(slot(page, 8)));
  await touch.up();
  await expectSlot(page, 8, note);
});

test('a sideways drag along the top row scrolls nothing', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(10, 'Gym')]);
  const page = await openPhone();
  await slot(page, 10).evaluate((cell) => cell.scrollIntoView());
  const { y } = await slot(page, 10).boundingBox();
  const touch = await finger(page);
  await touch.down({ x: 100, y: y + 8 });
  await expect(page.getByText('Gym')).toHaveCount(2);
  await touch.moveTo({ x: 320, y: y + 4 }, 40);
  await touch.up();
  await expectSlot(page, 10, 'Gym', 'B');
  expect((await slot(page, 10).boundingBox()).y).toBe(y);
});

test('midnight ends a drag, and slots still open', async ({ openPhone, seed }) => {
  await seedTasks(seed, EMAIL, 'Book physio');
  const page = await openPhone({ at: '2027-01-06T23:59' });
  const touch = await lift(page, button(page, 'Book physio'), 'Book physio');
  await touch.moveTo(await centreOf(slot(page, 20)));
  await moveClock(page, '2027-01-07T00:01');
  await expect(page.getByText('Book physio')).toHaveCount(0);
  await touch.up();
  // A tap is ignored for a moment after any drag.
  await expect(() =>
    slot(page, 9)
      .click()
      .then(() => field(page).waitFor({ timeout: 1000 })),
  ).toPass({ timeout: 10_000 });
});

test('a swipe that starts on an entry scrolls the grid', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(12, 'Gym')]);
  const page = await openPhone();
  await expectSlot(page, 12, 'Gym');
  const start = await centreOf(slot(page, 12));
  const touch = await finger(page);
  // Sent together, so that a slow machine does not turn the start into a long press.
  await Promise.all([touch.down(start), touch.moveTo({ x: start.x, y: start.y - 40 }, 1)]);
  await touch.moveTo({ x: start.x, y: start.y - 120 });
  await touch.up();
  await expect.poll(async () => (await centreOf(slot(page, 12))).y).toBeLessThan(start.y - 50);
  await expectSlot(page, 12, 'Gym');
});

test('a block with no room stays in hand, and then goes beside what is there', async ({
  openPhone,
  seed,
}) => {
  const both = [entry(12, 'Lunch'), entry(12, 'Radio', null, { slot: 'B' })];
  await seed(EMAIL, [entry(9, 'Gym'), entry(10, 'Gym'), ...both, entry(14, 'Call')]);
  const page = await openPhone();
  const touch = await lift(page, slot(page, 9), 'Gym');
  await touch.moveTo(await centreOf(slot(page, 11)));
  await touch.up();
  await expect(page.getByText('Both slots at 12:00 are taken')).toBeVisible();
  await expectSlot(page, 9, 'Gym');
  // A tap is ignored for a moment after any drag.
  await page.waitForTimeout(200);
  await slot(page, 13).click();
  await expectSlot(page, 13, 'Gym');
  await expectSlot(page, 14, 'Gym', 'B');
  await expect(page.getByText('Moved Gym to 13:00–15:00, beside Call')).toBeVisible();
});

test('a tapped task takes the hour’s free slot, or is refused', async ({ openPhone, seed }) => {
  await seedTasks(seed, EMAIL, 'Book physio');
  await seed(EMAIL, [entry(9, 'Gym'), entry(9, 'Podcast', null, { slot: 'B' }), entry(10, 'Bus')]);
  const page = await openPhone();
  await expectSlot(page, 10, 'Bus');
  await button(page, 'Book physio').tap();
  await slot(page, 9).tap();
  await expect(page.getByText('Both slots at 09:00 are taken')).toBeVisible();
  await slot(page, 10).tap();
  await expectSlot(page, 10, 'Bus');
  await expectSlot(page, 10, 'Book physio, Health', 'B');
  await expect(button(page, 'Book physio')).toBeHidden();

  await openSlot(page, 10, 'B');
  await closeWith(page, 'Clear');
  await expect(button(page, 'Book physio')).toBeVisible();
});

test('linking a task keeps the typed text, and only the tick marks it done', async ({
  openPhone,
  seed,
  serverRecords,
}) => {
  await seedTasks(seed, EMAIL, 'Book physio');
  const page = await openPhone();
  await openSlot(page, 9);
  await page.keyboard.type('Phone the clinic');
  await button(page, 'Task').click();
  await page.getByRole('checkbox', { name: 'Link to Book physio' }).click();
  await closeWith(page, 'Save');
  await expectSlot(page, 9, 'Phone the clinic');
  await expect(slot(page, 9)).toHaveAccessibleDescription('Task, not done');

  await openSlot(page, 9);
  await page.getByRole('checkbox', { name: 'Done' }).click();
  await closeWith(page, 'Close');
  await expect(slot(page, 9)).toHaveAccessibleDescription('Task, done');
  await expect.poll(() => serverRecords(EMAIL, 'DailyTask')).toMatchObject([{ done: true }]);
});
