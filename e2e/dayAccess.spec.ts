import {
  closeWith,
  entry,
  expectSlot,
  field,
  openSlot,
  radio,
  routine,
  seedTasks,
  setSegments,
} from './support/diary';
import { button, EMAIL, expect, expectAccessible, slot, test } from './support/fixtures';

const COLOURS = ['#000000', '#FFFFFF', '#777777', '#FF0000', '#0000FF', '#008A00'];

function smallTargets(page) {
  return page
    .locator('button, [role=radio], [role=tab], [role=checkbox], textarea')
    .evaluateAll((all) =>
      all
        .filter((one) => one.checkVisibility())
        .map((one) => ({ name: one.ariaLabel, box: one.getBoundingClientRect() }))
        .filter(
          ({ name, box }) =>
            !/^(Close|Leave)/.test(name) && Math.min(box.width, box.height) < 43.99,
        )
        .map(({ name }) => name),
    );
}

async function expectUsable(page) {
  await expectAccessible(page);
  expect(await smallTargets(page)).toEqual([]);
}

for (const [paperTone, width] of [
  ['cream', 390],
  ['dark', 320],
]) {
  test(`Day and its sheets are accessible on ${paperTone}, ${width} wide`, async ({
    openPhone,
    seed,
    server,
  }) => {
    await setSegments(
      server,
      EMAIL,
      COLOURS.map((colour, index) => ({ id: `s${index}`, name: `Area ${index}`, colour })),
    );
    await seedTasks(seed, EMAIL, 'Book physio');
    await seed(EMAIL, [
      { entity: 'Settings', paperTone, pulseReminder: false },
      routine(10, 'Commute', { slot: 'B' }),
      entry(11, 'Swim', null, { slot: 'B', otherTexts: ['Run'] }),
      ...[6, 7, 8].map((hour) => entry(hour, 'A long block of hours. '.repeat(4), 's4')),
      ...COLOURS.map((colour, index) => entry(9 + index, colour, `s${index}`)),
    ]);
    const page = await openPhone({ viewport: { width, height: 844 } });
    await expectSlot(page, 14, '#008A00, Area 5');
    await button(page, /by segment$/).click();
    await expectUsable(page);

    await openSlot(page, 11, 'B');
    await page.keyboard.type(' and sauna');
    await radio(page, 'Area 2').click();
    await button(page, 'Task').click();
    await expectUsable(page);
    await closeWith(page, 'Clear');
    await expectUsable(page);
    await button(page, 'Book physio').click();
    await expectUsable(page);
    await button(page, 'Cancel').click();
    await button(page, /Choose a date/).click();
    await expect(radio(page, 'January')).toBeChecked();
    await expectUsable(page);
    await page.getByRole('textbox', { name: 'Search entries' }).fill('#');
    await expect(button(page, /^#FF0000, Area 3/)).toBeVisible();
    await expectUsable(page);
  });
}

for (const [name, viewport] of [
  ['above a keyboard on a 320 by 568 phone', { width: 320, height: 568 - 260 }],
  ['at 200% zoom', { width: 390 / 2, height: 844 / 2 }],
]) {
  test(`the field and Save are in view at 22:00 ${name}`, async ({ openPhone, seed }) => {
    await seed(EMAIL, [entry(21, 'Read'), entry(22, 'Music', null, { slot: 'B' })]);
    const page = await openPhone({ at: '2027-01-06T22:10', viewport });
    await expectSlot(page, 21, 'Read');
    await button(page, 'Log an hour').click();
    await field(page).fill('A long day. '.repeat(23));
    for (const control of [field(page), button(page, 'Save'), button(page, /^Save and next/)]) {
      await expect(control).toBeInViewport({ ratio: 1 });
    }
    await radio(page, 'Fun').click();
    await closeWith(page, 'Save');
    await expect(slot(page, 22)).toHaveAccessibleName(/A long day\., Fun$/);
  });
}

test('an entry is logged by keyboard alone, and the focus comes back', async ({ openPhone }) => {
  const page = await openPhone();
  await slot(page, 9).focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(field(page)).toBeFocused();
  await page.keyboard.type('Gym');
  const tabTo = async (target) => {
    for (let presses = 0; presses < 20; presses++) {
      if (await target.evaluate((one) => one === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error('The Tab key did not get there');
  };
  await tabTo(radio(page, 'Health'));
  await page.keyboard.press('Space');
  await tabTo(button(page, 'Save'));
  await page.keyboard.press('Enter');
  await expectSlot(page, 9, 'Gym, Health', 'B');
  await expect(slot(page, 9, 'B')).toBeFocused();
});
