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
  NEXT,
  openSlot,
  radio,
  setSegments,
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

const WAYS_OUT = [
  (page) => button(page, 'Leave the Slot editor').click(),
  (page) => page.goBack(),
  (page) => page.keyboard.press('Escape'),
  async (page) => {
    const touch = await finger(page);
    const start = await centreOf(page.getByRole('dialog').getByRole('heading'));
    await touch.down(start);
    await touch.moveTo({ x: start.x, y: start.y + 200 });
    await touch.up();
  },
];

test('every way out saves a new entry, and asks about a changed one', async ({ openPhone }) => {
  const page = await openPhone();
  for (const [row, leave] of WAYS_OUT.entries()) {
    await openSlot(page, 9 + row);
    await page.keyboard.type(`Note ${row}`);
    await leave(page);
    await expectSlot(page, 9 + row, `Note ${row}`);

    await openSlot(page, 9 + row);
    await page.keyboard.type('!');
    await leave(page);
    await button(page, 'Keep editing').click();
    await expect(field(page)).toBeFocused();
    await page.keyboard.press('Escape');
    await closeWith(page, row % 2 ? 'Save' : 'Discard');
    await expectSlot(page, 9 + row, `Note ${row}${row % 2 ? '!' : ''}`);
  }
});

test('after a kill the sheet is back as it was, and only then', async ({ openPhone }) => {
  const page = await openPhone();
  await button(page, 'Previous day').click();
  await openSlot(page, 9);
  await page.keyboard.type('Half a thought ');
  for (const name of ['Until 12:00', 'Growth']) await radio(page, name).click();
  // Nothing shows when a draft has been stored, and a test is quicker than a person.
  await page.waitForTimeout(1000);
  await page.reload();
  await expect(field(page)).toHaveValue('Half a thought ');
  await expect(radio(page, 'Growth')).toBeChecked();
  await expect(page.getByRole('dialog')).toContainText('09:00–12:00Tue 5 Jan');
  await closeWith(page, 'Save 3 hours');
  await expectSynced(page);
  await restart(page);
  await button(page, 'Previous day').click();
  await expectSlot(page, 11, 'Half a thought, Growth');
  await expect(field(page)).toBeHidden();
});

test('on a full disk the editor keeps every word, and says why', async ({ openPhone, faults }) => {
  const page = await openPhone();
  await expectSynced(page);
  await openSlot(page, 9);
  await fillDisk(page);
  await page.keyboard.type('Gym');
  for (const save of ['Save', NEXT, 'Leave the Slot editor']) {
    await button(page, save).click();
    await expect(page.getByRole('alert')).toContainText('this phone could not store it');
    await expectEditorAt(page, 9);
    await expect(field(page)).toHaveValue('Gym');
  }
  await freeDisk(page);
  await closeWith(page, 'Save');
  await expectSynced(page);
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
  await expect(page.getByText('Replaces Dentist')).toBeVisible();
  await expect(field(page)).toHaveValue('Gym');
  await closeWith(page, 'Save');

  await expect(slot(page, 9)).toHaveAccessibleDescription('Another version');
  await openSlot(page, 9);
  await expect(page.getByRole('dialog')).toContainText('Choose a version for 09:00–10:00');
  await button(page, 'Keep Dentist').click();
  await closeWith(page, 'Close');
  await expect(slot(page, 9)).toHaveAccessibleDescription('');
  await expect
    .poll(() => serverRecords(EMAIL, 'DiaryEntry'))
    .toContainEqual(expect.objectContaining({ text: 'Dentist', otherTexts: [] }));
});

test('a cleared slot shows lost text, until that is dropped', async ({ openPhone, seed }) => {
  await seed(EMAIL, [entry(9, '', null, { deleted: true, otherTexts: ['Dentist'] })]);
  const page = await openPhone();
  await expect(slot(page, 9)).toHaveAccessibleDescription('Another version');
  await openSlot(page, 9);
  await closeWith(page, 'Save');
  await expect(slot(page, 9)).toHaveAccessibleDescription('');
  await button(page, 'Undo').click();
  await expect(slot(page, 9)).toHaveAccessibleDescription('Another version');
});

test('a conflict and new segments show in a sheet that is already open', async ({
  openPhone,
  seed,
  server,
}) => {
  const page = await openPhone();
  await expectSynced(page);
  await openSlot(page, 9);
  await seed(EMAIL, [entry(9, 'Dentist', null, { otherTexts: ['Gym'] })]);
  await setSegments(server, EMAIL, [{ id: 'spirit', name: 'Spirit', colour: '#777777' }]);
  await leaveAndReturn(page);
  await expect(field(page)).toHaveValue('Dentist');
  await expect(button(page, 'Keep Gym')).toBeVisible();
  await radio(page, 'Spirit').click();
  await page.keyboard.type('\nDentist');
  await expect(radio(page, 'Spirit')).toBeChecked();
});
