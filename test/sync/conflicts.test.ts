import { reduceEditor } from '@Core/editor/reduceEditor';
import { changeSlots } from '@Services/entries/changeSlots';
import { savePulse } from '@Services/planning/checkIns';
import { startCycle } from '@Services/planning/cycles';
import { saveRoutine } from '@Services/routines/routines';
import { keepCheckInVersion, listConflicts } from '@Services/sync/conflicts';
import { driveEditor } from '../driveEditor';
import { pullRecords, seedRecords } from '../serverRecords';
import { accountPerTest, syncInTurn } from './phones';

const account = accountPerTest();
const at = (hour) => ({ date: '2027-01-06', hour, slot: 'A' });

const edit = (hour, ...events) => [{ type: 'open', at: at(hour) }, ...events, { type: 'save' }];
const words = (text) => ({ type: 'type', text });
const colour = (id) => ({ type: 'pickSegment', id });
const move = (from, to, hours = 1) => [{ type: 'move', from: { ...at(from), hours }, to: at(to) }];
const replace = (hour, text, id) => edit(hour, words(''), words(text), colour(id));
const TASK = { id: '00000000-0000-4000-8000-000000000001', title: 'Run', segmentId: null };
const link = { type: 'toggleTask', task: TASK };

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
      edit(9, words('Gym class')),
      edit(9, colour('fun')),
      ['Gym class/fun', '', ''],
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
      edit(9, words('Gym class')),
      [acts === 'first' ? 'Gym class/health' : '(Gym class)', 'Gym/health', ''],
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

  test('a recolouring writes no words, even over an entry that 0.1.0 wrote on a routine', async () => {
    await seedRecords(account.server, account.email, [
      {
        entity: 'Routine',
        ...at(9),
        text: 'Work',
        weekdays: [3],
        active: true,
        createdAt: '2019-01-01T00:00:00Z',
      },
      { entity: 'DiaryEntry', ...at(9), text: 'Gym' },
    ]);
    await syncInTurn(a, b);
    expect((await meet(edit(9, words('Gym class')), edit(9, colour('fun'))))[0]).toBe(
      'Gym class/fun',
    );
  });

  test('a rewording and a swap meet only in the slot that was reworded', async () => {
    await act(a, [
      ...edit(9, words('Gym'), colour('health')),
      ...edit(10, words('Call'), colour('family')),
    ]);
    await syncInTurn(a, b);
    expect(await meet(edit(9, words('Gym class')), move(9, 10))).toEqual([
      acts === 'first' ? 'Call/family (Gym class)' : 'Gym class/health (Call)',
      'Gym/health',
      '',
    ]);
  });

  test.each([
    ['reworded', edit(9, words('Gym class')), TASK.id],
    ['replaced', replace(9, 'Lunch', 'family'), null],
  ])('a task is linked to an entry that the other phone has %s', async (_, other, taskId) => {
    await act(a, edit(9, words('Gym')));
    await syncInTurn(a, b);
    await meet(edit(9, link), other);
    expect(await a.entry(9)).toMatchObject({ taskId, otherTexts: [] });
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

test('a block is one conflict, which one choice settles, with its own colour and task', async () => {
  const until17 = { type: 'selectUntil', hour: 17 };
  await act(a, edit(9, words('Work'), colour('career'), link, until17));
  await act(b, edit(9, words('Trip'), colour('fun'), until17));
  await syncInTurn(a, b);
  const [conflict, ...others] = await b.diary.read(listConflicts);
  expect([conflict.hours, others, b.badge]).toEqual([8, [], 'conflict']);

  const keepWork = { type: 'keepVersion', conflict, text: 'Work' };
  await act(b, [keepWork, { type: 'undo' }]);
  await syncInTurn(b, a);
  expect(await morning(a)).toEqual(Array(3).fill('Trip/fun (Work)'));
  await act(a, [keepWork]);
  await syncInTurn(a, b);
  expect([await b.texts(), b.badge]).toEqual([Array(8).fill('Work'), 'synced']);
  expect(await b.entry(16)).toMatchObject({ segmentId: 'career', taskId: TASK.id });
});

test.each([
  ['reworded', edit(9, words('Gym class')), 'Gym class/fun'],
  ['replaced', replace(9, 'Lunch', 'family'), 'Gym/fun (Lunch)'],
])('a colour picked in an open sheet, whose entry is then %s', async (_, elsewhere, expected) => {
  await act(a, edit(9, words('Gym')));
  await syncInTurn(a, b);
  const editor = driveEditor(a.diary);
  await editor.send({ type: 'open', at: at(9) }, colour('fun'));
  await act(b, elsewhere);
  await syncInTurn(b, a);
  await editor.send({ type: 'save' });
  expect(await morning(a)).toEqual([expected, '', '']);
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

test('conflicts on any date are listed on every phone until a version is kept', async () => {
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
  const conflicts = await a.diary.read(listConflicts);
  const versions = [{ text: 'Swim' }, { text: 'Gym' }];
  expect(conflicts).toMatchObject([
    { entity: 'Pulse', cycle: { weekStart: '2027-01-04' }, versions },
    { entity: 'DiaryEntry', ...longAgo, versions },
  ]);
  expect(b.status.conflicts).toBe(2);
  await keepCheckInVersion(a.diary, conflicts[0], 'Gym');
  await act(a, [{ type: 'keepVersion', conflict: conflicts[1], text: 'Swim' }]);
  await syncInTurn(a, b);
  expect([b.status.conflicts, await b.texts()]).toEqual([0, ['Swim']]);
  expect(await pullRecords(account.server, account.email, 'Pulse')).toMatchObject([
    { note: 'Gym' },
  ]);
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
