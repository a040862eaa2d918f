import {
  centreOf,
  entry,
  expectSlot,
  field,
  finger,
  radio,
  routine,
  seedTasks,
  writeEntry,
} from './support/diary';
import {
  button,
  EMAIL,
  expect,
  goOffline,
  moveClock,
  openTab,
  restart,
  slot,
  test,
} from './support/fixtures';

const title = (page) => button(page, /Choose a date/);

const NOTE = 'A long report '.repeat(20).trim();

const isCut = (text) =>
  text.evaluate(
    (one) => one.scrollWidth > one.clientWidth + 1 || one.scrollHeight > one.clientHeight + 1,
  );

const linesOf = (text) =>
  text.evaluate((one) =>
    Math.round(one.clientHeight / parseFloat(getComputedStyle(one).lineHeight)),
  );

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

test('tomorrow opens at its morning, and Today clears the tab bar below long entries', async ({
  openPhone,
  seed,
}) => {
  await seedTasks(seed, EMAIL, 'Book physio');
  await seed(EMAIL, [entry(19, NOTE), entry(20, `${NOTE}.`), entry(20, NOTE, null, { slot: 'B' })]);
  const page = await openPhone({ at: '2027-01-06T21:40' });
  await expectSlot(page, 19, NOTE);
  await restart(page);
  const current = button(page, /current hour/);
  const expectClear = () =>
    expect(async () => {
      const { y, height } = await current.boundingBox();
      expect(y + height).toBeLessThan((await button(page, 'Log an hour').boundingBox()).y);
      await expect(current).toBeInViewport({ ratio: 1 });
    }).toPass({ timeout: 10_000 });
  await expectClear();
  for (const back of ['Today', 'Previous day']) {
    await button(page, 'Next day').click();
    await expect(slot(page, 5)).toBeInViewport({ ratio: 1 });
    await button(page, back).click();
    await expectClear();
  }
});

test('a finger scrolls the task strip, even as it drifts, and a pull places a task', async ({
  openPhone,
  seed,
}) => {
  await seedTasks(seed, EMAIL, 'Book physio', 'Call the bank', 'Send proposal', 'Swim', 'Walk');
  const page = await openPhone({ at: '2027-01-06T06:20' });
  await restart(page);
  const touch = await finger(page);
  const flick = async (name, x, y) => {
    await button(page, name).click({ trial: true });
    const from = await centreOf(button(page, name));
    await Promise.all([touch.down(from), touch.moveTo({ x: from.x + x, y: from.y + y }, 1)]);
    return from;
  };
  const before = await flick('Send proposal', -60, 14);
  await touch.moveTo({ x: 80, y: before.y + 60 });
  await touch.up();
  await expect(button(page, 'Walk')).toBeInViewport({ ratio: 1 });

  await restart(page);
  await flick('Book physio', 20, 25);
  await touch.moveTo(await centreOf(slot(page, 6, 'B')), 2);
  await touch.up();
  await expectSlot(page, 6, 'Book physio, Health', 'B');
});

test('nothing of the grid shows in the notch around "+"', async ({ openPhone, seed }) => {
  await seed(
    EMAIL,
    [13, 14, 15, 16, 17, 18].map((hour) => entry(hour, 'Work', 'career')),
  );
  const page = await openPhone({ at: '2027-01-06T06:20' });
  const notch = () => page.screenshot({ clip: { x: 0, y: 844 - 60, width: 390, height: 60 } });
  await expectSlot(page, 17, 'Work, Career');
  const overEntries = await notch();
  await button(page, 'Previous day').click();
  await expectSlot(page, 17, 'empty');
  expect((await notch()).equals(overEntries)).toBe(true);
});

test('going through past days keeps the scroll position, and never mixes two days', async ({
  openPhone,
  seed,
}) => {
  await seed(
    EMAIL,
    [3, 4, 5, 6].map((day) => entry(18, `On the ${day}th`, null, { date: `2027-01-0${day}` })),
  );
  // A tall row that has scrolled off must not move the rest.
  await seed(EMAIL, [entry(5, NOTE, null, { date: '2027-01-05' })]);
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
    ['Previous day', 3],
    ['Next day', 4],
    ['Tuesday 5 January', 5],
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

test('any date is four taps away, with its dot close under it', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(13, 'Leap day', null, { date: '2020-02-29' })]);
  const page = await openPhone();
  await title(page).tap();
  await radio(page, '2020').tap();
  await radio(page, 'February').tap();
  const date = button(page, 'Saturday 29 February 2020');
  const [dot, number] = [date.getByLabel('Has entries'), date.getByText('29')];
  const apart = (await centreOf(dot)).y - (await centreOf(number)).y;
  expect(apart).toBeLessThan((await date.boundingBox()).height / 3);
  await date.tap();
  await expect(title(page)).toContainText('Sat 29 Feb 2020');
  await expectSlot(page, 13, 'Leap day');
});

test('a block is drawn whole, and its text and mark stay in view', async ({ openPhone, seed }) => {
  const hours = [6, 7, 8, 9, 10, 11];
  const WORK = 'Work on the long report';
  await seed(EMAIL, [
    ...hours.map((hour) => routine(hour, WORK, { segmentId: 'career' })),
    entry(7, NOTE, null, { slot: 'B' }),
  ]);
  const page = await openPhone({ at: '2027-01-06T06:20' });
  for (const hour of hours) await expectSlot(page, hour, `${WORK}, Career, routine`);
  const boxes = await Promise.all(hours.map((hour) => slot(page, hour).boundingBox()));
  for (const [row, box] of boxes.slice(1).entries()) {
    expect(box).toMatchObject({ y: boxes[row].y + boxes[row].height, width: boxes[0].width });
    expect(box.height).toBeGreaterThanOrEqual(44);
  }
  await expect(page.getByText(WORK)).toHaveCount(1);

  await slot(page, 9).evaluate((cell) => cell.scrollIntoView());
  const [text, mark] = [slot(page, 9).getByText(WORK), slot(page, 9).locator('[role=img] > *')];
  for (const part of [text, mark]) await expect(part).toBeInViewport({ ratio: 1 });
  const { x, width } = await text.boundingBox();
  expect(x + width).toBeLessThan((await mark.boundingBox()).x);
  await expect(slot(page, 10)).toHaveText('');
});

for (const width of [390, 320]) {
  test(`the longest entry, the date and the week show whole, ${width} wide`, async ({
    openPhone,
    seed,
  }) => {
    await seedTasks(seed, EMAIL, 'Book physio', 'Call the bank', 'Send proposal', 'Swim', 'Shop');
    await seed(EMAIL, [entry(13, NOTE, 'career'), entry(13, 'Podcast', null, { slot: 'B' })]);
    const page = await openPhone({ viewport: { width, height: 844 } });
    await expectSlot(page, 13, 'Podcast', 'B');
    const [text, cell, beside, below] = await Promise.all(
      [page.getByText(NOTE), slot(page, 13), slot(page, 13, 'B'), slot(page, 14)].map((one) =>
        one.boundingBox(),
      ),
    );
    expect(await isCut(page.getByText(NOTE))).toBe(false);
    expect(text.height).toBeLessThan(cell.height);
    expect(cell.width).toBeGreaterThan(1.5 * beside.width);
    expect(below.y).toBeGreaterThan(cell.y + cell.height);
    expect(await linesOf(page.getByText('Podcast'))).toBe(1);
    expect(await linesOf(page.getByText("Today's tasks"))).toBe(2);
    expect(await isCut(page.getByText("Today's tasks"))).toBe(false);

    await moveClock(page, '2027-09-29T13:00');
    const date = title(page).getByText('Wed 29 Sep');
    expect([await linesOf(date), await isCut(date)]).toEqual([1, false]);
    const weekdays = button(page, /^\w+day \d+ \w+$/);
    await expect(weekdays).toHaveCount(width === 390 ? 7 : 5);
    for (const day of await weekdays.all()) await expect(day).toBeInViewport({ ratio: 1 });
  });
}

test('a swipe turns the day, and Today comes back to the current hour', async ({ openPhone }) => {
  const page = await openPhone({ at: '2027-01-06T21:20' });
  const touch = await finger(page);
  for (const [from, to, day] of [
    [300, 100, 'Tomorrow'],
    [300, 100, 'In 2 days'],
    [100, 300, 'Tomorrow'],
  ]) {
    // Sent together, so that a slow machine does not turn the start into a long press.
    await Promise.all([touch.down({ x: from, y: 500 }), touch.moveTo({ x: 200, y: 505 }, 1)]);
    await touch.moveTo({ x: to, y: 530 });
    await touch.up();
    await expect(title(page)).toContainText(day);
  }
  await slot(page, 5).scrollIntoViewIfNeeded();
  await button(page, 'Today').click();
  await expect(button(page, /current hour/)).toBeInViewport({ ratio: 1 });
  await expect(field(page)).toBeHidden();
});

test('a search leads to the entry, offline', async ({ openPhone, seed }) => {
  await seed(EMAIL, [
    entry(22, 'Café with Zoë', 'friends', { date: '2021-03-09' }),
    entry(9, 'CAFE'),
    entry(10, 'Gym'),
  ]);
  const page = await openPhone();
  await goOffline(page);
  await title(page).tap();
  await page.getByRole('textbox', { name: 'Search entries' }).pressSequentially('afe');
  const results = page.getByRole('dialog').getByRole('button', { name: /:00–/ });
  await expect(results).toHaveText([/^CAFEWed 6 Jan 2027, 09:00/, /^Café with Zoë/]);
  await button(page, 'Café with Zoë, Friends, Tue 9 Mar 2021, 22:00–23:00').tap();
  await expectSlot(page, 22, 'Café with Zoë, Friends');
  await expect(slot(page, 22)).toBeInViewport({ ratio: 1 });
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
