import { centreOf, fillDisk, routine, toast } from './support/diary';
import { button, EMAIL, expect, openTab } from './support/fixtures';
import { field, radio, shown, test } from './support/planning';

/** Two taps of a finger on one spot. The second comes as soon as the screen has changed. */
async function tapTwice(page, name) {
  const target = button(page, name);
  await target.click({ trial: true });
  const spot = await centreOf(target);
  const watch = await target.evaluateHandle(
    (element, { x, y }) => ({
      done: new Promise((resolve) => {
        const observer = new MutationObserver(() => {
          const under = document.elementFromPoint(x, y);
          if (element.contains(under)) return;
          observer.disconnect();
          // By then the screen beneath takes taps again.
          requestAnimationFrame(() =>
            setTimeout(() => resolve(document.elementFromPoint(x, y).click()), 20),
          );
        });
        observer.observe(document.body, { childList: true, subtree: true });
      }),
    }),
    spot,
  );
  await page.touchscreen.tap(spot.x, spot.y);
  await watch.evaluate(({ done }) => done);
}

async function deleteRun(page) {
  await button(page, /^Edit task Run/).click();
  await button(page, 'Delete').click();
  await expect(toast(page)).toContainText('Deleted “Run”');
}

async function expectToastBetween(page, above, below) {
  await below.waitFor();
  await expect(async () => {
    const [top, middle, bottom] = await Promise.all(
      [above, toast(page), below].map((part) => part.boundingBox()),
    );
    expect(middle.y).toBeGreaterThanOrEqual(top.y + top.height);
    expect(middle.y + middle.height).toBeLessThanOrEqual(bottom.y);
  }).toPass({ timeout: 10_000 });
}

test('a toast keeps clear of the controls of a tab, a page and a sheet', async ({
  openWeek,
  seed,
}) => {
  await seed(EMAIL, [routine(7, 'Swim')]);
  const page = await openWeek({ viewport: { width: 320, height: 568 } });
  await deleteRun(page);
  await expectToastBetween(page, button(page, 'Pulse'), button(page, 'Log an hour'));

  await openTab(page, 'Account');
  for (const name of [/^Routines/, /Swim/, /^Delete/]) await button(page, name).last().click();
  await expect(page.getByText('No routines yet')).toBeVisible();
  await expectToastBetween(page, button(page, 'Back'), button(page, 'Add routine'));
  await button(page, 'Back').click();

  await button(page, 'Log an hour').click();
  await field(page, 'Entry').fill('Gym');
  for (const name of ['Save', /^Sync: /]) await button(page, name).click();
  await expectToastBetween(page, button(page, 'Close'), page.getByRole('dialog'));
});

test('opening the Slot editor takes the toast away', async ({ openWeek }) => {
  const page = await openWeek();
  await deleteRun(page);
  await button(page, 'Log an hour').click();
  await expect(field(page, 'Entry')).toBeFocused();
  expect(await page.getByText('Deleted “Run”').count()).toBe(0);
  await button(page, 'Close').click();
  await expect(field(page, 'Entry')).toBeHidden();
  expect(await toast(page).count()).toBe(0);
});

test('the second half of a double tap never reaches the next screen', async ({ openWeek }) => {
  const page = await openWeek();
  const expectWeekAlone = async () => {
    await expect(page.getByRole('tab', { name: 'Week', selected: true })).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  await tapTwice(page, 'Add goal');
  await expect(page.getByRole('radio', { checked: true })).toBeHidden();
  await field(page, 'Title').fill('Read more');
  await tapTwice(page, 'Save');
  await expect(shown(page, 'Read more')).toBeVisible();
  await expectWeekAlone();

  await tapTwice(page, /^Edit task Run/);
  await tapTwice(page, 'Delete');
  await expect(toast(page)).toContainText('Deleted “Run”');
  await expectWeekAlone();

  await tapTwice(page, 'Pulse');
  await radio(page, 'Energy 4').click();
  await tapTwice(page, 'Submit');
  await expect(button(page, 'Edit pulse')).toBeVisible();
  await expectWeekAlone();
});

test('a quick tap elsewhere counts', async ({ openWeek }) => {
  const page = await openWeek();
  const spots = await Promise.all(
    ['Wheel', 'Account'].map((name) => centreOf(page.getByRole('tab', { name }))),
  );
  await openTab(page, 'Day');
  for (const { x, y } of spots) await page.touchscreen.tap(x, y);
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('a full disk is reported in plain words', async ({ openWeek, faults }) => {
  const page = await openWeek();
  await fillDisk(page);
  await page.getByRole('checkbox', { name: 'Stretch' }).click();
  await expect(
    shown(page, 'Not saved: this phone could not store it. Free some space and try again.'),
  ).toBeVisible();
  // The database's worker reports it to the browser too.
  expect(faults.splice(0).filter((fault) => !fault.includes('No space left'))).toEqual([]);
});
