import {
  closeWith,
  entry,
  expectEditorAt,
  expectSlot,
  field,
  openSlot,
  radio,
  routine,
  writeEntry,
} from './support/diary';
import {
  button,
  EMAIL,
  expect,
  expectBadge,
  goOffline,
  moveClock,
  openTab,
  restart,
  slot,
  test,
} from './support/fixtures';

const title = (page) => button(page, /Choose a date/);

test('today opens at the current hour, which follows the clock', async ({ openPhone }) => {
  const page = await openPhone({ at: '2027-01-06T20:40' });
  const current = button(page, /current hour/);
  await expect(current).toHaveText('20:00');
  await expect(current).toBeInViewport({ ratio: 1 });
  await moveClock(page, '2027-01-06T21:00');
  await expect(current).toHaveText('21:00');
  await moveClock(page, '2027-01-07T06:10');
  await expect(title(page)).toContainText('TodayThu 7 January');
  await expect(current).toBeInViewport({ ratio: 1 });
});

test('the grid stays where it was under another tab and a full page', async ({ openPhone }) => {
  const page = await openPhone({ at: '2027-01-06T20:40' });
  await expect(slot(page, 20)).toBeInViewport({ ratio: 1 });
  const before = await slot(page, 20).boundingBox();
  await openTab(page, 'Account');
  await button(page, 'Routines').click();
  await button(page, 'Add routine').click();
  await expect(button(page, 'Save')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Save')).toBeHidden();
  await button(page, 'Back').click();
  await openTab(page, 'Day');
  await expect.poll(() => slot(page, 20).boundingBox()).toEqual(before);
});

test('an editor left open past midnight saves to the day it was on', async ({ openPhone }) => {
  const page = await openPhone({ at: '2027-01-06T23:58' });
  await openSlot(page, 21);
  await page.keyboard.type('Read');
  await moveClock(page, '2027-01-09T00:01');
  await page.keyboard.type('\nSleep\n');
  await button(page, 'Wednesday 6 January').click();
  await expectSlot(page, 21, 'Read');
  await expectSlot(page, 22, 'Sleep');
});

test('catching up counts the empty hours, and opens the first', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(9, 'Report'), entry(14, 'Planned')]);
  const page = await openPhone();
  await button(page, '3 hours to catch up').click();
  await expectEditorAt(page, 10);
  await page.keyboard.type('Emails\nCalls\n');
  await closeWith(page, 'Close');
  await button(page, '1 hour to catch up').click();
  await page.keyboard.type('Lunch');
  await closeWith(page, 'Save');
  await expect(button(page, /to catch up/)).toBeHidden();
});

test('changing day keeps the scroll position, and never mixes two days', async ({
  openPhone,
  seed,
}) => {
  await seed(
    EMAIL,
    [4, 5, 6, 7].map((day) => entry(18, `On the ${day}th`, null, { date: `2027-01-0${day}` })),
  );
  const page = await openPhone();
  await expectSlot(page, 18, 'On the 6th');
  await slot(page, 22).scrollIntoViewIfNeeded();
  const before = await slot(page, 18).boundingBox();
  await page.evaluate(() => {
    const text = (label) => document.querySelector(`[aria-label*="${label}"]`).textContent;
    window.seen = new Set();
    const note = () =>
      window.seen.add(`${text('Choose a date').match(/(\d) Jan/)[1]}|${text('18:00 slot A')}`);
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  for (const [name, day] of [
    ['Monday 4 January', 4],
    ['Next day', 5],
    ['Thursday 7 January', 7],
    ['Today', 6],
  ]) {
    await button(page, name).click();
    await expectSlot(page, 18, `On the ${day}th`);
    expect(await slot(page, 18).boundingBox()).toEqual(before);
  }
  const seen = await page.evaluate(() => [...window.seen]);
  expect(seen.length).toBeGreaterThanOrEqual(4);
  expect(seen.filter((pair) => !/^(\d)\|(On the \1th)?$/.test(pair))).toEqual([]);
});

test('any date is four taps away', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(13, 'Leap day', null, { date: '2020-02-29' })]);
  const page = await openPhone();
  await title(page).tap();
  await radio(page, '2020').tap();
  await radio(page, 'February').tap();
  await button(page, 'Saturday 29 February 2020').tap();
  await expect(title(page)).toContainText('Sat 29 Feb 2020');
  await expectSlot(page, 13, 'Leap day');
});

test('long text takes two lines, and the bar names the segments', async ({ openPhone, seed }) => {
  await seed(EMAIL, [
    entry(9, 'A long report '.repeat(19), 'career'),
    entry(10, 'Calls', 'career'),
    entry(11, 'Gym', 'health'),
    entry(12, 'Bus'),
  ]);
  const page = await openPhone();
  await expectSlot(page, 12, 'Bus');
  await expect(slot(page, 9).getByText('A long')).toHaveCSS('-webkit-line-clamp', '2');
  expect((await slot(page, 9).boundingBox()).height).toBe(
    (await slot(page, 13).boundingBox()).height,
  );
  await button(page, 'Slots by segment').click();
  await expect(page.getByText(/^(Health|Career|No segment) \d$/)).toHaveText([
    'Health 1',
    'Career 2',
    'No segment 1',
  ]);
});

for (const [timezoneId, at, days] of [
  ['America/Los_Angeles', '2027-03-13T23:30', ['Sat 13 March', 'Sun 14 March', 'Mon 15 March']],
  ['Pacific/Auckland', '2027-04-03T00:30', ['Sat 3 April', 'Sun 4 April', 'Mon 5 April']],
]) {
  test(`dates hold across daylight saving in ${timezoneId}`, async ({
    openPhone,
    serverRecords,
  }) => {
    const page = await openPhone({ timezoneId, at });
    await writeEntry(page, 9, 'Gym');
    for (const day of days) {
      await expect(title(page)).toContainText(day);
      await button(page, 'Next day').click();
    }
    await expect
      .poll(() => serverRecords(EMAIL, 'DiaryEntry'))
      .toMatchObject([{ date: at.slice(0, 10), hour: 9 }]);
  });
}

test('a routine’s fill loses its mark when edited, and stays away when cleared', async ({
  openPhone,
  seed,
}) => {
  await seed(EMAIL, [routine(7, 'Breakfast'), routine(8, 'Commute')]);
  const page = await openPhone();
  await expectSlot(page, 7, 'Breakfast, routine');
  await goOffline(page);
  await button(page, 'Previous day').click();
  await expectSlot(page, 7, 'Breakfast, routine');
  await expectBadge(page, 'offline');
  await writeEntry(page, 7, 'Brunch');
  await openSlot(page, 8);
  await closeWith(page, 'Clear');
  await restart(page);
  await button(page, 'Previous day').click();
  await expectSlot(page, 7, 'Brunch');
  await expectSlot(page, 8, 'empty');
});

test('"Make routine" saves the entry, and opens the routine prefilled', async ({
  openPhone,
  serverRecords,
}) => {
  const page = await openPhone();
  await openSlot(page, 18, 'B');
  await page.keyboard.type('Choir');
  await radio(page, 'Fun').click();
  await button(page, 'Make routine').click();
  await expect(field(page)).toBeHidden();
  await expect(page.getByRole('textbox')).toHaveValue('Choir');
  await button(page, 'Save').click();
  await expectSlot(page, 18, 'Choir, Fun', 'B');
  await expect
    .poll(() => serverRecords(EMAIL, 'Routine'))
    .toMatchObject([{ text: 'Choir', weekdays: [3], hour: 18, slot: 'B', segmentId: 'fun' }]);
});
