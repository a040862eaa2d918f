import {
  closeWith,
  entry,
  expectEditorAt,
  expectSlot,
  field,
  openSlot,
  radio,
  seedTasks,
  setSegments,
  writeEntry,
  YESTERDAY,
} from './support/diary';
import { button, EMAIL, expect, expectSynced, restart, test } from './support/fixtures';

const suggestions = (page) => button(page, /^Use (?!.* until )/);

test('a usual pair and a usual block are one tap each', async ({ openPhone, seed }) => {
  const workday = (date) => [
    entry(8, 'Commute', 'career', { date }),
    entry(8, 'Podcast', 'growth', { date, slot: 'B' }),
    ...[9, 10, 11, 12].map((hour) => entry(hour, 'Work', 'career', { date })),
  ];
  await seed(EMAIL, [...workday('2027-01-04'), ...workday(YESTERDAY)]);
  const page = await openPhone();
  await expectSynced(page);
  await openSlot(page, 8);
  await button(page, 'Use Commute + Podcast').tap();
  await expect(button(page, 'Use Work until 13:00')).toBeInViewport({ ratio: 1 });
  await button(page, 'Use Work until 13:00').tap();
  await expectEditorAt(page, 13);
  await closeWith(page, 'Close');
  await expectSlot(page, 8, 'Commute, Career');
  await expectSlot(page, 8, 'Podcast, Growth', 'B');
  for (const hour of [9, 12]) await expectSlot(page, hour, 'Work, Career');
});

test("a task's chip links it and leaves it to do", async ({ openPhone, seed, serverRecords }) => {
  const tasks = await seedTasks(seed, EMAIL, 'Stretch', 'Book physio');
  const page = await openPhone();
  await expectSynced(page);
  await openSlot(page, 9);
  await button(page, 'Use Stretch').tap();
  await expectEditorAt(page, 10);
  await page.keyboard.type('PHY');
  await expect(suggestions(page)).toHaveCount(1);
  await button(page, 'Use Book physio').tap();
  const linked = tasks.map(({ id, title }) =>
    expect.objectContaining({ text: title, taskId: id, segmentId: 'health' }),
  );
  await expect
    .poll(() => serverRecords(EMAIL, 'DiaryEntry'))
    .toEqual(expect.arrayContaining(linked));
  expect(await serverRecords(EMAIL, 'DailyTask')).toMatchObject([{ done: false }, { done: false }]);
});

test('colour is remembered until the user picks otherwise', async ({ openPhone }) => {
  const page = await openPhone();
  const picked = page
    .getByRole('radiogroup', { name: 'Segment' })
    .getByRole('radio', { checked: true });
  await writeEntry(page, 9, 'Gym', 'Health');
  await openSlot(page, 12);
  await page.keyboard.type('gym');
  await expect(picked).toHaveAccessibleName('Health');
  await page.keyboard.type('khana');
  await expect(picked).toHaveCount(0);

  await field(page).fill('GYM ');
  await radio(page, 'Fun').tap();
  await page.keyboard.type('\ngym');
  await expect(picked).toHaveAccessibleName('Fun');
});

test('a phrase from years ago is still offered, with its colour', async ({ openPhone, seed }) => {
  const filler = Array.from({ length: 1600 }, (_, index) => {
    const date = new Date(Date.UTC(2026, 5, 1 + Math.floor(index / 16))).toISOString().slice(0, 10);
    return entry(6 + (index % 16), 'Work', 'career', { date });
  });
  await seed(EMAIL, [entry(9, 'Tax return', 'money', { date: '2021-01-30' }), ...filler]);
  const page = await openPhone();
  await expectSynced(page);
  await restart(page);
  await openSlot(page, 9);
  await expect(button(page, 'Use Work')).toBeVisible();
  await expect(button(page, 'Use Tax return')).toHaveCount(0);
  await page.keyboard.type('tax');
  await expect(suggestions(page)).toHaveText([/^Tax return/]);
  await field(page).fill('tax return');
  await expect(radio(page, 'Money')).toBeChecked();
});

for (const count of [0, 20]) {
  test(`the editor works with ${count} segments`, async ({ openPhone, server }) => {
    const name = (index) => `Personal growth, learning and a very long tail of words ${index}`;
    const segments = Array.from({ length: count }, (_, index) => ({
      id: `s${index}`,
      name: name(index),
      colour: '#777777',
    }));
    expect((await setSegments(server, EMAIL, segments)).status).toBeLessThan(300);
    const page = await openPhone({ viewport: { width: 320, height: 568 } });
    await openSlot(page, 13);
    await expect(page.getByRole('radio', { name: /^Personal/ })).toHaveCount(count);
    await page.keyboard.type('Course');
    if (count > 0) await radio(page, name(19)).click();
    await expect(field(page)).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
    await closeWith(page, 'Save');
    await expectSlot(page, 13, count > 0 ? `Course, ${name(19)}` : 'Course');
  });
}

test('an entry whose segment has vanished keeps it when edited', async ({
  openPhone,
  seed,
  serverRecords,
}) => {
  await seed(EMAIL, [entry(9, 'Choir', 'spirit')]);
  const page = await openPhone();
  await expectSlot(page, 9, 'Choir');
  await openSlot(page, 9);
  await page.keyboard.type(' practice\n');
  await expect
    .poll(() => serverRecords(EMAIL, 'DiaryEntry'))
    .toContainEqual(expect.objectContaining({ text: 'Choir practice', segmentId: 'spirit' }));
});
