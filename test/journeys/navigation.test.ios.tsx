import { openPhone, seed } from '../native/journey';
import { SCREENS, SUNDAY } from './screens';
import { entry, seedWeek, slotName, writeEntry } from './steps';

test('a swipe from the edge leaves each page, also after a sheet has been open', async () => {
  await seedWeek();
  const phone = await openPhone({ at: SUNDAY });
  await writeEntry(phone, 9, 'Gym');
  for (const { taps, shows } of [SCREENS.Pulse, SCREENS.Reflection, SCREENS.Routines]) {
    for (const name of taps) await phone.tap(name);
    expect(phone).toShow(shows);
    await phone.swipeBack();
    expect(phone).not.toShow(shows);
  }
});

test("a short drag on a sheet's header does not press the button under the finger", async () => {
  const phone = await openPhone();
  await phone.tap(slotName(9));
  await phone.type('Gym');
  await phone.swipe(/^Undo/, { y: 20 });
  expect(phone.keyboard.focused.text).toBe('Gym');
  // A finger that only slips still presses it.
  await phone.swipe(/^Undo/, { y: 5 });
  expect(phone.keyboard.focused.text).toBe('');
});

test('opening a conflict puts the editor in place of the sync sheet', async () => {
  const phone = await openPhone();
  await phone.setConnected(false);
  await writeEntry(phone, 9, 'Gym');
  await seed([entry(9, 'Swim')]);
  await phone.setConnected(true);
  for (const name of [/^Sync: /, /^Open/]) await phone.tap(name);
  expect(phone.keyboard.focused.text).toBe('Gym');
  expect(phone.screen.UNSAFE_getAllByType('RNSModalScreen')).toHaveLength(1);
});
