import {
  centreOf,
  closeWith,
  entry,
  expectEditorAt,
  expectSlot,
  field,
  fillDisk,
  finger,
  freeDisk,
  openSlot,
  radio,
  writeEntry,
  YESTERDAY,
} from './support/diary';
import {
  button,
  EMAIL,
  expect,
  expectSynced,
  leaveAndReturn,
  restart,
  slot,
  test,
} from './support/fixtures';

const LATER = '2030-01-01T00:00:00Z';

const WAYS_OUT = {
  'the backdrop': (page) => button(page, 'Close').click(),
  Back: (page) => page.goBack(),
  Escape: (page) => page.keyboard.press('Escape'),
  async 'a swipe'(page) {
    const touch = await finger(page);
    const start = await centreOf(page.getByRole('dialog').getByRole('heading'));
    await touch.down(start);
    await touch.moveTo({ x: start.x, y: start.y + 200 });
    await touch.up();
  },
  async 'the app being killed'(page) {
    // The database answers in order, so once another read has returned the draft is on disk.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await page.waitForResponse(/sync\/pull/, { timeout: 40_000 });
    await restart(page);
  },
};

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`${way} keeps typed text as a draft`, async ({ openPhone, serverRecords }) => {
    const page = await openPhone();
    await expectSynced(page);
    await openSlot(page, 9);
    await page.keyboard.type('Half a thought ');
    await radio(page, 'Growth').click();
    await leave(page);
    await expectSlot(page, 9, 'Half a thought, Growth, draft');
    await openSlot(page, 9);
    await expect(field(page)).toHaveValue('Half a thought ');
    await expect(radio(page, 'Growth')).toBeChecked();
    expect(await serverRecords(EMAIL, 'DiaryEntry')).toEqual([]);
  });
}

test('a draft can be discarded, and that undone', async ({ openPhone }) => {
  const page = await openPhone();
  await writeEntry(page, 9, 'Gym');
  await openSlot(page, 9);
  await page.keyboard.type(' and sauna');
  await closeWith(page, 'Close');
  await openSlot(page, 9);
  await button(page, 'Discard draft').click();
  await expect(field(page)).toHaveValue('Gym');
  await button(page, 'Undo').click();
  await expect(field(page)).toHaveValue('Gym and sauna');
  await button(page, 'Discard draft').click();
  await closeWith(page, 'Close');
  await expectSlot(page, 9, 'Gym');
});

test('moving on skips an hour that holds a draft', async ({ openPhone }) => {
  const page = await openPhone();
  await openSlot(page, 10);
  await page.keyboard.type('Unfinished');
  await closeWith(page, 'Close');
  await openSlot(page, 9);
  await page.keyboard.type('Gym\n');
  await expectEditorAt(page, 11);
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

test('an empty save clears, and is undone with the sheet open', async ({ openPhone }) => {
  const page = await openPhone();
  await writeEntry(page, 9, 'Gym', 'Health');
  await openSlot(page, 9);
  await field(page).fill('   ');
  await page.keyboard.type('\nEma');
  await button(page, 'Undo').click();
  await expectEditorAt(page, 9);
  await expect(field(page)).toHaveValue('Gym');
  await expect(field(page)).toBeFocused();
  await closeWith(page, 'Close');
  await expectSlot(page, 9, 'Gym, Health');
  await expectSlot(page, 10, 'Ema, draft');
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

test('typing in a cleared slot withdraws the Undo that would overwrite it', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await writeEntry(page, 9, 'Gym');
  await openSlot(page, 9);
  await closeWith(page, 'Clear');
  await openSlot(page, 9);
  await expect(button(page, 'Undo')).toBeVisible();
  await page.keyboard.type('R');
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 2000 });
});

test('on a full disk the editor keeps every word, and says why', async ({ openPhone, faults }) => {
  const page = await openPhone();
  await expectSynced(page);
  await openSlot(page, 9);
  await fillDisk(page);
  await page.keyboard.type('Gym');
  for (const save of ['Save', 'Save and next']) {
    await button(page, save).click();
    await expect(page.getByRole('alert')).toContainText('this phone could not store it');
    await expectEditorAt(page, 9);
    await expect(field(page)).toHaveValue('Gym');
  }
  await closeWith(page, 'Close');
  await expectSlot(page, 9, 'Gym, draft');

  await freeDisk(page);
  await openSlot(page, 9);
  await closeWith(page, 'Save');
  await restart(page);
  await expectSlot(page, 9, 'Gym');
  // The library's worker also throws each write that fails.
  faults.splice(0, Infinity, ...faults.filter((fault) => !fault.includes('No space left')));
});

test('a pull leaves the field alone, and the text that loses is offered back', async ({
  openPhone,
  seed,
  serverRecords,
}) => {
  const page = await openPhone();
  await expectSynced(page);
  await openSlot(page, 9);
  await page.keyboard.type('Gym');
  await seed(EMAIL, [entry(9, 'Dentist', null, { updatedAt: LATER }), entry(8, 'Bus')]);
  await leaveAndReturn(page);
  await expect(page.getByRole('dialog')).toContainText('08:00 was Bus');
  await expect(field(page)).toHaveValue('Gym');
  await closeWith(page, 'Save');

  await expect(slot(page, 9)).toHaveAccessibleDescription('Also written on another device');
  await openSlot(page, 9);
  await expect(page.getByRole('dialog')).toContainText('Also written on another deviceDentist');
  await button(page, 'Later hour').click();
  await button(page, 'Earlier hour').click();
  await button(page, 'Use this').click();
  await closeWith(page, 'Save');
  await expect(slot(page, 9)).toHaveAccessibleDescription('');
  await expect
    .poll(() => serverRecords(EMAIL, 'DiaryEntry'))
    .toContainEqual(expect.objectContaining({ text: 'Dentist', otherTexts: [] }));
});

test('a cleared slot shows lost text, until Clear settles it', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(9, '', null, { deleted: true, otherTexts: ['Dentist'] })]);
  const page = await openPhone();
  await expect(slot(page, 9)).toHaveAccessibleDescription('Also written on another device');
  await openSlot(page, 9);
  await closeWith(page, 'Clear');
  await expect(slot(page, 9)).toHaveAccessibleDescription('');
  await button(page, 'Undo').click();
  await expect(slot(page, 9)).toHaveAccessibleDescription('Also written on another device');
});
