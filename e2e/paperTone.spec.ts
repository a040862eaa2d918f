import {
  button,
  EMAIL,
  expect,
  expectAccessible,
  openTab,
  restart,
  test,
} from './support/fixtures';
import { ACTIVE_PLAN, publish, SCORED_SEGMENTS, SNAPSHOT } from './support/platform';

const PAPER = { Cream: 'rgb(250, 244, 230)', White: 'rgb(255, 255, 255)', Dark: 'rgb(48, 51, 52)' };

const tone = (page, name) => page.getByRole('radio', { name });

/** The colour that is painted in the screen's left margin. */
const paperOf = (page) =>
  page.evaluate(() =>
    document
      .elementsFromPoint(1, 2)
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((colour) => colour !== 'rgba(0, 0, 0, 0)'),
  );

const expectPaper = (page, name) => expect.poll(() => paperOf(page)).toBe(PAPER[name]);

test('check 11: paper tone', async ({ openPhone }) => {
  const page = await openPhone();
  await expectPaper(page, 'Cream');
  await openTab(page, 'Account');
  await tone(page, 'Dark').click();
  for (const tab of ['Day', 'Week', 'Wheel', 'Account']) {
    await openTab(page, tab);
    await expectPaper(page, 'Dark');
  }
  for (const next of ['Routines', 'Add routine']) {
    await button(page, next).click();
    await expectPaper(page, 'Dark');
  }
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', '#303334');

  await restart(page);
  await expectPaper(page, 'Dark');
  await openTab(page, 'Account');
  await expect(tone(page, 'Dark')).toBeChecked();
});

test('a launch paints no frame in another tone', async ({ openPhone }) => {
  const page = await openPhone();
  await openTab(page, 'Account');
  await tone(page, 'Dark').click();
  await expectPaper(page, 'Dark');

  await page.addInitScript(() => {
    window.papers = new Set();
    const look = () => {
      const colours = document
        .elementsFromPoint(1, 2)
        .map((element) => getComputedStyle(element).backgroundColor);
      // Nothing is painted until the page has a body.
      if (document.body) window.papers.add(colours.find((colour) => colour !== 'rgba(0, 0, 0, 0)'));
      requestAnimationFrame(look);
    };
    requestAnimationFrame(look);
  });
  await restart(page);
  await expect.poll(() => page.evaluate(() => [...window.papers])).toEqual([PAPER.Dark]);
});

test('the page has its tone before the app has loaded', async ({ openPhone, seed }) => {
  await seed(EMAIL, [{ entity: 'Settings', paperTone: 'dark', pulseReminder: false }]);
  // A returning worker would answer for the bundle, which this test has to withhold.
  const page = await openPhone({ serviceWorkers: 'block' });
  await expectPaper(page, 'Dark');
  await page.route('**/_expo/**', (route) => route.abort());
  await page.reload();
  await expect(page.locator('#root')).toBeEmpty();
  await expectPaper(page, 'Dark');
});

test('Account, Wheel and Routines are accessible on a small phone', async ({
  openPhone,
  seed,
  server,
}) => {
  const subscription = { ...ACTIVE_PLAN, status: 'past_due' };
  await publish(server, { segments: SCORED_SEGMENTS, snapshot: SNAPSHOT, subscription });
  const routine = { entity: 'Routine', weekdays: [1], hour: 7, slot: 'A', active: true };
  await seed(EMAIL, [
    { ...routine, text: 'Breakfast', segmentId: 'health', createdAt: '2027-01-01T08:00:00Z' },
    { ...routine, text: `Run ${'far'.repeat(90)}`, createdAt: '2027-01-02T08:00:00Z' },
  ]);
  const page = await openPhone({ viewport: { width: 320, height: 900 } });
  const steps = [
    () => openTab(page, 'Account').then(() => tone(page, 'Dark').click()),
    () => openTab(page, 'Wheel'),
    () => openTab(page, 'Account').then(() => button(page, 'Routines').click()),
    () => button(page, /^Run/).click(),
  ];
  for (const step of steps) {
    await step();
    await expectPaper(page, 'Dark');
    await expectAccessible(page);
    const overflowing = await page.evaluate(() =>
      [...document.querySelectorAll('#root div')]
        .filter((element) => !element.closest('[inert]'))
        .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
        .map((element) => element.outerHTML.slice(0, 200)),
    );
    expect(overflowing).toEqual([]);
  }
});
