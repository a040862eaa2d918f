import {
  centreOf,
  closeWith,
  entry,
  expectEditorAt,
  expectSlot,
  field,
  NEXT,
  openSlot,
  radio,
  slowDisk,
  toast,
} from './support/diary';
import { button, EMAIL, expect, moveClock, openTab, slot, test } from './support/fixtures';

test('a slot opens with the caret at the end, and an hour on its empty slot', async ({
  openPhone,
  seed,
}) => {
  await seed(EMAIL, [entry(9, 'Gym')]);
  const page = await openPhone();
  await expectSlot(page, 9, 'Gym');
  await slot(page, 9).tap();
  await expect(field(page)).toBeFocused();
  await page.keyboard.type(' class');
  await expect(field(page)).toHaveValue('Gym class');
  await closeWith(page, 'Save');
  await button(page, 'Log 09:00').click();
  await expect(radio(page, 'Slot B')).toBeChecked();
});

test('"+" opens the current hour from anywhere, or the nearest row', async ({ openPhone }) => {
  const page = await openPhone();
  await button(page, 'Previous day').click();
  await openTab(page, 'Wheel');
  for (const [time, hour] of [
    ['13:20', 13],
    ['05:10', 5],
    ['23:30', 22],
  ]) {
    await moveClock(page, `2027-01-06T${time}`);
    await button(page, 'Log an hour').click();
    await expectEditorAt(page, hour);
    await expect(page.getByRole('dialog')).toContainText('Wed 6 Jan');
    await closeWith(page, 'Close');
    await expect(slot(page, hour)).toBeInViewport();
  }
});

test('four hours take one tap and typing, however slow the disk', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(11, 'Dentist')]);
  const page = await openPhone();
  await expectSlot(page, 11, 'Dentist');
  await slowDisk(page);
  await openSlot(page, 9);
  await page.keyboard.type('Gym\nEmails\nLunch\nWalk\n');
  await expectEditorAt(page, 14);
  await expect(field(page)).toBeFocused();
  await expect(field(page)).toHaveValue('');
  await closeWith(page, 'Close');
  for (const [hour, text] of [
    [9, 'Gym'],
    [10, 'Emails'],
    [11, 'Dentist'],
    [12, 'Lunch'],
    [13, 'Walk'],
  ]) {
    await expectSlot(page, hour, text);
  }
});

test('Return during composition does not save', async ({ openPhone }) => {
  const page = await openPhone();
  await openSlot(page, 9);
  const input = await page.context().newCDPSession(page);
  await input.send('Input.imeSetComposition', {
    text: 'かいぎ',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await input.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await input.send('Input.insertText', { text: '会議' });
  await expectEditorAt(page, 9);
  await expect(field(page)).toHaveValue('会議');
});

test('a double tap acts once, and touches nothing behind', async ({ openPhone, serverRecords }) => {
  const page = await openPhone();
  // Both taps are sent at once, as waiting between them would depend on the machine's speed.
  const doubleTap = async (name) => {
    const { x, y } = await centreOf(button(page, name));
    await button(page, name).hover();
    await page.mouse.dblclick(x, y);
  };
  await openSlot(page, 9);
  await field(page).fill('Gym');
  await doubleTap(NEXT);
  await expectEditorAt(page, 10);
  await doubleTap('Use Gym');
  await doubleTap(/^Undo/);
  await doubleTap(/^Redo/);
  await doubleTap(NEXT);
  await expectEditorAt(page, 11);
  await expect(field(page)).toBeFocused();
  await field(page).fill('Lunch');
  await doubleTap('Save');
  await expectSlot(page, 11, 'Lunch');
  await expect.poll(() => serverRecords(EMAIL, 'DiaryEntry')).toHaveLength(3);
});

test('a planned day is corrected, and Undo and Redo walk through it', async ({
  openPhone,
  seed,
}) => {
  await seed(EMAIL, [
    ...[9, 10, 11, 12].map((hour) => entry(hour, 'Work', 'career')),
    entry(13, 'Lunch'),
    entry(7, 'Walk', 'health'),
  ]);
  const page = await openPhone();
  await openSlot(page, 11);
  await expect(page.getByText('Only 11:00–12:00 is selected')).toBeVisible();
  await page.getByRole('switch', { name: 'All 4 hours' }).tap();
  await radio(page, 'Until 12:00').tap();
  await expect(page.getByText('Takes Work out of 12:00–13:00')).toBeVisible();
  await button(page, 'Save and next: 12:00').tap();

  // Its ends are those of "Work", so only the selection tells that it is a new entry.
  await button(page, 'Go to 10:00 slot A, Work').tap();
  await expect(field(page)).toHaveValue('Work');
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.insertText('Walk');
  await expect(page.getByText('Replaces Work')).toBeVisible();
  await page.keyboard.press('Enter');
  await radio(page, 'Fun').tap();
  await button(page, 'Undo this edit').tap();
  await expect(radio(page, 'Career')).toBeChecked();
  await button(page, 'Undo Walk').tap();
  await expectEditorAt(page, 10);
  await button(page, 'Redo Walk').tap();
  await expect(field(page)).toBeFocused();
  await closeWith(page, 'Close');
  await expectSlot(page, 10, 'Walk, Health');

  for (const name of ['Undo', 'Undo']) await button(page, name).tap();
  await expect(toast(page)).toContainText('Undid “Cleared 12:00–13:00: Work”');
  await expectSlot(page, 12, 'Work, Career');
  for (const name of ['Redo', 'Redo']) await button(page, name).tap();
  await expectSlot(page, 10, 'Walk, Health');
});

test('text over the limit is kept whole, and Save says how much to remove', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await openSlot(page, 9);
  await field(page).fill('😀'.repeat(239));
  await expect(page.getByText(/\d+ left/)).toBeHidden();
  await field(page).fill('😀'.repeat(270));
  await expect(page.getByText('10 left')).toBeVisible();
  await page.keyboard.insertText('x'.repeat(22));
  for (const save of ['Save', NEXT]) {
    await button(page, save).click();
    await expect(page.getByRole('alert')).toHaveText('Too long: remove 12 characters');
    await expect(field(page)).toHaveValue('😀'.repeat(270) + 'x'.repeat(22));
  }
  await field(page).fill('😀'.repeat(280));
  await closeWith(page, 'Save');
  await expect(slot(page, 9)).toHaveText('😀'.repeat(280));
});

test('any script is stored and shown as typed', async ({ openPhone, serverRecords }) => {
  const page = await openPhone();
  const texts = ['اجتماع الفريق', '会議 👩‍👩‍👧', '<b>"it\'s"</b> & \\', 'Cafe\u0301'];
  await openSlot(page, 9);
  for (const text of texts) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
  await closeWith(page, 'Close');
  for (const [index, text] of texts.entries()) await expect(slot(page, 9 + index)).toHaveText(text);
  await expect(slot(page, 9).getByText(texts[0])).toHaveCSS('direction', 'rtl');
  await expect
    .poll(async () => (await serverRecords(EMAIL, 'DiaryEntry')).map(({ text }) => text))
    .toEqual(texts);
});
