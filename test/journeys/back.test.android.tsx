import { openPhone } from '../native/journey';
import { SCREENS, SUNDAY } from './screens';
import { seedWeek, slotName } from './steps';

async function backPastKeyboard(phone) {
  if (phone.keyboard.isUp) await phone.back();
  await phone.back();
}

test('Back closes every sheet and page, and leaves the app only from Day', async () => {
  await seedWeek();
  const phone = await openPhone({ at: SUNDAY });
  for (const { taps, shows } of Object.values(SCREENS)) {
    for (const name of taps) await phone.tap(name);
    expect(phone).toShow(shows);
    await backPastKeyboard(phone);
    expect(phone).not.toShow(shows);
  }
  await phone.back();
  await phone.back();
  expect(phone).toShow(slotName(9));
  expect(phone.system.appState).toBe('active');
  await phone.back();
  expect(phone.system.appState).toBe('background');
});

test('Back saves a new entry, and asks about a changed one', async () => {
  const phone = await openPhone();
  await phone.tap(slotName(9));
  await phone.type('Gy');
  await backPastKeyboard(phone);
  expect(phone.slot(9)).toBe('Gy');
  await phone.tap(slotName(9));
  await phone.type('m');
  await backPastKeyboard(phone);
  await phone.back();
  expect(phone).not.toShow('Keep editing');
  await phone.back();
  expect(phone).toShow('Save this change to Gy?');
  await phone.tap('Save');
  expect(phone.slot(9)).toBe('Gym');
});

test('Back asks about what is typed in a form, and closes that question too', async () => {
  const phone = await openPhone();
  for (const name of SCREENS['routine editor'].taps) await phone.tap(name);
  await phone.type('Read');
  await backPastKeyboard(phone);
  expect(phone).toShow('Keep editing');
  await phone.back();
  expect(phone.screen.getByDisplayValue('Read')).toBeOnTheScreen();
});
