import { reduceEditor } from '@Core/editor/reduceEditor';
import { changeSlots } from '@Services/entries/changeSlots';
import { savePulse } from '@Services/planning/checkIns';
import { startCycle } from '@Services/planning/cycles';
import { saveRoutine } from '@Services/routines/routines';
import { dismissConflict, listConflicts } from '@Services/sync/conflicts';
import { driveEditor } from '../driveEditor';
import { seedRecords } from '../serverRecords';
import { accountPerTest, syncInTurn } from './phones';

const account = accountPerTest();
const at = (hour) => ({ date: '2027-01-06', hour, slot: 'A' });

const edit = (hour, ...events) => [{ type: 'open', at: at(hour) }, ...events, { type: 'save' }];
const words = (text) => ({ type: 'type', text });
const colour = (id) => ({ type: 'pickSegment', id });
const move = (from, to, hours = 1) => [{ type: 'move', from: { ...at(from), hours }, to: at(to) }];
const replace = (hour, text, id) => [
  ...edit(hour, words('')),
  ...edit(hour, words(text), colour(id)),
];

let a, b;
beforeEach(async () => {
  [a, b] = [await account.phone(), await account.phone()];
});

/** Each act is a second after the one before, on whichever phone. */
function act(phone, events) {
  a.skew = b.skew += 1000;
  return driveEditor(phone.diary).send(...events);
}

/** 09:00 to 11:00 as "text/segment (other texts)". */
async function morning(phone) {
  const slots = await Promise.all(
    [9, 10, 11].map((hour) => driveEditor(phone.diary).slot(at(hour))),
  );
  return slots.map(({ entry, otherTexts }) =>
    [entry && `${entry.text}/${entry.segmentId}`, otherTexts.length > 0 && `(${otherTexts})`]
      .filter(Boolean)
      .join(' '),
  );
}

const ORDERS = [
  ['first', 'first'],
  ['first', 'last'],
  ['last', 'first'],
  ['last', 'last'],
];

describe.each(ORDERS)('when one phone acts %s and syncs %s', (acts, syncs) => {
  async function meet(one, other) {
    const deeds = [() => act(a, one), () => act(b, other)];
    for (const deed of acts === 'first' ? deeds : deeds.reverse()) await deed();
    await (syncs === 'first' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
    expect(await morning(b)).toEqual(await morning(a));
    return morning(a);
  }

  test.each([
    [
      'a rewording and a recolouring',
      edit(9, words('Swim')),
      edit(9, colour('fun')),
      ['Swim/fun', '', ''],
    ],
    [
      'a replacement and a recolouring',
      replace(9, 'Lunch', 'family'),
      edit(9, colour('money')),
      ['Lunch/family', '', ''],
    ],
    [
      'a replacement in the same colour and a recolouring',
      replace(9, 'Lunch', 'health'),
      edit(9, colour('money')),
      ['Lunch/health', '', ''],
    ],
    [
      'a move and a rewording',
      move(9, 10),
      edit(9, words('Swim')),
      [acts === 'first' ? 'Swim/health' : '(Swim)', 'Gym/health', ''],
    ],
    ['a move and a clear', move(9, 10), edit(9, words('')), ['', 'Gym/health', '']],
    ['the same move twice', move(9, 10), move(9, 10), ['', 'Gym/health', '']],
    ['different moves', move(9, 10), move(9, 11), ['', 'Gym/health', 'Gym/health']],
  ])('%s', async (_, one, other, expected) => {
    await act(a, edit(9, words('Gym'), colour('health')));
    await syncInTurn(a, b);
    expect(await meet(one, other)).toEqual(expected);
  });

  test('clearing the first hour of a block that the other moved later empties no other hour', async () => {
    await act(
      a,
      [9, 10].flatMap((hour) => edit(hour, words('Work'), colour('career'))),
    );
    await syncInTurn(a, b);
    expect(await meet(edit(9, words('')), move(9, 10, 2))).toEqual([
      '',
      'Work/career',
      'Work/career',
    ]);
  });

  test('a rewording and a swap meet only in the slot that was reworded', async () => {
    await act(a, [
      ...edit(9, words('Gym'), colour('health')),
      ...edit(10, words('Call'), colour('family')),
    ]);
    await syncInTurn(a, b);
    expect(await meet(edit(9, words('Swim')), move(9, 10))).toEqual([
      acts === 'first' ? 'Call/family (Swim)' : 'Swim/health (Call)',
      'Gym/health',
      '',
    ]);
  });

  test('the same words, with a colour on one phone only, have that colour', async () => {
    const plain = edit(9, words('Dinner'));
    expect(await meet(edit(9, words('Dinner'), colour('family')), plain)).toEqual([
      'Dinner/family',
      '',
      '',
    ]);
  });

  test('moving its own words leaves the same words of the other in that slot', async () => {
    const own = [...edit(9, words('Gym'), colour('health')), ...move(9, 10)];
    expect(await meet(own, edit(9, words('Gym'), colour('fun')))).toEqual([
      acts === 'first' ? 'Gym/fun' : '(Gym)',
      'Gym/health',
      '',
    ]);
  });
});

test('"Use this" brings back the text in its own colour, also after an Undo', async () => {
  await act(a, edit(9, words('Gym'), colour('health')));
  await act(b, edit(9, words('Call'), colour('family')));
  await syncInTurn(a, b);
  const useGym = edit(9, { type: 'useOtherText', text: 'Gym' });
  await act(b, [...useGym, { type: 'undo' }]);
  await syncInTurn(b, a);
  expect(await morning(a)).toEqual(['Call/family (Gym)', '', '']);
  await act(a, useGym);
  await syncInTurn(a, b);
  expect(await morning(b)).toEqual(['Gym/health', '', '']);
});

test('recolouring words just as a pull displaces them leaves the pulled words uncoloured', async () => {
  await act(a, edit(9, words('Gym')));
  await act(b, edit(9, words('Swim')));
  const editor = driveEditor(a.diary);
  await editor.send({ type: 'open', at: at(9) }, colour('fun'));
  const days = { [at(9).date]: await editor.day(at(9).date) };
  await syncInTurn(b, a);
  await changeSlots(a.diary, reduceEditor(editor.state, { type: 'save' }, days).changes);
  expect(await morning(a)).toEqual(['Gym/fun (Swim)', '', '']);
});

test('a fill that was cleared and given back can be moved with no conflict', async () => {
  const [from, to] = [9, 10].map((hour) => ({ ...at(hour), date: '2027-01-07' }));
  await saveRoutine(a.diary, {
    ...at(9),
    text: 'Gym',
    weekdays: [4],
    segmentId: null,
    active: true,
  });
  await act(a, [{ type: 'open', at: from }, { type: 'clear' }, { type: 'undo' }]);
  await act(a, [{ type: 'move', from: { ...from, hours: 1 }, to }]);
  await a.sync();
  expect(await a.entry(to)).toMatchObject({ text: 'Gym', otherTexts: [] });
});

test('conflicts on any date are listed on every phone until they are dismissed', async () => {
  const longAgo = { ...at(9), date: '2019-03-04' };
  b.skew = 1000;
  for (const [phone, text] of [
    [a, 'Gym'],
    [b, 'Swim'],
  ]) {
    await phone.save(longAgo, text);
    await savePulse(phone.diary, (await startCycle(phone.diary)).id, { energy: 3, note: text }, []);
  }
  await syncInTurn(a, b, a);
  const conflicts = await a.diary.read((reader) => listConflicts(reader, 50));
  expect(conflicts).toMatchObject([
    { entity: 'Pulse', weekStart: '2027-01-04', otherTexts: ['Gym'] },
    { entity: 'DiaryEntry', ...longAgo, otherTexts: ['Gym'] },
  ]);
  expect(b.status.conflicts).toBe(2);
  for (const conflict of conflicts) await dismissConflict(a.diary, conflict);
  await syncInTurn(a, b);
  expect([b.status.conflicts, await b.texts()]).toEqual([0, ['Swim']]);
});

test.each(['up to date', 'behind'])(
  'a restore brings back no corrected or cleared text, if the phone that is %s syncs first',
  async (first) => {
    await act(a, [...edit(9, words('Gmy')), ...edit(10, words('Secret'))]);
    await a.sync();
    const backup = await account.server.backup();
    await act(a, edit(9, words('Gyn')));
    await syncInTurn(a, b);
    await act(a, [...edit(9, words('Gym')), ...edit(10, words(''))]);
    await a.sync();
    await account.server.restore(backup);
    await (first === 'behind' ? syncInTurn(b, a, b) : syncInTurn(a, b, a));
    expect([await account.serverTexts(), await b.texts()]).toEqual([['Gym'], ['Gym']]);
  },
);

test('a slot with the last possible stamp can still be edited', async () => {
  const updatedAt = '9999-12-31T23:59:59.999Z';
  await seedRecords(account.server, account.email, [
    { entity: 'DiaryEntry', ...at(9), text: 'Zumba', updatedAt },
  ]);
  for (const [phone, text] of [
    [a, 'Swim'],
    [b, 'Gym'],
  ]) {
    await phone.sync();
    await act(phone, edit(9, words(text)));
    await phone.sync();
    expect([phone.badge, await account.serverTexts()]).toEqual(['synced', [text]]);
  }
});

test.each(['before', 'after'])(
  'a recoloured fill becomes an entry, and offers words that are pulled just %s',
  async (pulled) => {
    await saveRoutine(a.diary, { text: 'Walk', hour: 9, weekdays: [3] });
    await act(b, edit(9, words('Gym')));
    const editor = driveEditor(a.diary);
    await editor.send({ type: 'open', at: at(9) }, colour('fun'));
    const onScreen = { [at(9).date]: await editor.day(at(9).date) };
    if (pulled === 'before') await syncInTurn(b, a);
    a.skew += 1000;
    await changeSlots(a.diary, reduceEditor(editor.state, { type: 'save' }, onScreen).changes);
    await syncInTurn(b, a, b);
    for (const phone of [a, b]) expect(await morning(phone)).toEqual(['Walk/fun (Gym)', '', '']);
  },
);
