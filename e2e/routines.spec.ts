import {
  button,
  EMAIL,
  expect,
  expectAccessible,
  expectSynced,
  goOffline,
  goOnline,
  leaveAndReturn,
  openTab,
  restart,
  slot,
  test,
} from './support/fixtures';

const BREAKFAST = {
  entity: 'Routine',
  text: 'Breakfast',
  weekdays: [1, 2, 3, 4, 5],
  hour: 7,
  slot: 'A',
  segmentId: 'health',
  active: true,
  createdAt: '2027-01-01T08:00:00Z',
};

const textBox = (page) => page.getByRole('textbox', { name: 'Routine' });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const weekday = (page, name) => page.getByRole('checkbox', { name });

async function openRoutines(page) {
  await openTab(page, 'Account');
  await button(page, 'Routines').click();
  return page;
}

test('a routine is added offline, survives a restart and syncs', async ({
  openPhone,
  serverRecords,
}) => {
  const page = await openRoutines(await openPhone());
  await expect(page.getByText('No routines yet')).toBeVisible();
  await expectAccessible(page);
  await goOffline(page);

  await button(page, 'Add routine').click();
  await textBox(page).fill('Evening walk');
  await weekday(page, 'Friday').click();
  await weekday(page, 'Sunday').click();
  for (const name of ['19:00', 'Slot B', 'Health']) await radio(page, name).click();
  await button(page, 'Save').dblclick();
  await expect(button(page, /^Evening walk/)).toBeVisible();
  await restart(page);
  await openRoutines(page);
  await expect(button(page, /^Evening walk/)).toHaveAccessibleName(
    'Evening walk, 19:00, Slot B, Mon–Thu, Sun, Health',
  );

  await goOnline(page);
  await expect
    .poll(() => serverRecords(EMAIL, 'Routine'))
    .toMatchObject([{ weekdays: [1, 2, 3, 4, 7], hour: 19, slot: 'B', segmentId: 'health' }]);
});

test('bad input is explained beside its field, and nothing typed is lost', async ({
  openPhone,
}) => {
  const page = await openRoutines(await openPhone());
  await button(page, 'Add routine').click();
  await textBox(page).fill('   ');
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']) await weekday(page, day).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Say what the routine is',
    'Pick at least one day',
  ]);
  await expectAccessible(page);

  const long = '🙂'.repeat(282);
  await textBox(page).fill(long);
  await weekday(page, 'Monday').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Too long: remove 2 characters']);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(textBox(page)).toHaveValue(long);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No routines yet')).toBeVisible();
});

test('the editor warns of a clash, and the routine made first fills the slot', async ({
  openPhone,
  seed,
}) => {
  await seed(EMAIL, [BREAKFAST]);
  const page = await openRoutines(await openPhone());
  await button(page, 'Add routine').click();
  await textBox(page).fill('Run');
  await weekday(page, 'Monday').click();
  const warning = page.getByRole('alert');
  await expect(warning).toContainText(
    'Clashes with “Breakfast” (Tue–Fri). That routine was made first',
  );
  await radio(page, 'Slot B').click();
  await expect(warning).toBeHidden();
  await radio(page, 'Slot A').click();
  await button(page, 'Save').click();

  await expect(button(page, /^Run/)).toContainText('An older routine has this slot: Tue–Fri');
  await button(page, /^Breakfast/).click();
  await expect(warning).toContainText('This routine was made first');
  await restart(page);
  await button(page, 'Next day').click();
  await expect(slot(page, 7)).toHaveAccessibleName('07:00 slot A, Breakfast, Health, routine');
});

test('a routine is edited, paused, deleted and brought back', async ({
  openPhone,
  seed,
  serverRecords,
}) => {
  const [{ id, createdAt }] = await seed(EMAIL, [BREAKFAST]);
  const page = await openRoutines(await openPhone());
  await button(page, /^Breakfast/).click();
  await textBox(page).fill('Brunch');
  await radio(page, 'Health').click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(page, 'Save').click();
  const row = button(page, 'Brunch, 07:00, Slot A, Paused, Mon–Fri');

  await row.click();
  await button(page, 'Delete routine').click();
  await expect(page.getByText('No routines yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row).toBeVisible();
  await expect
    .poll(() => serverRecords(EMAIL, 'Routine'))
    .toMatchObject([{ id, createdAt, text: 'Brunch', active: false, deleted: false }]);
});

test('a delete on another phone does not take away an open form', async ({ openPhone, seed }) => {
  const [stored] = await seed(EMAIL, [BREAKFAST]);
  const page = await openPhone();
  await expectSynced(page);
  await openRoutines(page);
  await button(page, /^Breakfast/).click();
  await textBox(page).fill('Porridge');

  const updatedAt = '2027-01-05T00:00:00Z';
  await seed(EMAIL, [{ entity: 'Routine', ...stored, deleted: true, updatedAt }]);
  await leaveAndReturn(page);
  await expect(page.getByText('No routines yet')).toBeAttached();
  await button(page, 'Save').click();
  await expect(button(page, /^Porridge, 07:00/)).toBeVisible();
});
