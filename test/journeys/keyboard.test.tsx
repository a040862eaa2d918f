import { IS_ANDROID, openPhone, seed } from '../native/journey';
import { entry, slotName } from './steps';

async function typeAtNine(text) {
  const phone = await openPhone();
  await phone.tap('09:00 slot A, empty');
  await phone.type(text);
  return phone;
}

test.each([
  ['Team meetng', 'Team meeting'],
  // Android does not tell a completion from a late key.
  ...(IS_ANDROID ? [] : [['Lunc', 'Lunch']]),
])('%j, corrected by the keyboard after Return, is saved as %j', async (typed, corrected) => {
  const phone = await typeAtNine(typed);
  phone.keyboard.field.correction = corrected;
  await phone.pressReturn();
  expect([phone.slot(9), phone.keyboard.field.text, phone.keyboard.drops]).toEqual([
    corrected,
    '',
    0,
  ]);
  await phone.tap(/^Undo/);
  await phone.tap(/^Redo/);
  await phone.restart();
  expect([phone.slot(9), phone.slot(10)]).toEqual([corrected, 'empty']);
});

test.each([
  ['Save and next: 10:00', [10]],
  ['Slot B', [9, 'B']],
])('a quick key after "%s" starts the next slot', async (way, next) => {
  const phone = await typeAtNine('Gym');
  await phone.atOnce(() => {
    phone.tap(way);
    phone.type('lu');
  });
  await phone.type('nch');
  expect(phone.keyboard.drops).toBe(0);
  await phone.tap('Save');
  expect([phone.slot(9), phone.slot(...next)]).toEqual(['Gym', 'lunch']);
});

test('a correction of the letters that a chip replaced changes nothing', async () => {
  const phone = await typeAtNine('Emails');
  await phone.pressReturn();
  await phone.type('Em');
  phone.keyboard.field.correction = 'Me';
  await phone.tap('Use Emails');
  await phone.tap('Close');
  expect([phone.slot(10), phone.slot(11)]).toEqual(['Emails', 'empty']);
});

test('a backspace after quick keys removes one of them', async () => {
  const phone = await typeAtNine('Gym');
  await phone.atOnce(() => {
    phone.pressReturn();
    phone.type('lu');
  }, 50);
  await phone.type(['Backspace']);
  expect([phone.slot(9), phone.keyboard.focused.text]).toEqual(['Gym', 'l']);
});

test('a quick key after Replace starts the new entry', async () => {
  await seed([entry(9, 'Work', { segmentId: 'career' })]);
  const phone = await openPhone();
  await phone.tap(slotName(9));
  await phone.atOnce(() => {
    phone.tap('Replace');
    phone.type('V');
  });
  await phone.type('et');
  await phone.pressReturn();
  expect([phone.slot(9), phone.keyboard.drops]).toEqual(['Vet', 0]);
});

test('two quick changes of slot keep the keyboard up', async () => {
  const phone = await typeAtNine('Gym');
  await phone.atOnce(() => {
    phone.tap('Go to 08:00 slot A, empty');
    phone.tap('Go to 07:00 slot A, empty');
  });
  await phone.type('Lunch');
  expect(phone.keyboard.drops).toBe(0);
  await phone.tap('Save');
  expect([9, 8, 7].map((hour) => phone.slot(hour))).toEqual(['Gym', 'empty', 'Lunch']);
});

test('a hardware Enter moves on by one hour', async () => {
  const phone = await typeAtNine('Gym');
  await phone.pressHardwareEnter();
  expect(phone).toShow('10:00–11:00');
});

test('a save that the disk refuses brings the sheet back, with its text', async () => {
  const phone = await typeAtNine('Gym');
  phone.disk.isFull = true;
  await phone.tap('Save');
  expect(phone).toShow(/^Not saved/);
  expect(phone.keyboard.focused.text).toBe('Gym');
  phone.disk.isFull = false;
  await phone.tap('Save');
  await phone.restart();
  expect(phone.slot(9)).toBe('Gym');
});
