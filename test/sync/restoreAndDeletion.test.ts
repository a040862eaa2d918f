import { countDrafts, putDraft } from '@Services/database/drafts';
import { accountPerTest, loseAnswer } from './phones';

const account = accountPerTest();
const HOUR = 3600_000;

async function restoredWithout(phone, text: string) {
  const backup = await account.server.backup();
  await phone.save(9, text);
  await phone.sync();
  return () => account.server.restore(backup);
}

test('after a restore a phone sends what the backup lacks, with its other texts', async () => {
  const phone = await account.phone();
  const restore = await restoredWithout(phone, 'Gym');
  await phone.save(9, 'Swim', []);
  await phone.sync();
  await restore();
  await phone.sync();
  expect([phone.badge, await account.serverTexts()]).toEqual(['synced', ['Gym', 'Swim']]);
});

test.each(['/sync/push', '/sync/pull'])('a restore just before %s loses nothing', async (path) => {
  const phone = await account.phone();
  const restore = await restoredWithout(phone, 'Gym');
  await phone.save(10, 'Swim');
  phone.intercept(path, (pass) => restore().then(pass));
  await phone.sync();
  expect(await account.serverTexts()).toEqual(['Gym', 'Swim']);
});

/** Deletes the account's data from another phone, a while after and before all else. */
async function deleteElsewhere() {
  const other = await account.phone();
  await account.clock.advance(HOUR);
  await other.account.eraseOnServer();
  await other.account.signOut();
  await account.clock.advance(HOUR);
}

test.each([0, -9000, 9000])(
  'a deletion elsewhere leaves only what was typed after it, on a clock %i hours out',
  async (hours) => {
    const phone = await account.phone();
    phone.skew = hours * HOUR;
    await phone.save(8, 'Secret, sent');
    await phone.sync();
    await phone.save(9, 'Secret, unsent');
    await phone.diary.write((on) => putDraft(on, 'id', 'day', { values: 'Secret', replaces: [] }));
    phone.process.kill();
    await deleteElsewhere();
    await phone.restart();
    await phone.save(9, 'Typed after');
    await phone.save(8, '');
    phone.requests = [];
    await phone.sync();

    expect([await phone.texts(), await account.serverTexts()]).toEqual([
      ['Typed after'],
      ['Typed after'],
    ]);
    expect([phone.status.erasures, await phone.diary.read(countDrafts)]).toEqual([1, 0]);
    expect(JSON.stringify(phone.sent('/sync/push').slice(1))).not.toContain('Secret');
    expect(phone.disk.get(phone.diary.userId).serialize().includes('Secret')).toBe(false);
  },
);

test('a deletion is followed before a restore, so the old records are not sent again', async () => {
  const phone = await account.phone();
  await phone.save(8, 'Secret');
  await phone.sync();
  const backup = await account.server.backup();
  phone.process.kill();
  await deleteElsewhere();
  await account.server.restore(backup);
  await phone.restart();
  await phone.sync();
  expect([await phone.texts(), await account.serverTexts()]).toEqual([[], []]);
});

test('a deletion whose answer is lost wipes nothing until the server confirms it', async () => {
  const phone = await account.phone();
  await phone.save(8, 'Secret');
  await phone.sync();
  phone.intercept('/me/deletion-request', loseAnswer);
  await expect(phone.account.eraseOnServer()).rejects.toThrow();
  expect(await phone.texts()).toEqual(['Secret']);
  await phone.sync();
  expect(await phone.texts()).toEqual([]);
});

test('a phone that signs in after a deletion keeps all that is typed on it', async () => {
  await deleteElsewhere();
  const phone = await account.phone();
  await phone.save(9, 'Fresh start');
  await phone.sync();
  expect([phone.status.erasures, await account.serverTexts()]).toEqual([0, ['Fresh start']]);
});
