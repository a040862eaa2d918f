import {
  closeWith,
  entry,
  expectEditorAt,
  expectSlot,
  field,
  openSlot,
  radio,
  writeEntry,
  YESTERDAY,
} from './support/diary';
import { button, EMAIL, expect, slot, test } from './support/fixtures';

const toast = (page) => page.getByRole('status').filter({ has: button(page, 'Dismiss') });

test('Day offers Undo for what was replaced, and not for a new entry', async ({ openPhone }) => {
  const page = await openPhone();
  await writeEntry(page, 9, 'Gym', 'Health');
  await expect(toast(page)).toBeHidden();
  await writeEntry(page, 9, 'Swim', 'Fun');
  await button(page, 'Undo').click();
  await expectSlot(page, 9, 'Gym, Health');
  await expect(toast(page)).toContainText('Undid “Saved 09:00: Swim”');
  await button(page, 'Redo').click();
  await expectSlot(page, 9, 'Swim, Fun');
});

test('the header undoes one change after another, and says which', async ({ openPhone }) => {
  const page = await openPhone();
  const sheet = page.getByRole('dialog');
  await openSlot(page, 9);
  await expect(button(page, 'Undo')).toBeDisabled();
  await page.keyboard.type('Gym\nEmails\n');
  await button(page, 'Go to 09:00').click();
  await radio(page, 'Health').click();
  await button(page, 'Go to 10:00').click();
  await button(page, 'Empty the field').click();
  await expect(field(page)).toHaveValue('');
  await expect(field(page)).toBeFocused();

  for (const [said, hour, text] of [
    ['Replaced the text', 10, 'Emails'],
    ['Recoloured 09:00: Gym', 9, 'Gym'],
    ['Saved 10:00: Emails', 10, ''],
  ]) {
    await button(page, 'Undo').click();
    await expect(sheet).toContainText(`Undid “${said}”`);
    await expectEditorAt(page, hour);
    await expect(field(page)).toHaveValue(text);
    await expect(field(page)).toBeFocused();
    await expect(toast(page)).toBeHidden();
  }
  await closeWith(page, 'Close');
  await expectSlot(page, 9, 'Gym');
  await expectSlot(page, 10, 'empty');
});

test('undoing a move from the editor leaves the typing where it is', async ({
  openPhone,
  seed,
}) => {
  await seed(EMAIL, [entry(6, 'Run')]);
  const page = await openPhone();
  await openSlot(page, 6);
  await closeWith(page, 'Move');
  await slot(page, 9).click();
  await expectSlot(page, 9, 'Run');
  await openSlot(page, 11);
  await page.keyboard.type('Team ');
  await button(page, 'Undo').click();
  await page.keyboard.type('call');
  await closeWith(page, 'Save');
  await expectSlot(page, 6, 'Run');
  await expectSlot(page, 9, 'empty');
  await expectSlot(page, 11, 'Team call');
});

test('Clear is undone with the sheet closed, along with what was in the field', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await writeEntry(page, 9, 'Gym', 'Health');
  await openSlot(page, 9);
  await page.keyboard.type(' and sauna');
  await closeWith(page, 'Clear');
  await expectSlot(page, 9, 'empty');
  await button(page, 'Undo').click();
  await expectSlot(page, 9, 'Gym and sauna, Health, draft');
  await openSlot(page, 9);
  await button(page, 'Discard draft').click();
  await expect(field(page)).toHaveValue('Gym');
});

test('a one-tap save is undone back to the typed letters', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(9, 'Emails', 'career', { date: YESTERDAY })]);
  const page = await openPhone();
  await openSlot(page, 9);
  await page.keyboard.type('Em');
  await button(page, 'Use Emails').click();
  await expectEditorAt(page, 10);
  await button(page, 'Undo').click();
  await expectEditorAt(page, 9);
  await expect(field(page)).toHaveValue('Em');
  await closeWith(page, 'Close');
  await expectSlot(page, 9, 'Em, draft');
});
