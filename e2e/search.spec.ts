import { shiftDate } from '@Core/calendar';
import { button, EMAIL, expect, expectAccessible, test } from './support/fixtures';

const swim = (daysFromToday: number) => ({
  entity: 'DiaryEntry',
  date: shiftDate('2027-01-06', daysFromToday),
  hour: 9,
  slot: 'A',
  text: 'Swim',
  segmentId: 'health',
});

test('plans come last, and a visit to a result keeps the query and the place', async ({
  openPhone,
  seed,
}) => {
  await seed(EMAIL, [swim(2), ...Array.from({ length: 30 }, (_, ago) => swim(-ago))]);
  const page = await openPhone();
  const query = page.getByRole('textbox', { name: 'Search entries' });
  const result = button(page, 'Swim, Health, Sun 20 Dec 2026, 09:00–10:00');
  const plan = button(page, 'Swim, Health, Planned for Fri 8 Jan 2027, 09:00–10:00');
  const scrollTo = (target) =>
    expect(async () => {
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, 300);
      await expect(target).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();

  await button(page, /Choose a date/).tap();
  await query.fill('swim');
  await expect(button(page, /^Swim/).first()).toHaveAccessibleName(/Wed 6 Jan/);
  await scrollTo(plan);
  await expectAccessible(page);
  await button(page, 'Show earlier').tap();
  await expect(plan).not.toBeInViewport();
  await scrollTo(plan);
  const place = await result.boundingBox();
  await result.tap();
  await expect(button(page, /20 Dec.*Choose a date/)).toBeVisible();

  await button(page, /Choose a date/).tap();
  await expect(query).toHaveValue('swim');
  await expect.poll(() => result.boundingBox()).toEqual(place);

  await page.keyboard.press('Escape');
  await button(page, 'Next day').tap();
  await button(page, /Choose a date/).tap();
  await expect(query).toHaveValue('');
  await page.keyboard.press('Escape');
  await button(page, 'Search').tap();
  await expect(query).toBeFocused();
  await expect(query).toHaveValue('swim');
});
