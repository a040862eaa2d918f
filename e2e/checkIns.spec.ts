import { packAnswers } from '@Core/reflectionText';
import { entry } from './support/diary';
import { button, EMAIL, expect, moveClock, openTab, restart } from './support/fixtures';
import { doubleTap, field, radio, shown, SUNDAY_AFTERNOON, test, tick } from './support/planning';

const pulseOf = ({ cycle }, fields) => ({
  entity: 'Pulse',
  cycleId: cycle.id,
  progress: {},
  energy: 3,
  late: false,
  createdAt: '2027-01-06T08:00:00Z',
  ...fields,
});

test('check 7: pulse availability', async ({ openWeek, serverRecords }) => {
  const page = await openWeek({ at: '2027-01-05T18:00' });
  await expect(button(page, 'Pulse')).toBeDisabled();
  await moveClock(page, '2027-01-06T09:00');
  await button(page, 'Pulse').click();
  await radio(page, 'Energy 4').click();
  await button(page, 'Submit').click();

  await expect(button(page, 'Edit pulse')).toBeEnabled();
  await expect
    .poll(() => serverRecords(EMAIL, 'Pulse'))
    .toMatchObject([{ energy: 4, late: false }]);
});

test('Week and Reflection sum the hours of that week alone', async ({ openWeek, seed }) => {
  await seed(EMAIL, [
    entry(9, 'Gym', 'health', { date: '2027-01-03' }),
    entry(9, 'Gym', 'health', { date: '2027-01-04' }),
    entry(9, 'Walk', 'health'),
    entry(9, 'Call', 'career', { slot: 'B' }),
  ]);
  const page = await openWeek({ at: SUNDAY_AFTERNOON });
  await expect(button(page, '2 hours logged, by segment')).toBeVisible();
  await button(page, 'Reflect').click();
  await expect(page.getByRole('listitem')).toHaveText(['Health1.5', 'Career0.5']);
});

test('check 8: reflection', async ({ openWeek, serverRecords }) => {
  const page = await openWeek({ at: '2027-01-10T11:00' });
  await expect(button(page, 'Reflect')).toBeDisabled();
  await moveClock(page, SUNDAY_AFTERNOON);
  await button(page, 'Reflect').click();
  await field(page, 'What went well?').fill('Three sessions');
  await expect(shown(page, '75%')).toBeVisible();
  await doubleTap(page, 'Submit');

  await expect(shown(page, 'This cycle is closed and read-only.')).toBeVisible();
  await expect(shown(page, '75%')).toBeVisible();
  await expect(tick(page, 'Stretch')).toBeDisabled();
  await expect(button(page, /^(Add|Edit) /)).toHaveCount(0);
  await expect.poll(() => serverRecords(EMAIL, 'Cycle')).toMatchObject([{ status: 'closed' }]);
  expect(await serverRecords(EMAIL, 'Reflection')).toMatchObject([
    { wentWell: 'Three sessions', completionPct: 75 },
  ]);

  await button(page, "Start next week's cycle").click();
  await expect(page.getByRole('heading', { name: '11–17 January' })).toBeVisible();
});

test('a late pulse needs an energy, is marked, and can be edited', async ({ openWeek }) => {
  const page = await openWeek({ at: '2027-01-07T09:00' });
  await button(page, 'Pulse').click();
  await radio(page, 'Progress on Get fit 0').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Pick your energy, from 1 to 5')).toBeVisible();
  await radio(page, 'Energy 2').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Energy 2 of 5, late')).toBeVisible();

  await button(page, 'Edit pulse').click();
  await expect(radio(page, 'Progress on Get fit 0')).toBeChecked();
  await radio(page, 'Energy 5').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Energy 5 of 5, late')).toBeVisible();
});

test('a draft outlives a restart, and text that it never saw is offered back', async ({
  openWeek,
  plan,
  seed,
  writeElsewhere,
  serverRecords,
}) => {
  await seed(EMAIL, [pulseOf(plan, { note: 'First' })]);
  const page = await openWeek();
  await button(page, 'Edit pulse').click();
  await field(page, 'Note').fill('Mine');
  await button(page, 'Back').click();
  await expect(shown(page, 'Has a draft')).toBeVisible();
  await restart(page);
  await openTab(page, 'Week');
  await writeElsewhere(page, pulseOf(plan, { note: 'Theirs', energy: 1 }));
  await expect(shown(page, 'Energy 1 of 5')).toBeVisible();

  await button(page, 'Edit pulse').click();
  await expect(field(page, 'Note')).toHaveValue('Mine');
  await button(page, 'Submit').click();
  await expect
    .poll(() => serverRecords(EMAIL, 'Pulse'))
    .toMatchObject([{ note: 'Mine', energy: 1, otherTexts: ['Theirs'] }]);

  await expect(shown(page, 'Pulse has another version')).toBeVisible();
  await button(page, 'Open').click();
  await button(page, 'Use this').click();
  await button(page, 'Undo').click();
  await expect(field(page, 'Note')).toHaveValue('Mine');
  await button(page, 'Use this').click();
  await button(page, 'Submit').click();
  await expect(button(page, 'Edit pulse')).toBeVisible();
  expect(await button(page, 'Undo').count()).toBe(0);
  await expect
    .poll(() => serverRecords(EMAIL, 'Pulse'))
    .toMatchObject([{ note: 'Theirs', otherTexts: [] }]);
});

test('a cycle closed elsewhere shows the draft and the losing text, read-only', async ({
  openWeek,
  plan,
  writeElsewhere,
}) => {
  const page = await openWeek({ at: SUNDAY_AFTERNOON });
  await button(page, 'Reflect').click();
  await field(page, "What didn't?").fill('Half a thought');
  const answers = { wentWell: 'Theirs', didnt: '', change: '' };
  await writeElsewhere(
    page,
    { entity: 'Cycle', ...plan.cycle, status: 'closed' },
    {
      entity: 'Reflection',
      ...answers,
      cycleId: plan.cycle.id,
      completionPct: 50,
      createdAt: '2027-01-10T14:00:00Z',
      otherTexts: [packAnswers({ ...answers, wentWell: 'The loser' })],
    },
  );
  await expect(button(page, 'Submit')).toBeHidden();
  for (const text of ['Half a thought', 'Theirs', '50%'])
    await expect(shown(page, text)).toBeVisible();
  await expect(page.getByText('The loser')).toBeVisible();
  await expect(button(page, 'Use this')).toBeHidden();
});
