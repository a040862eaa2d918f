import {
  centreOf,
  closeWith,
  entry,
  expectEditorAt,
  expectSlot,
  field,
  openSlot,
  radio,
  slowDisk,
  writeEntry,
} from './support/diary';
import {
  button,
  EMAIL,
  expect,
  expectBadge,
  expectSynced,
  goOffline,
  moveClock,
  openTab,
  slot,
  test,
} from './support/fixtures';

test('one tap opens a slot with the caret at the end', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(9, 'Gym')]);
  const page = await openPhone();
  await expectSlot(page, 9, 'Gym');
  await slot(page, 9).tap();
  await expect(field(page)).toBeFocused();
  await page.keyboard.type(' class');
  await expect(field(page)).toHaveValue('Gym class');
});

test('an hour opens its first empty slot', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(9, 'Gym')]);
  const page = await openPhone();
  await expectSlot(page, 9, 'Gym');
  await button(page, 'Log 09:00').click();
  await expectEditorAt(page, 9);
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
    await expect(page.getByRole('dialog')).toContainText('Wed 6 January');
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

test('"Save and next" closes after the last empty hour', async ({ openPhone }) => {
  const page = await openPhone();
  await openSlot(page, 21);
  await field(page).fill('Read');
  await button(page, 'Save and next').tap();
  await expectEditorAt(page, 22);
  await expect(field(page)).toBeFocused();
  await page.keyboard.type('Sleep\n');
  await expect(field(page)).toBeHidden();
  await expectSlot(page, 22, 'Sleep');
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

test('a double tap saves once, and touches nothing behind', async ({
  openPhone,
  serverRecords,
}) => {
  const page = await openPhone();
  // Both taps are sent at once, as waiting between them would depend on the machine's speed.
  const doubleTap = async (name) => {
    const { x, y } = await centreOf(button(page, name));
    await button(page, name).hover();
    await page.mouse.dblclick(x, y);
  };
  await openSlot(page, 9);
  await field(page).fill('Gym');
  await doubleTap('Save and next');
  await expectEditorAt(page, 10);
  await doubleTap('Same as 09:00');
  await expectEditorAt(page, 11);
  await expect(field(page)).toBeFocused();
  await field(page).fill('Lunch');
  await doubleTap('Save');
  await expectSlot(page, 11, 'Lunch');
  await expect.poll(() => serverRecords(EMAIL, 'DiaryEntry')).toHaveLength(3);
});

test('the strip and A/B save as they go', async ({ openPhone }) => {
  const page = await openPhone();
  await openSlot(page, 9);
  await page.keyboard.type('Gym');
  await radio(page, 'Health').click();
  await radio(page, 'Slot B').click();
  await page.keyboard.type('Podcast');
  await button(page, 'Go to 11:00').click();
  await page.keyboard.type('Call');
  await button(page, 'Go to 09:00').click();
  await expect(field(page)).toHaveValue('Podcast');
  const marks = button(page, 'Go to 09:00').locator('div:empty');
  await expect(marks.first()).toHaveCSS('background-color', 'rgb(127, 209, 160)');
  await closeWith(page, 'Close');
  await expectSlot(page, 9, 'Gym, Health');
  await expectSlot(page, 9, 'Podcast', 'B');
  await expectSlot(page, 11, 'Call', 'B');
});

test('a slot left unchanged writes nothing', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(9, 'Gym', 'health')]);
  const page = await openPhone();
  await expectSlot(page, 9, 'Gym, Health');
  await expectSynced(page);
  await goOffline(page);
  await openSlot(page, 9);
  await button(page, 'Go to 10:00').click();
  await button(page, 'Go to 09:00').click();
  await page.keyboard.type('  ');
  await closeWith(page, 'Save');
  await writeEntry(page, 12, 'Lunch');
  await expectBadge(page, '1 pending');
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
  for (const save of ['Save', 'Save and next', 'Go to 10:00']) {
    await button(page, save).click();
    await expect(page.getByRole('alert')).toHaveText('Too long: remove 12 characters');
    await expect(field(page)).toHaveValue('😀'.repeat(270) + 'x'.repeat(22));
  }
  await field(page).fill('😀'.repeat(280));
  await closeWith(page, 'Save');
  await expect(slot(page, 9)).toHaveText('😀'.repeat(280));
});

for (const [width, height, first] of [
  [390, 844, 9],
  [390, 500, 10],
  [320, 568, 9],
]) {
  test(`at ${width}×${height} the strip stays under the finger, and no line is sliced`, async ({
    openPhone,
    seed,
  }) => {
    await seed(EMAIL, [
      entry(9, 'Gym'),
      entry(10, 'Physio for my back, twice a day. '.repeat(8).trim()),
    ]);
    const page = await openPhone({ viewport: { width, height }, reducedMotion: 'reduce' });
    await openSlot(page, first);
    await button(page, 'Go to 11:00').hover();
    const places = () =>
      Promise.all(['Undo', 'Go to 11:00'].map((name) => centreOf(button(page, name))));
    const before = await places();
    for (const hour of [11, 10, 9, 10]) {
      await button(page, `Go to ${String(hour).padStart(2, '0')}:00`).tap();
      await expectEditorAt(page, hour);
      expect(await places()).toEqual(before);
    }
    const lines = await field(page).evaluate(
      (box) => box.clientHeight / parseFloat(getComputedStyle(box).lineHeight),
    );
    expect(lines).toBeGreaterThanOrEqual(7);
    expect(lines % 1).toBe(0);
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  });
}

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
