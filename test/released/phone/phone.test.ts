import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { selectData } from '@Services/database/records';
import { slotDraftFrom } from '@Services/entries/slotDrafts';
import { readSettings } from '@Services/settings/settings';
import { keptTexts } from '@Services/sync/erasure';
import { syncState } from '@Services/sync/syncState';
import { driveEditor } from '../../driveEditor';
import { ManualClock } from '../../phone/ManualClock';
import { TestPhone } from '../../phone/TestPhone';
import { freshSession, pullRecords, seedRecords } from '../../serverRecords';
import { startStandIn } from '../../standIn';

// Each release wrote its own folder: a phone's database with unsent changes, conflicts and a draft,
// and the records that its server held. Slots are given as "text/segment (other texts)".
const RELEASES = {
  '0.1.0': {
    slots: { 9: 'Gym/health (Swim/null)', 10: 'Work/career', 11: '', 12: 'Café ☕/null' },
    status: { pending: 4, conflicts: 1 },
    paperTone: 'dark',
  },
  // It cleared "Therapy" at 05:00, and its move of "Read" gave way to another phone's clear. Unsent
  // are a rewording at 09:00, a colour at 10:00, a move to 12:00, an entry at 13:00 and a tick.
  '0.2.0': {
    slots: {
      ...{ 5: '', 6: 'Gym/health (Swim/fun)', 7: '', 8: '(Read/growth)', 9: 'Work/career' },
      ...{ 10: 'Call/friends', 11: '', 12: 'Walk/health', 13: 'Café ☕/null' },
    },
    status: { pending: 6, conflicts: 2 },
    paperTone: 'cream',
  },
};

const EMAIL = 'client@example.com';
const at = (hour) => ({ date: '2027-01-06', hour: Number(hour), slot: 'A' });
const file = (release, name) => readFileSync(`test/released/phone/${release}/${name}`);
const diaryOf = (release) => new Database(gunzipSync(file(release, 'diary.sqlite.gz')));

let server, clock;
beforeAll(async () => (server = await startStandIn({ now: () => clock?.now() ?? new Date() })));
beforeEach(() => {
  clock = new ManualClock('2027-01-07T13:20');
  return server.reset();
});
afterAll(() => server.close());

function seedServer(release) {
  const lines = String(file(release, 'synced.jsonl')).trim().split('\n');
  return seedRecords(
    server,
    EMAIL,
    lines.map((line) => JSON.parse(line)),
  );
}

async function upgradedPhone(release) {
  const phone = new TestPhone(server, clock);
  phone.disk.set((await freshSession(server, EMAIL)).userId, diaryOf(release));
  return phone.signIn(EMAIL);
}

describe.each(Object.entries(RELEASES))(
  'a phone of %s',
  (release, { slots, status, paperTone }) => {
    async function expectWhole({ diary }) {
      const editor = driveEditor(diary);
      const shown = {};
      for (const hour of Object.keys(slots)) {
        const { entry, otherTexts, otherDetails } = await editor.slot(at(hour));
        const others = otherTexts.map((text) => `(${text}/${otherDetails[text].segmentId})`);
        shown[hour] = [entry && `${entry.text}/${entry.segmentId}`, ...others]
          .filter(Boolean)
          .join(' ');
      }
      expect(shown).toEqual(slots);
      expect((await editor.day(at(9).date)).tasks).toMatchObject([
        { title: 'Run 5 km', done: true },
      ]);
      expect(await diary.read(readSettings)).toMatchObject({ paperTone });
    }

    beforeEach(() => seedServer(release));

    test('reopens its draft, which leaving then saves', async () => {
      const { diary } = await upgradedPhone(release);
      const { date } = at(9);
      const query = 'SELECT data FROM drafts WHERE scope = ?';
      const [row] = await diary.read((on) => selectData(on, query, date));
      const [editor, draft] = [driveEditor(diary), slotDraftFrom(date, row)];
      await editor.send({ type: 'resume', draft }, { type: 'close' });
      expect(await editor.slot(draft.at)).toMatchObject({
        entry: { text: 'Half a thought' },
        otherTexts: [],
      });
    });

    test.each(['the same', 'a restored'])(
      'opens whole, and syncs with %s server',
      async (which) => {
        const phone = await upgradedPhone(release);
        await expectWhole(phone);
        expect(phone.status).toMatchObject(status);
        if (which === 'the same') {
          const { syncEpoch } = (await freshSession(server, EMAIL)).me;
          await phone.diary.write(async (on) =>
            syncState.set(on, { ...(await syncState.get(on)), syncEpoch }),
          );
        }
        await phone.sync();
        expect(phone.status).toMatchObject({ ...status, pending: 0, problem: null });
        await expectWhole(phone);
        expect(await pullRecords(server, EMAIL, 'DailyTask')).toMatchObject([{ done: true }]);
        expect(await pullRecords(server, EMAIL, 'Pulse')).toMatchObject([
          { energy: 4, note: 'Going well' },
        ]);

        for (const hour of Object.keys(slots)) {
          await driveEditor(phone.diary).send({ type: 'open', at: at(hour) }, { type: 'save' });
        }
        await phone.sync();
        expect(phone.status).toMatchObject({ pending: 0, conflicts: 0 });
      },
    );

    test('that is not upgraded can push its outbox as it is', async () => {
      const items = diaryOf(release)
        .prepare(
          'SELECT id, entity, record_id AS recordId, op, payload FROM outbox ORDER BY position',
        )
        .all()
        .map((item) => ({ ...item, payload: JSON.parse(item.payload) }));
      const { accessToken } = await freshSession(server, EMAIL);
      await server.call(accessToken, 'POST', '/sync/push', { items });
      const phone = await new TestPhone(server, clock).signIn(EMAIL);
      await phone.sync();
      await expectWhole(phone);
      expect(JSON.stringify(await pullRecords(server, EMAIL))).not.toContain('checksum');
    });
  },
);

test('the checksums that 0.2.0 kept of cleared texts leave the file', async () => {
  const [upgraded] = (await upgradedPhone('0.2.0')).disk.values();
  const holdsOne = (database) => database.serialize().includes('checksum');
  expect([diaryOf('0.2.0'), upgraded].map(holdsOne)).toEqual([true, false]);
});

test('what was typed in 0.2.0 after a deletion is kept, and what was moved or recoloured is not', async () => {
  clock = new ManualClock('2027-01-06T13:00:00Z');
  const { accessToken } = await freshSession(server, EMAIL);
  await server.call(accessToken, 'POST', '/me/deletion-request');
  const kept = await (await upgradedPhone('0.2.0')).diary.read(keptTexts.get);
  expect(kept.map(({ text }) => text)).toEqual(['Work', 'Café ☕', 'Half a thought']);
});
