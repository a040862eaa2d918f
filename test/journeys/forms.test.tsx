import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openPhone, seed, serverRecords } from '../native/journey';
import { seedWeek, SYNC_MS } from './steps';

const QUESTION = 'Save your changes?';
const BREAKFAST = {
  entity: 'Routine',
  text: 'Breakfast',
  weekdays: [1, 2, 3, 4, 5],
  hour: 7,
  slot: 'A',
  active: true,
  createdAt: '2027-01-01T08:00:00Z',
};

async function openAt(taps, options = {}) {
  await seedWeek();
  const phone = await openPhone(options);
  for (const name of taps) await phone.tap(name);
  return phone;
}

test('leaving a form asks only about a change, and each answer does what it says', async () => {
  const phone = await openAt(['Week', 'Add goal']);
  await phone.type('R');
  await phone.replaceText('');
  await phone.tap('Close');
  expect(phone).not.toShow('Title');

  await phone.tap('Add goal');
  await phone.replaceText('x'.repeat(121));
  await phone.tap('Close');
  await phone.tap('Save');
  expect(phone).toShow('Too long: remove 1 character');
  await phone.replaceText('Read');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.type('s');
  await phone.tap('Close');
  await phone.tap('Save');

  await phone.tap('Edit goal Reads');
  await phone.fill('Title', 'Never mind');
  await phone.tap('Close');
  await phone.tap('Discard');
  expect(phone).toShow('Edit goal Reads');
  await phone.restart();
  expect(phone).not.toShow('Title');
});

test('a routine that was switched off is not left active without a word', async () => {
  await seed([BREAKFAST]);
  const phone = await openAt(['Account', 'Routines', /^Breakfast/, 'Active', 'Back']);
  expect(phone).toShow(QUESTION);
  await phone.tap('Save');
  expect(phone).toShow(/^Breakfast, .*Paused/);

  expect(phone).toShow('Routine saved');
  await phone.tap('Add routine');
  expect(phone).not.toShow('Routine saved');
});

test('a task that was open when the app was killed comes back, and keeps its day', async () => {
  const phone = await openAt(['Week', 'Add task to Train'], { at: '2027-01-05T20:00' });
  await phone.replaceText('Buy shoes');
  phone.kill();
  jest.setSystemTime(new Date('2027-01-06T09:00'));
  await phone.open();
  await phone.tap('Close');
  expect(phone).toShow(QUESTION);
  await phone.tap('Save');
  expect(phone).toShow('Buy shoes, Tue 5');
});

test('the drafts that version 0.2 stored reopen in turn, but a pulse waits on Week', async () => {
  const phone = await openPhone();
  await phone.setConnected(false);
  phone.kill();
  const files = phone.disk.diaryFiles().map((name) => join(phone.disk.folder, name));
  files.forEach((file) => rmSync(file));
  writeFileSync(files[0], gunzipSync(readFileSync('test/released/formDrafts.sqlite.gz')));
  await phone.open();

  for (const words of ['Get fitter', 'Porridge', 'Buy shoes']) {
    expect(phone.screen.getByDisplayValue(words)).toBeOnTheScreen();
    await phone.tap('Save');
  }
  expect(phone).toShow(/^Edit goal Get fitter/);
  expect(phone).toShow('Buy shoes, Fri 8');
  await phone.tap('Pulse');
  expect(phone.find('Note').props.value).toBe('Tired');
});

test('a draft whose cycle has closed shows its words, and why they cannot be saved', async () => {
  const why = /this cycle is closed/;
  const phone = await openAt(['Week', 'Add task to Train']);
  await phone.replaceText('Half a thought');
  const [cycle] = await serverRecords('Cycle');
  await seed([{ entity: 'Cycle', ...cycle, status: 'closed', updatedAt: '2027-06-01T00:00:00Z' }]);
  await phone.leave();
  await phone.open();
  await phone.tap('Save');
  expect(phone).toShow(why);

  await phone.restart();
  expect(phone).toShow(why);
  expect(phone).toShow('Half a thought');
  expect(phone).not.toShow('Save');
  await phone.tap('Discard draft');
  await phone.restart();
  expect(phone).not.toShow('Half a thought');
});

test('on a full disk a form keeps its text, and can still be left', async () => {
  const phone = await openAt(['Week', 'Add goal']);
  await phone.type('R');
  phone.disk.isFull = true;
  await phone.tap('Save');
  expect(phone).toShow('Not saved: this phone could not store it. Free some space and try again.');
  expect(phone.find('Title').props.value).toBe('R');
  await phone.tap('Close');
  await phone.tap('Discard');

  await phone.tap('Pulse');
  await phone.fill('Note', 'Tired');
  await phone.tap('Back');
  phone.disk.isFull = false;
  await phone.tap('Save', SYNC_MS);
  await phone.tap('Pulse');
  expect(phone.find('Note').props.value).toBe('Tired');
});
