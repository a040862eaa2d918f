import {
  button,
  EMAIL,
  expect,
  expectAccessible,
  moveClock,
  openTab,
  restart,
} from './support/fixtures';
import { doubleTap, field, MONDAY, radio, shown, test, tick } from './support/planning';

test('a week is planned from nothing, and a double tap saves once', async ({
  openPhone,
  serverRecords,
}) => {
  const page = await openPhone();
  await openTab(page, 'Week');
  await doubleTap(page, "Start this week's cycle");
  await button(page, 'Add goal').click();
  await field(page, 'Title').fill('Get fit');
  await radio(page, 'Health').click();
  await field(page, 'Target').fill('15 km');
  await doubleTap(page, 'Save');

  await button(page, 'Add action to Get fit').click();
  await field(page, 'Title').fill('Train');
  await page.keyboard.press('Enter');

  await button(page, 'Add task to Train').click();
  await field(page, 'Title').fill('Run');
  await expect(page.getByRole('radio')).toHaveCount(7);
  await expect(radio(page, 'Wednesday 6 January')).toBeChecked();
  await radio(page, 'Sunday 10 January').click();
  await doubleTap(page, 'Save');
  await tick(page, 'Run, Sun 10').click();
  await expect(shown(page, '1 of 1 task done')).toBeVisible();

  await restart(page);
  await openTab(page, 'Week');
  await expect(tick(page, 'Run, Sun 10')).toBeChecked();
  await expect
    .poll(() => serverRecords(EMAIL, 'DailyTask'))
    .toMatchObject([{ date: '2027-01-10', done: true }]);
  expect(await serverRecords(EMAIL, 'Goal')).toMatchObject([
    { title: 'Get fit', segmentId: 'health', target: '15 km' },
  ]);
});

test("Escape and the browser's Back ask about a change, and a reload reopens the form", async ({
  openWeek,
}) => {
  const page = await openWeek();
  await button(page, 'Add goal').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give it a title');
  await field(page, 'Title').fill('Read');
  await page.keyboard.press('Escape');
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toBeFocused();

  await restart(page);
  await expect(field(page, 'Title')).toHaveValue('Read');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit goal Read')).toBeVisible();
});

test('deleting asks first only if something is under it, and Undo brings all back', async ({
  openWeek,
}) => {
  const page = await openWeek();
  await button(page, /^Edit task Run/).click();
  await button(page, 'Delete').click();
  await button(page, /^Edit goal Get fit/).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'This also deletes its 1 action and 3 tasks (2 done).')).toBeVisible();
  await button(page, 'Delete all').click();
  await expect(shown(page, 'No goals yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '2 of 3 tasks done')).toBeVisible();
});

test('an open editor does not undo a change pulled meanwhile', async ({
  openWeek,
  plan,
  writeElsewhere,
}) => {
  const page = await openWeek();
  await button(page, 'Edit task Stretch, Thu 7').click();
  await field(page, 'Title').fill('Yoga');
  await writeElsewhere(page, {
    entity: 'DailyTask',
    ...plan.tasks[3],
    date: '2027-01-09',
    done: true,
  });
  await expect(page.getByText('4 of 4 tasks done')).toBeAttached();
  await button(page, 'Save').click();
  await expect(tick(page, 'Yoga, Sat 9')).toBeChecked();
});

test('an unclosed cycle blocks the next until skipped, and can be looked at after', async ({
  openWeek,
}) => {
  const page = await openWeek({ at: '2027-01-10T23:00' });
  await expect(button(page, 'Skip reflection')).toBeHidden();
  await moveClock(page, '2027-01-12T09:00');
  await button(page, 'Next week').click();
  await expect(shown(page, 'Finish the cycle of 4–10 January first.')).toBeVisible();
  await expect(button(page, "Start this week's cycle")).toBeHidden();
  await button(page, 'Go to 4–10 January').click();

  await button(page, 'Skip reflection').click();
  await button(page, 'Cancel').click();
  await button(page, 'Skip reflection').click();
  await button(page, 'Skip and close').click();
  await button(page, "Start this week's cycle").click();
  await expect(shown(page, 'No goals yet')).toBeVisible();
  await expect(page.getByRole('heading', { name: '11–17 January' })).toBeVisible();

  await button(page, 'Previous week').click();
  await expect(shown(page, 'Skipped')).toBeVisible();
  await expect(tick(page, 'Stretch')).toBeDisabled();
});

test('of two open cycles, the earlier is to be finished first', async ({ openWeek, seed }) => {
  await seed(EMAIL, [{ entity: 'Cycle', weekStart: '2027-01-11', status: 'open' }]);
  const page = await openWeek({ at: '2027-01-12T09:00' });
  await button(page, 'Next week').click();
  await expect(shown(page, 'Finish the cycle of 4–10 January first.')).toBeVisible();
  await expect(button(page, 'Add goal')).toBeVisible();
});

test('a title of one long word stays within its card', async ({ openWeek, seed, plan }) => {
  const title = 'w'.repeat(120);
  await seed(EMAIL, [
    { entity: 'DailyTask', actionId: plan.action.id, title, date: '2027-01-04', done: false },
  ]);
  const page = await openWeek();
  expect((await shown(page, title).boundingBox()).width).toBeLessThan(page.viewportSize().width);
});

test('the planning screens are accessible on a small phone', async ({ openWeek, seed }) => {
  await seed(EMAIL, [{ entity: 'Settings', paperTone: 'white', pulseReminder: false }]);
  const page = await openWeek({ at: MONDAY, viewport: { width: 320, height: 568 } });
  await expectAccessible(page);
  await moveClock(page, '2027-01-10T15:00');
  for (const [opener, heading, closer] of [
    [/^Edit goal/, 'Edit goal', 'Save'],
    [/^Edit task Run/, 'Edit task', 'Save'],
    ['Pulse', 'Energy', 'Back'],
    ['Reflect', 'Reflection', 'Submit'],
    ['View reflection', 'Reflection', 'Back'],
  ]) {
    await button(page, opener).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expectAccessible(page);
    await button(page, closer).click();
    if (closer === 'Submit') await button(page, 'Submit and close').click();
  }
  await expectAccessible(page);
});
