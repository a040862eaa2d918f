import { slotAt } from '@Core/day';
import { draftOf, moveChanges, openingValues, saveChange } from '@Core/slotChanges';
import { openNodeDiary } from '../../../test/nodeDiary';
import { editRecord } from '../database/edits';
import { changeSlots, entryFields } from './changeSlots';
import { lastUsesStarting, recentUses } from './phraseUses';
import { readDay } from './readDay';

const date = '2027-01-06';
const at = (hour, day = date) => ({ date: day, hour, slot: 'A' });

let diary;
beforeEach(async () => {
  diary = await openNodeDiary();
});

const slots = async (day = date) => (await diary.read((reader) => readDay(reader, day))).slots;
const open = async (address) => ({ address, shown: slotAt(await slots(address.date), address) });
const typed = (opened, text) => ({ ...openingValues(opened.shown), text });
const saveFrom = (opened, text) =>
  changeSlots(diary, [saveChange(opened, typed(opened, text), true)]);
const save = async (address, text) => saveFrom(await open(address), text);

async function texts(address) {
  const { entry, otherTexts } = slotAt(await slots(), address);
  return [entry?.text, ...otherTexts];
}

/** Writes as another phone would: it replaces what is there, and this phone's screen is stale. */
async function arrives(address, text, otherTexts = []) {
  const fields = entryFields('user', address, { text });
  const seen = await texts(address);
  await diary.write((writer) => editRecord(writer, 'DiaryEntry', { ...fields, otherTexts }, seen));
}

test('a restored draft replaces only what it began with', async () => {
  await save(at(9), 'Gym');
  const opened = await open(at(9));
  await changeSlots(diary, [{ address: at(9), draft: draftOf(opened, typed(opened, 'Sauna')) }]);
  await arrives(at(9), 'Dentist');
  await save(at(9), 'Sauna');
  expect(await texts(at(9))).toEqual(['Sauna', 'Dentist']);
  expect(slotAt(await slots(), at(9)).draft).toBeNull();
});

test('a swap keeps text that arrived after the grid was drawn', async () => {
  await save(at(9), 'Gym');
  await save(at(10), 'Call');
  const changes = moveChanges(date, await slots(), at(9), at(10));
  await arrives(at(10), 'Dentist');
  await changeSlots(diary, changes);
  expect([await texts(at(9)), await texts(at(10))]).toEqual([['Call'], ['Gym', 'Dentist']]);
});

test('Undo keeps text that arrived after its action', async () => {
  await save(at(9), 'Gym');
  const undo = await save(at(9), '');
  await arrives(at(9), 'Dentist');
  await changeSlots(diary, undo);
  expect(await texts(at(9))).toEqual(['Gym', 'Dentist']);
});

test.each(['', 'Run', 'Swim'])('Undo of saving %j puts back the texts it settled', async (text) => {
  await arrives(at(9), 'Gym', ['Swim']);
  const undo = await save(at(9), text);
  expect(await texts(at(9))).toEqual([text || undefined]);
  await changeSlots(diary, undo);
  expect(await texts(at(9))).toEqual(['Gym', 'Swim']);
});

test('a cleared entry leaves no text in its record or the suggestions', async () => {
  await save(at(9), 'Secret');
  await save(at(9), '');
  const rows = await diary.read(({ sql }) => sql.all('SELECT * FROM records'));
  expect(JSON.stringify(rows)).not.toMatch(/secret/i);
  expect(await diary.read(recentUses)).toEqual([]);
});

test('old phrases are found by their start, each with its last use', async () => {
  await save(at(9, '2019-01-01'), 'TAX return');
  await save(at(9, '2020-01-01'), 'Tax return');
  await save(at(10), 'Taxi');
  await save(at(11), 'Tea');
  const found = await diary.read((reader) => lastUsesStarting(reader, 'tax', 6));
  expect(found.map(({ text }) => text).sort()).toEqual(['Tax return', 'Taxi']);
});
