import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { readSettings } from '@Services/settings/settings';
import { syncState } from '@Services/sync/syncState';
import { driveEditor } from '../../driveEditor';
import { ManualClock } from '../../phone/ManualClock';
import { TestPhone } from '../../phone/TestPhone';
import { freshSession, pullRecords, seedRecords } from '../../serverRecords';
import { startStandIn } from '../../standIn';

// Version 0.1 wrote these: a phone's database with four unsent changes, a conflict and a draft, and
// the records that its server held.
const file = (name) => readFileSync(`test/released/phone/${name}`);
const synced = String(file('synced.jsonl'))
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const EMAIL = 'client@example.com';
const at = (hour) => ({ date: '2027-01-06', hour, slot: 'A' });

let server, phone, editor;
beforeEach(async () => {
  const clock = new ManualClock('2027-01-07T13:20');
  server = await startStandIn({ now: clock.now });
  await seedRecords(server, EMAIL, synced);
  phone = new TestPhone(server, clock);
  const { userId } = await freshSession(server, EMAIL);
  phone.disk.set(userId, new Database(gunzipSync(file('diary.sqlite.gz'))));
  await phone.signIn(EMAIL);
  editor = driveEditor(phone.diary);
});
afterEach(() => server.close());

async function expectWhole() {
  expect(await Promise.all([9, 10, 11, 12, 13].map((hour) => editor.slot(at(hour))))).toMatchObject(
    [
      { entry: { text: 'Gym', segmentId: 'health' }, otherTexts: ['Swim'] },
      { entry: { text: 'Work', segmentId: 'career' }, otherTexts: [] },
      { entry: null, otherTexts: [] },
      { entry: { text: 'Café ☕' } },
      { entry: null, draft: { values: { text: 'Half a thought' } } },
    ],
  );
  expect((await editor.day(at(9).date)).tasks).toMatchObject([{ title: 'Run 5 km', done: true }]);
  expect(await phone.diary.read(readSettings)).toMatchObject({ paperTone: 'dark' });
}

test.each(['the same', 'a restored'])('it opens whole, and syncs with %s server', async (which) => {
  await expectWhole();
  expect(phone.status).toMatchObject({ pending: 4, conflicts: 1 });
  if (which === 'the same') {
    const { syncEpoch } = (await freshSession(server, EMAIL)).me;
    await phone.diary.write(async (on) =>
      syncState.set(on, { ...(await syncState.get(on)), syncEpoch }),
    );
  }
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 0, problem: null, conflicts: 1 });
  await expectWhole();
  expect(await pullRecords(server, EMAIL, 'DailyTask')).toMatchObject([{ done: true }]);
  expect(await pullRecords(server, EMAIL, 'Pulse')).toMatchObject([
    { energy: 4, note: 'Going well' },
  ]);

  await editor.send({ type: 'open', at: at(9) }, { type: 'save' });
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 0, conflicts: 0 });
});
