import { loaded } from '../native/AppRun';
import { IS_ANDROID, openPhone, seed, serverRecords } from '../native/journey';
import { entry, slotName, writeEntry } from './steps';

test('a toast follows the user onto a sheet, and goes in its own time', async () => {
  await seed([entry(9, 'Work')]);
  const phone = await openPhone();
  await phone.drag(slotName(9), slotName(14));
  await phone.tap(/^Sync: /);
  expect(phone.findAll('Undo')).toHaveLength(1);
  await phone.tap('Undo');
  await phone.tap('Close');
  expect([phone.slot(9), phone.slot(14)]).toEqual(['Work', 'empty']);
  expect(phone).toShow('Redo');
  await phone.wait(10_000);
  expect(phone).not.toShow('Redo');
});

test("the editor's Undo names the day of a change that was made on another", async () => {
  const phone = await openPhone();
  await writeEntry(phone, 9, 'Gym');
  for (const name of ['Next day', slotName(9), 'Undo Wed 6: Gym']) await phone.tap(name);
  expect(phone).toShow('Redo Gym');
  expect(phone).toShow('Wed 6 Jan');
});

test('swiping the sheet down saves its text and lowers the keyboard', async () => {
  const phone = await openPhone();
  await phone.tap(slotName(9));
  await phone.type('Gym');
  await phone.swipe('09:00–10:00', { y: 200, isCancelled: true });
  expect(phone).toShow('Slot editor');
  await phone.swipe('09:00–10:00', { y: 200 });
  expect(phone.slot(9)).toBe('Gym');
  expect(phone.keyboard.isUp).toBe(false);
});

test('"Make routine" saves the entry and repeats it, and the editor then opens again', async () => {
  const phone = await openPhone();
  await phone.tap(slotName(9, 'B'));
  await phone.type('Gym');
  for (const name of ['Fun', 'Make routine', 'Save', slotName(10)]) await phone.tap(name);
  expect(phone.slot(9, 'B')).toBe('Gym, Fun');
  expect(phone.keyboard.focused.text).toBe('');
  expect(await serverRecords('Routine')).toMatchObject([
    { text: 'Gym', weekdays: [3], hour: 9, slot: 'B', segmentId: 'fun' },
  ]);
});

// On Android the heading is a live region.
if (!IS_ANDROID) {
  test('VoiceOver says which hour Return has moved to', async () => {
    const phone = await openPhone();
    await phone.tap(slotName(9));
    await phone.pressReturn();
    const { announceForAccessibility } = loaded('react-native').AccessibilityInfo;
    expect(announceForAccessibility).toHaveBeenLastCalledWith('10:00 slot A');
  });
}

if (IS_ANDROID) {
  test('the date picker blurs a view that holds Day and not the picker', async () => {
    const phone = await openPhone();
    await phone.tap(/Choose a date/);
    const { BlurTargetView, BlurView } = loaded('expo-blur');
    const blur = phone.screen.UNSAFE_getByType(BlurView);
    const target = phone.screen.UNSAFE_getByType(BlurTargetView);
    expect(blur.instance.state.blurTargetId).toEqual(expect.any(Number));
    expect(target.findAllByType(BlurView)).toEqual([]);
    expect(target.findAllByProps({ 'aria-label': 'Next day' })).not.toHaveLength(0);
  });
}
