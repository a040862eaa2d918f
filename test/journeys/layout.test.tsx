import { STARTER_SEGMENTS } from '@Core/platformData';
import { EMAIL, IS_ANDROID, seed, server, serverRecords } from '../native/journey';
import { inspect } from '../native/layout/inspect';
import { SUNDAY } from './screens';
import { entry, seedWeek, slotName, SYNC_MS } from './steps';

const bars = (top, bottom) => ({ top, bottom, left: 0, right: 0 });
const ANDROID = { width: 360, height: 640, scale: 2, insets: bars(24, 48), keyboardHeight: 300 };
const PHONES = IS_ANDROID
  ? { android: ANDROID, 'android-large-text': { ...ANDROID, fontScale: 2 } }
  : {
      'iphone-se': { width: 375, height: 667, scale: 2, insets: bars(20, 0), keyboardHeight: 260 },
      'iphone-15': { width: 393, height: 852, scale: 3, insets: bars(59, 34), keyboardHeight: 336 },
    };

const SEGMENT_NAMES = [
  ...['Health and fitness', 'Career and business', 'Money and finances', 'Family and home'],
  ...['Friends and community', 'Love and relationships', 'Personal growth', 'Fun and recreation'],
  ...['Physical environment', 'Spirituality'],
];
const LONG_ENTRY = 'Long call with the bank about the mortgage, then forms, then the bank again';
const EDITOR_BUTTONS = [/^(Close|Save( \d+ hours)?)$/, /^(Save and next|Next)/];
const sentences = (length) => 'It went better than I had feared. '.repeat(40).slice(0, length);

async function seedDiary() {
  await seedWeek();
  const date = SUNDAY.slice(0, 10);
  const [{ id: actionId }] = await serverRecords('Action');
  await seed([
    { entity: 'DailyTask', actionId, title: 'Long walk', date, done: false },
    entry(7, 'Gym', { date, segmentId: 'health' }),
    entry(8, 'Commute', { date }),
    entry(8, 'Podcast', { date, slot: 'B', segmentId: 'growth' }),
    ...[11, 12, 13].map((hour) => entry(hour, 'Work', { date, segmentId: 'career' })),
    entry(14, LONG_ENTRY, { date, segmentId: 'money' }),
  ]);
  const publish = (kind, data) =>
    server.platform('PUT', `/platform/accounts/${EMAIL}/${kind}`, data);
  const segments = SEGMENT_NAMES.map((name, index) => {
    const { id = `extra-${index}`, colour = '#C9B79C' } = STARTER_SEGMENTS[index] ?? {};
    return { id, name, colour, score: index + 1, scoredAt: date };
  });
  await publish('segments', { segments });
  await publish('annual-snapshot', {
    snapshot: {
      year: 2026,
      summary: sentences(200),
      segmentScores: { health: 5 },
      updatedAt: '2027-01-01T12:00:00Z',
    },
  });
  await publish('subscription', {
    plan: 'Coaching Plus, yearly',
    status: 'past_due',
    renewsAt: '2027-01-01',
  });
}

/** Where the editor's heading and field stand over the sheet's foot, at every commit of `steps`. */
async function editorPlaces({ layout }, steps) {
  const places = new Set();
  layout.onCommit = () => {
    layout.update();
    const sheet = [...layout.shown()].find(({ label }) => label === 'Slot editor');
    if (!sheet) return;
    const parts = [...layout.shown(sheet)].filter(
      ({ role, label }) => role === 'heading' || label === 'Entry',
    );
    const foot = sheet.frame.y + sheet.height;
    places.add(String(parts.map(({ frame }) => Math.round(foot - frame.y))));
  };
  await steps();
  layout.onCommit = undefined;
  return [...places];
}

async function tourEditor({ phone, look, tap, faults }) {
  const { layout, keyboard } = phone;
  // On an iPhone the whole sheet is in sight. With less room, the field and the buttons must be.
  const whole = [
    ...EDITOR_BUTTONS,
    ...(IS_ANDROID ? [] : [...SEGMENT_NAMES, 'Make routine', 'Slot B']),
  ];

  const places = await editorPlaces(phone, async () => {
    // With the keyboard up from the start, only the sheet itself can move anything.
    await phone.atOnce(() => {
      phone.tap(slotName(7));
      keyboard.isUp = true;
    });
    await tap(/^Next/, 'Slot B');
    look('A saved entry', ...whole, 'Replace');
    await tap(/^Next/);
    await phone.replaceText('Tea');
    await phone.pressReturn();
    look('A new entry', ...whole);
  });
  if (places.length > 1) faults['Between short entries'] = places;

  await tap('Close', slotName(12), 'All 3 hours');
  look('A block', ...whole);
  await tap('Until 15:00');
  look('Replacing an entry', ...EDITOR_BUTTONS);
  await tap('Until 13:00');
  await phone.replaceText('Rest');
  look('Shortening a block', ...EDITOR_BUTTONS);
  await tap('Until 14:00');
  await phone.replaceText(sentences(270));
  look('A long entry', ...EDITOR_BUTTONS);
  await phone.replaceText(sentences(300));
  look('An entry that is too long', ...EDITOR_BUTTONS);
  await tap('Leave the Slot editor');
  look('Leaving that entry', 'Discard', 'Keep editing');
  await tap('Discard', slotName(5));
  look('The first hour', ...whole);
  const { insets, fontScale } = layout.window;
  const height = layout.boxOf(phone.find('Slot editor')).height - insets.bottom;
  if (fontScale === 1 && height > 380)
    faults['With no preceding hours'] = [`${height} points high`];
  await phone.replaceText('Walk');
  await tap('Save');
}

test.each(Object.entries(PHONES))('every screen fits on %s', async (name, window) => {
  await seedDiary();
  // At twice the size, no row has room for both "Commute" and "Podcast".
  const mayBeCut = [...SEGMENT_NAMES, LONG_ENTRY, EMAIL, ...(window.fontScale ? ['Commute'] : [])];
  const tour = await inspect(name, {
    at: SUNDAY,
    mayBeCut,
    ...window,
  });
  const { phone, look, tap, faults } = tour;

  look('Day', slotName(15), 'Log an hour', 'Week');
  await tap(/hours logged/);
  look('Its legend');
  await tap(/hours logged/);
  await phone.setConnected(false);
  await tourEditor(tour);
  look('Day with a toast', 'Undo');
  await tap('Dismiss');
  await seed([entry(5, 'Swim', { date: SUNDAY.slice(0, 10) })]);
  await phone.setConnected(true);
  await tap(slotName(5));
  look('An entry written on two phones', ...EDITOR_BUTTONS);
  await tap('Leave the Slot editor');
  await tap(/Choose a date/, 'August');
  look('A month of six weeks', ...(window.fontScale ? [] : ['Tuesday 31 August 2027']));
  await phone.fill('Search entries', 'o');
  await phone.wait();
  look('Search');
  await tap('Close', /^Sync: /);
  look('Sync', 'Sync now');

  await tap('Close', 'Week');
  look('Week');
  await tap('Add goal');
  look('New goal', 'Save');
  await tap(/^Target/);
  look('Its target', 'Save');
  await tap('Close', /^Add task/);
  look('New task', 'Save');
  await phone.replaceText(sentences(130));
  await tap('Save');
  look('A title that is too long', 'Save');
  await tap('Close');
  look('Leaving it', 'Discard', 'Keep editing');
  await tap('Discard', 'Pulse');
  look('Pulse', 'Submit');
  await phone.fill('Note', sentences(480));
  look('A long note', 'Submit');
  await phone.replaceText('');
  await tap('Back', 'Reflect');
  look('Reflection', 'Submit');
  await tap(/change next week/);
  look('Its last question', 'Submit');
  await phone.replaceText(sentences(990));
  look('A long answer', 'Submit');
  await phone.replaceText('');

  await tap('Back', 'Wheel');
  look('Wheel');
  await tap('Account');
  look('Account');
  await tap('Request data deletion');
  look('A confirmation', 'Cancel');
  await tap('Cancel', /^Routines/);
  look('No routines', 'Add routine');
  await tap('Add routine');
  await phone.type('Walk');
  look('New routine', 'Save');
  phone.keyboard.field.blur();
  await phone.wait();
  look('Its weekdays and hours', 'Save');
  await tap('Save');
  look('Routines', 'Add routine');
  await tap('Add routine');
  await phone.replaceText('Read');
  look('A routine that clashes', 'Save');
  await tap('Back', 'Discard', /^Walk/, 'Routine');
  look('Editing a routine', 'Save');
  await tap('Back');
  await phone.wait(SYNC_MS);
  await tap('Back', 'Sign out');
  look('Sign-in', 'Continue with email');
  expect(faults).toEqual({});
});
