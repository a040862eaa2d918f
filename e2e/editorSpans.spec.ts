import { closeWith, entry, expectSlot, field, openSlot, radio } from './support/diary';
import { button, EMAIL, expect, expectAccessible, slot, test } from './support/fixtures';

const work = [9, 10, 11, 12].map((hour) => entry(hour, 'Work', 'career'));

test('"Until…" saves eight hours, says what goes, and is undone at once', async ({
  openPhone,
  seed,
}) => {
  await seed(EMAIL, work);
  const page = await openPhone({ viewport: { width: 390, height: 500 }, reducedMotion: 'reduce' });
  await openSlot(page, 9);
  await field(page).fill('Home');
  await radio(page, 'Family').click();
  await button(page, 'Until…').click();
  await expect(button(page, 'Until 17:00')).toBeInViewport({ ratio: 1 });
  await button(page, 'Until 17:00').click();
  await expect(page.getByRole('dialog')).toContainText('09:00–17:00');
  await expect(page.getByText('Replaces 4 hours of Work')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Clear')).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);
  await closeWith(page, 'Save 8 hours');
  for (const hour of [9, 16]) await expectSlot(page, hour, 'Home, Family');
  await expectSlot(page, 17, 'empty');
  await button(page, 'Undo').click();
  await expectSlot(page, 12, 'Work, Career');
  await expectSlot(page, 16, 'empty');
});

test('any hour of a run offers the whole of it, to move or to clear', async ({
  openPhone,
  seed,
}) => {
  await seed(EMAIL, [...work, entry(13, 'Lunch')]);
  const page = await openPhone();
  await openSlot(page, 11);
  await button(page, 'All of 09:00–13:00').click();
  await closeWith(page, 'Move');
  await slot(page, 10).click();
  await expectSlot(page, 9, 'Lunch');
  await expectSlot(page, 13, 'Work, Career');

  await openSlot(page, 13);
  await button(page, 'All of 10:00–14:00').click();
  await closeWith(page, 'Clear');
  for (const hour of [10, 11, 12, 13]) await expectSlot(page, hour, 'empty');
  await expectSlot(page, 9, 'Lunch');
});
