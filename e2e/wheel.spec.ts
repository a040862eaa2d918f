import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  leaveAndReturn,
  moveClock,
  openTab,
  restart,
  test,
} from './support/fixtures';
import { ACTIVE_PLAN, publish, SCORED_SEGMENTS, SNAPSHOT } from './support/platform';

const chart = (page) => page.getByRole('img', { name: /^Wheel of Life chart/ });
const rows = (page, name = 'Scores') => page.getByRole('list', { name }).getByRole('listitem');

async function openWheel(page) {
  await openTab(page, 'Wheel');
  return page;
}

test('check 10: offline wheel', async ({ openPhone, server }) => {
  await publish(server, { segments: SCORED_SEGMENTS, snapshot: SNAPSHOT });
  const page = await openWheel(await openPhone());
  await expect(page.getByText(/^Last fetched 6 Jan 2027, 13:2\d$/)).toBeVisible();
  await expect(page.getByText('as of')).toBeHidden();

  await goOffline(page);
  await moveClock(page, '2027-01-07T09:00');
  await restart(page);
  await openWheel(page);
  await expect(page.getByText(/as of 6 Jan 2027, 13:2\d$/)).toBeVisible();
  await expect(chart(page)).toHaveAccessibleName(/Health: 7 out of 10.*Growth: 0 out of 10/);
  await expect(rows(page).first()).toContainText('Health7/10');
  await expect(page.getByText(SNAPSHOT.summary)).toBeVisible();
  await expectAccessible(page);

  await goOnline(page);
  await expect(page.getByText('Last fetched 7 Jan 2027')).toBeVisible();
  await expect(page.getByText('as of')).toBeHidden();
});

test('with no cache it says "Connect to load your wheel"', async ({ openPhone }) => {
  const prepare = (page) => page.context().route('**/wheel/*', (route) => route.abort());
  const page = await openWheel(await openPhone({ prepare }));
  await expect(page.getByText('Connect to load your wheel')).toBeVisible();
  await expectAccessible(page);
  await page.context().unroute('**/wheel/*');
  await button(page, 'Retry').click();
  await expect(chart(page)).toBeVisible();
});

test('a part that cannot be fetched marks only itself as out of date', async ({ openPhone }) => {
  const page = await openWheel(await openPhone());
  await expect(chart(page)).toBeVisible();
  await page.context().route('**/subscription', (route) => route.fulfill({ status: 503 }));
  await moveClock(page, '2027-01-07T09:00');
  await button(page, 'Refresh').click();
  await expect(page.getByText('Last fetched 7 Jan 2027')).toBeVisible();
  await expect(page.getByText('Could not refresh')).toBeHidden();
  await openTab(page, 'Account');
  await expect(page.getByText(/as of 6 Jan 2027/i)).toBeVisible();
});

test('a new account has eight segments and no invented score', async ({ openPhone }) => {
  const page = await openWheel(await openPhone());
  await expect(rows(page)).toHaveText(Array(8).fill(/Not scored yet$/));
  await expect(page.getByText('No annual snapshot yet')).toBeVisible();
});

test('the snapshot keeps the score of a segment that has gone', async ({ openPhone, server }) => {
  await publish(server, { segments: [SCORED_SEGMENTS[1]], snapshot: SNAPSHOT });
  const page = await openWheel(await openPhone());
  await expect(page.getByRole('heading', { name: 'Annual snapshot 2026' })).toBeVisible();
  await expect(rows(page, 'Annual snapshot')).toHaveText(['Career7/10', 'Health5/10']);
  await expect(page.getByText('1 score is for a segment that has left your wheel')).toBeVisible();
});

test('scores refresh on request, on foreground and on launch', async ({ openPhone, server }) => {
  const page = await openWheel(await openPhone());
  await expect(chart(page)).toBeVisible();
  const ways = [
    () => button(page, 'Refresh').click(),
    () => leaveAndReturn(page),
    () => restart(page).then(() => openWheel(page)),
  ];
  for (const [score, refresh] of ways.entries()) {
    await publish(server, { segments: [{ ...SCORED_SEGMENTS[0], score }] });
    await refresh();
    await expect(rows(page)).toHaveText([`Health${score}/10`]);
  }
});

test('"subscribe on the web" shows only without a plan, and never on Day', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone();
  const note = page.getByText('subscribe on the web');
  await expect(button(page, 'Log an hour')).toBeEnabled();
  await expect(note).toHaveCount(0);
  await openWheel(page);
  await expect(note).toBeVisible();

  for (const status of ['active', 'cancelled', 'trialing', 'none', 'past_due']) {
    await publish(server, { subscription: { ...ACTIVE_PLAN, status } });
    await button(page, 'Refresh').click();
    await expect(note).toBeVisible({ visible: ['none', 'cancelled'].includes(status) });
  }
});

test('ordinary names are whole around a small wheel', async ({ openPhone, server }) => {
  const names = [
    'Career & Work',
    'Personal Growth',
    'Relationships',
    'Physical Environment',
    'Fun & Recreation',
    'Health & Wellbeing',
    'Community',
    'Spirituality',
  ];
  await publish(server, {
    segments: names.map((name, index) => ({ ...SCORED_SEGMENTS[index], name })),
  });
  const page = await openWheel(await openPhone({ viewport: { width: 320, height: 568 } }));
  const labels = chart(page).locator('> div');
  await expect(labels).toHaveText(names);
  const isCut = (all) =>
    all.some(
      ({ scrollWidth, clientWidth, offsetHeight, textContent }) =>
        scrollWidth > clientWidth || offsetHeight > 16 * textContent.split('\n').length,
    );
  expect(await labels.evaluateAll(isCut)).toBe(false);
});

test('any number of segments fits a small phone', async ({ openPhone, server }) => {
  const page = await openWheel(await openPhone({ viewport: { width: 320, height: 568 } }));
  await expect(chart(page)).toBeVisible();
  for (const count of [1, 2, 8, 11, 12, 20, 0]) {
    const segments = Array.from({ length: count }, (_, index) => ({
      ...SCORED_SEGMENTS[index % 8],
      id: `segment-${index}`,
      name: 'Personal development and lifelong learning',
      ...(index % 3 === 1 && { score: null }),
    }));
    await publish(server, { segments });
    await button(page, 'Refresh').click();
    await expect(rows(page)).toHaveCount(count);

    const labels = await chart(page)
      .locator('> div')
      .evaluateAll((all) => all.map((label) => label.getBoundingClientRect().toJSON()));
    expect(labels).toHaveLength(count);
    expect(labels.filter(({ left, right }) => left < 0 || right > 320)).toEqual([]);
  }
  await expect(page.getByText('No segments yet')).toBeVisible();
});
