import { reduceEditor } from '@Core/editor/reduceEditor';
import { driveEditor } from '../../../test/driveEditor';
import { openNodeDiary } from '../../../test/nodeDiary';
import { changeSlots } from './changeSlots';
import { lastUsesStarting, recentUses } from './phraseUses';
import { keepSlotDraft, slotDraftFrom } from './slotDrafts';

const date = '2027-01-06';
const at = (hour, day = date) => ({ date: day, hour, slot: 'A' });

let diary, editor;
beforeEach(async () => {
  diary = await openNodeDiary();
  editor = driveEditor(diary);
});

const save = (address, text) => editor.save(address, text);

/** The changes for an event, as a screen that is about to go stale works them out. */
const planned = async (event) =>
  reduceEditor(editor.state, event, { [date]: await editor.day(date) }).changes;

async function texts(address) {
  const { entry, otherTexts } = await editor.slot(address);
  return [entry?.text, ...otherTexts];
}

/** Writes as another phone would: it replaces what is there, and this phone's screen is stale. */
async function arrives(address, text, otherTexts = []) {
  const replaces = (await texts(address)).filter(Boolean);
  await changeSlots(diary, [{ address, entry: { content: { text }, replaces, otherTexts } }]);
}

test('a reopened draft replaces only what it began over, and goes with its save', async () => {
  await save(at(9), 'Gym');
  await editor.send({ type: 'open', at: at(9) }, { type: 'type', text: 'Sauna' });
  await keepSlotDraft(diary, editor.state.visit);
  await arrives(at(9), 'Dentist');

  const drafts = () => diary.read(({ sql }) => sql.all('SELECT scope, data FROM drafts'));
  const [{ scope, data }] = await drafts();
  editor = driveEditor(diary);
  await editor.send({ type: 'resume', draft: slotDraftFrom(scope, JSON.parse(data)) });
  await changeSlots(diary, await planned({ type: 'save' }), at(9));
  expect([await texts(at(9)), await drafts()]).toEqual([['Sauna', 'Dentist'], []]);
});

test('a save waits behind one write of the draft, however many keys came before it', async () => {
  await editor.send({ type: 'open', at: at(9) });
  const { visit } = editor.state;
  await diary.read(({ sql }) =>
    sql.exec(`CREATE TABLE written (text);
      CREATE TRIGGER note AFTER INSERT ON drafts
      BEGIN INSERT INTO written VALUES (new.data ->> '$.values.text'); END`),
  );
  for (const text of ['G', 'Gy', 'Gym']) {
    void keepSlotDraft(diary, { ...visit, edit: { ...visit.edit, text } });
  }
  expect(await diary.read(({ sql }) => sql.all('SELECT * FROM written'))).toEqual([
    { text: 'Gym' },
  ]);
});

test('a swap keeps text that arrived after the grid was drawn', async () => {
  await save(at(9), 'Gym');
  await save(at(10), 'Call');
  const changes = await planned({ type: 'move', from: { ...at(9), hours: 1 }, to: at(10) });
  await arrives(at(10), 'Dentist');
  await changeSlots(diary, changes);
  expect([await texts(at(9)), await texts(at(10))]).toEqual([['Call'], ['Gym', 'Dentist']]);
});

test('Undo leaves text that arrived after its action, however late', async () => {
  await save(at(9), 'Gym');
  await save(at(9), '');
  const undo = await planned({ type: 'undo' });
  await arrives(at(9), 'Dentist');
  await expect(changeSlots(diary, undo)).rejects.toThrow('another device');
  expect((await editor.send({ type: 'undo' })).report.type).toBe('changedSince');
  expect(await texts(at(9))).toEqual(['Dentist']);
});

test.each(['', 'Run', 'Swim'])(
  'Undo of saving %j puts back the other texts, and Redo takes them',
  async (text) => {
    await arrives(at(9), 'Gym', ['Swim']);
    await save(at(9), text);
    expect(await texts(at(9))).toEqual([text || undefined]);
    await editor.send({ type: 'undo' });
    expect(await texts(at(9))).toEqual(['Gym', 'Swim']);
    await editor.send({ type: 'redo' });
    expect(await texts(at(9))).toEqual([text || undefined]);
  },
);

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
