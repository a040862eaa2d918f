import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { checkClosedDiaries } from '@Services/account/closedDiaries';
import { deletionNotice, storedSession, storeSession } from '@Services/account/Device';
import { keepFormDraft, endingDraft } from '@Services/database/formDrafts';
import { savePulse } from '@Services/planning/checkIns';
import { startCycle } from '@Services/planning/cycles';
import { addPlanItem, changePlanItem } from '@Services/planning/planItems';
import { listRoutines, saveRoutine } from '@Services/routines/routines';
import { eraseKeptTexts, keptTexts } from '@Services/sync/erasure';
import { driveEditor } from '../driveEditor';
import { ManualClock } from '../phone/ManualClock';
import { pullRecords } from '../serverRecords';
import { accountPerTest, loseAnswer, refusal, wait } from './phones';

const account = accountPerTest();
const HOUR = 3600_000;
const DELETION = '/me/deletion-request';

const at = (hour) => ({ date: '2027-01-06', hour, slot: 'A' });
const open = (hour) => ({ type: 'open', at: at(hour) });
const type = (text) => ({ type: 'type', text });
const SAVE = { type: 'save' };
const act = (phone, ...events) => driveEditor(phone.diary).send(...events);
const write = (phone, hour, text) => act(phone, open(hour), type(text), SAVE);
const holds = ({ disk }, text) =>
  [...disk.values()].some((file) => file.serialize().includes(text));

async function phoneWithSecret() {
  const phone = await account.phone();
  await write(phone, 8, 'Secret');
  await phone.sync();
  return phone;
}

/** Deletes the account's data from another phone, while this one has no network for two hours. */
async function deleteElsewhere(phone) {
  const { fetch } = phone;
  phone.fetch = () => Promise.reject(new TypeError('Network request failed'));
  const other = await account.phone();
  await account.clock.advance(HOUR);
  await other.account.eraseOnServer();
  await other.account.signOut();
  await account.clock.advance(HOUR);
  phone.fetch = fetch;
}

async function hear(phone) {
  if (phone.account) await phone.sync();
  await phone.erasing;
}

const keptOn = async ({ diary }) =>
  ((await diary.read(keptTexts.get)) ?? []).map(({ text }) => text);

/** Lets the phone hear of the deletion and sign in again, and gives the texts that it has kept. */
async function survivors(phone) {
  await hear(phone);
  expect([phone.keychain, holds(phone, 'Secret')]).toEqual([null, false]);
  await phone.signIn(account.email);
  await phone.sync();
  expect([phone.badge, await phone.texts()]).toEqual(['synced', []]);
  expect(await pullRecords(account.server, account.email)).toEqual([]);
  return keptOn(phone);
}

test.each(['in use', 'long idle'])(
  'a phone %s empties itself, signs out and says why',
  async (state) => {
    const phone = await phoneWithSecret();
    await deleteElsewhere(phone);
    if (state === 'long idle') {
      const session = await storedSession(phone.device());
      await storeSession(phone.device(), {
        ...session,
        tokens: { ...session.tokens, expiresAt: 0 },
      });
      await phone.restart();
    }
    phone.requests = [];
    await hear(phone);
    expect([phone.requests.length, phone.keychain, phone.disk.size]).toEqual([1, null, 0]);
    expect(await deletionNotice.get(phone.device())).toEqual({ hasNewWords: false });
  },
);

test.each([0, -9000, 9000])(
  'only what was typed since is kept, on a clock %i hours out',
  async (hours) => {
    const phone = await phoneWithSecret();
    phone.skew = hours * HOUR;
    await write(phone, 9, 'Secret, unsent');
    await deleteElsewhere(phone);
    await write(phone, 10, 'Typed after');
    await act(phone, open(11), type('Half a thought'));
    expect(await survivors(phone)).toEqual(['Typed after', 'Half a thought']);
  },
);

test('a reworded text is kept whole until it is erased, and one typed over or cleared is not', async () => {
  const phone = await account.phone();
  const reworded = 'Call mum about the house and call dad about the car';
  await write(phone, 8, 'Call mum about the house');
  await deleteElsewhere(phone);
  await write(phone, 8, 'Secret');
  await write(phone, 8, reworded);
  await write(phone, 9, 'Secret too');
  await act(phone, open(9), { type: 'clear' });
  expect(await survivors(phone)).toEqual([reworded]);
  await phone.restart();
  expect(await phone.account.unsavedWork()).toEqual({ pending: 0, drafts: 1 });
  await eraseKeptTexts(phone.diary);
  expect(holds(phone, 'Call mum')).toBe(false);
});

test('a phone that asks for a sign-in still hears of a deletion, with no restart', async () => {
  const phone = await phoneWithSecret();
  account.server.setMode('unauthorized');
  await phone.sync();
  expect(phone.badge).toBe('signIn');
  account.server.setMode('online');
  await (await account.phone()).account.eraseOnServer();
  await wait(phone, 5000);
  await phone.erasing;
  expect(phone.disk.size).toBe(0);
});

test.each([
  ['moved', [{ type: 'move', from: { ...at(8), hours: 1 }, to: at(12) }]],
  ['recoloured', [open(8), { type: 'pickSegment', id: 'fun' }, SAVE]],
  ['cleared and brought back', [open(8), { type: 'clear' }, { type: 'undo' }]],
  ['stretched over more hours', [open(8), { type: 'selectUntil', hour: 11 }, SAVE]],
  [
    'taken from a chip',
    [open(12), { type: 'useChip', visitId: 1, chip: { text: 'Secret', segmentId: null } }],
  ],
  ['copied to another day', [{ type: 'copyDay', from: '2027-01-06', to: '2027-01-07' }]],
  [
    'typed on and put back',
    [open(8), type('Secret!'), type('Secret'), { type: 'pickSegment', id: 'fun' }, SAVE],
  ],
])('old words do not become new by being %s', async (_, events) => {
  const phone = await phoneWithSecret();
  await deleteElsewhere(phone);
  await act(phone, ...events);
  expect(JSON.stringify(await phone.outbox())).toContain('Secret');
  expect(await survivors(phone)).toEqual([]);
});

test.each([
  [[], []],
  [[type('A plan, then a walk')], ['A plan, then a walk']],
])('an editor that was open keeps its text only if more was typed since', async (typing, kept) => {
  const phone = await account.phone();
  const editor = driveEditor(phone.diary);
  await editor.send(open(9), type('A plan'));
  await deleteElsewhere(phone);
  await editor.send(...typing, SAVE);
  expect(await survivors(phone)).toEqual(kept);
});

test('new words stay new when moved, or when the old diary had them too', async () => {
  const phone = await phoneWithSecret();
  await write(phone, 9, 'Gym');
  await deleteElsewhere(phone);
  await write(phone, 10, 'Gym');
  await act(phone, { type: 'move', from: { ...at(10), hours: 1 }, to: at(8) });
  expect(await survivors(phone)).toEqual(['Gym']);
});

test('texts typed into forms are kept too, field by field', async () => {
  const phone = await account.phone();
  const { diary } = phone;
  const cycle = await startCycle(diary);
  const goal = await addPlanItem(diary, 'Goal', cycle.id, { title: 'Secret', target: 'Secret' });
  const action = await addPlanItem(diary, 'Action', goal.id, { title: 'Secret' });
  const task = await addPlanItem(diary, 'DailyTask', action.id, {
    title: 'Secret',
    date: at(8).date,
  });
  const fields = {
    text: 'Secret',
    weekdays: [7],
    hour: 6,
    hours: 1,
    slot: 'A',
    segmentId: null,
    active: true,
  };
  await saveRoutine(diary, fields);
  const [routine] = await diary.read(listRoutines);
  const reflection = { id: 'reflection', scope: '' };
  await typeInForm({ wentWell: 'Secret' }, reflection);
  await deleteElsewhere(phone);

  async function typeInForm(changes, draft = { id: 'form', scope: '' }) {
    await keepFormDraft(diary, draft, changes, [], true);
    return endingDraft(diary, draft);
  }
  const [title, target] = ['Stretch', 'Twice a week'];
  await changePlanItem(await typeInForm({ title }), 'DailyTask', task.id, { title });
  await changePlanItem(await typeInForm({ target }), 'Goal', goal.id, { target });
  await savePulse(await typeInForm({ note: 'Tired' }), cycle.id, { energy: 2, note: 'Tired' }, []);
  await saveRoutine(await typeInForm({ hour: 7 }), { hour: 7 }, routine.id);
  await typeInForm({ wentWell: 'Secret', change: 'Sleep mo' }, reflection);
  expect(await survivors(phone)).toEqual([title, target, 'Tired', 'Sleep mo']);
});

test('entries that 0.1.0 left unsent are judged too', async () => {
  // 80a113d saved "Secret" at 13:20 UTC, then at 15:20 moved it and saved "Typed after".
  const file = gunzipSync(readFileSync('test/released/phone/0.1.0/unsentEntries.sqlite.gz'));
  account.clock = new ManualClock('2027-01-06T13:20:00Z');
  account.email = 'client@example.com';
  const phone = await account.phone();
  phone.disk.set(phone.diary.userId, new Database(file));
  await phone.restart();
  await deleteElsewhere(phone);
  expect(await survivors(phone)).toEqual(['Typed after']);
});

test('a screen cannot write to the diary once the news has come', async () => {
  const phone = await phoneWithSecret();
  const editor = driveEditor(phone.diary);
  await editor.send(open(8), { type: 'pickSegment', id: 'fun' });
  await deleteElsewhere(phone);
  await write(phone, 9, 'Typed after');
  await hear(phone);
  await expect(editor.send(SAVE)).rejects.toThrow();
  expect(holds(phone, 'Secret')).toBe(false);
});

test('a second deletion takes the words that the first left on a signed-out phone', async () => {
  const phone = await account.phone();
  await deleteElsewhere(phone);
  await write(phone, 9, 'Typed between');
  await hear(phone);
  await checkClosedDiaries(phone.device());
  expect(holds(phone, 'Typed between')).toBe(true);
  await deleteElsewhere(phone);
  await checkClosedDiaries(phone.device());
  expect(phone.disk.size).toBe(0);
});

test('a diary left closed under another account goes too, and that account is untouched', async () => {
  const phone = await phoneWithSecret();
  await phone.account.close();
  await phone.signIn('partner@example.com');
  await write(phone, 8, 'Their own');
  await checkClosedDiaries(phone.device());
  expect(holds(phone, 'Secret')).toBe(true);
  await deleteElsewhere(phone);
  await checkClosedDiaries(phone.device());
  expect([holds(phone, 'Secret'), await phone.texts()]).toEqual([false, ['Their own']]);
  expect([...phone.secrets.keys()]).toEqual(['session']);
});

test('a phone whose session the server has lost is emptied as it signs in again', async () => {
  const phone = await phoneWithSecret();
  await deleteElsewhere(phone);
  await write(phone, 9, 'Typed after');
  await phone.account.close();
  await phone.signIn(account.email);
  expect([await phone.texts(), await keptOn(phone)]).toEqual([[], ['Typed after']]);
  await phone.sync();
  expect([phone.badge, await account.serverTexts()]).toEqual(['synced', []]);
});

test('a phone killed at any point of emptying itself finishes at its next launch', async () => {
  for (let fuse = 0, wasKilled = true; wasKilled; fuse++) {
    const phone = await phoneWithSecret();
    await deleteElsewhere(phone);
    await write(phone, 9, `Typed-after-${fuse}`);
    phone.process.fuse = fuse;
    await hear(phone);
    wasKilled = !phone.process.alive;
    if (wasKilled) await phone.restart();
    phone.process.fuse = Infinity;
    expect(await survivors(phone)).toEqual([`Typed-after-${fuse}`]);
    phone.process.kill();
  }
});

test('a deletion is followed before a restore, so the old records are not sent again', async () => {
  const phone = await phoneWithSecret();
  const backup = await account.server.backup();
  await deleteElsewhere(phone);
  await account.server.restore(backup);
  expect(await survivors(phone)).toEqual([]);
});

test('a deletion whose answer is lost is still reported as done', async () => {
  const phone = await phoneWithSecret();
  phone.intercept(DELETION, loseAnswer);
  await phone.account.eraseOnServer();
  expect(await account.serverTexts()).toEqual([]);
});

test('if the network stays down after it, the phone empties itself at its next contact', async () => {
  const phone = await phoneWithSecret();
  phone.intercept(DELETION, loseAnswer, 2);
  await expect(phone.account.eraseOnServer()).rejects.toThrow();
  expect(await phone.texts()).toEqual(['Secret']);
  expect(await survivors(phone)).toEqual([]);
});

test('a deletion that the server fails wipes nothing', async () => {
  const phone = await phoneWithSecret();
  phone.intercept(DELETION, () => refusal(500), 2);
  await expect(phone.account.eraseOnServer()).rejects.toThrow();
  await phone.sync();
  expect([phone.badge, await phone.texts()]).toEqual(['synced', ['Secret']]);
});

test('text that is typed and then removed stays nowhere on the phone', async () => {
  const phone = await account.phone();
  await act(phone, open(9), type('Secret'), type('Gym'), SAVE);
  expect(holds(phone, 'Secret')).toBe(false);
});
