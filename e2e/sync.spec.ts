import { shiftDate } from '@Core/calendar';
import { SYNC_LIMITS } from '@Core/limits';
import { writeEntry } from './support/diary';
import {
  badge,
  button,
  EMAIL,
  expect,
  expectAccessible,
  expectBadge,
  expectSynced,
  goOffline,
  goOnline,
  restart,
  slot,
  test,
} from './support/fixtures';
import { rejectPushes } from './support/syncing';

const textsOf = (records) => records.map(({ text }) => text).sort();

test('check 9: offline sync', async ({ openPhone, serverRecords }) => {
  const page = await openPhone();
  await expectSynced(page);
  await goOffline(page);
  await expectBadge(page, 'offline');
  await writeEntry(page, 9, 'Gym');
  await writeEntry(page, 10, 'Emails');
  await expectBadge(page, '2 pending');
  await restart(page);
  await expectBadge(page, '2 pending');
  expect(await serverRecords(EMAIL, 'DiaryEntry')).toEqual([]);

  await goOnline(page);
  await expectSynced(page);
  expect(textsOf(await serverRecords(EMAIL, 'DiaryEntry'))).toEqual(['Emails', 'Gym']);
});

test('the sheet says what waits and why, and Sync now sends it', async ({ openPhone, server }) => {
  const page = await openPhone();
  await expectSynced(page);
  server.setMode('offline');
  await writeEntry(page, 9, 'Gym');
  await badge(page).click();
  const sheet = page.getByRole('dialog', { name: 'Sync' });
  await expect(sheet).toContainText('1 change is saved on this phone');
  await expect(sheet).toContainText('The server cannot be reached');
  await expect(sheet).toContainText('Last synced 6 Jan 2027, 13:2');
  await expectAccessible(page);
  server.setMode('online');
  await button(page, 'Sync now').click();
  await expect(sheet).toContainText('Everything on this phone is on the server');
});

test('one choice settles a block on any date, in the editor or the badge’s sheet', async ({
  openPhone,
  seed,
}) => {
  const written = (date, text, segmentId, updatedAt) =>
    [9, 10, 11].map((hour) => ({
      entity: 'DiaryEntry',
      date,
      hour,
      slot: 'A',
      text,
      segmentId,
      updatedAt,
    }));
  await seed(
    EMAIL,
    ['2026-03-04', '2026-11-20'].flatMap((date) => [
      ...written(date, 'Swim with Sam', 'health', '2026-12-01T09:00:00Z'),
      ...written(date, 'Emails', 'career', '2026-12-01T10:00:00Z'),
    ]),
  );
  const page = await openPhone();
  await expectBadge(page, 'conflict');
  await badge(page).click();
  const sheet = page.getByRole('dialog', { name: 'Sync' });
  await expect(sheet).toContainText(/disagree in 2 places.*Emails.*Swim with Sam/);
  await expectAccessible(page);
  await button(page, 'Open Wed 4 Mar 2026 · 09:00–12:00 slot A').click();
  await button(page, 'Keep Swim with Sam').click();
  await page.keyboard.press('Escape');
  await expect(slot(page, 11)).toHaveAccessibleName('11:00 slot A, Swim with Sam, Health');

  await badge(page).click();
  await button(page, 'Keep Emails').click();
  await expect(sheet).toContainText('Everything on this phone is on the server');
});

test('rejected items show their reason, Retry and Discard', async ({
  openPhone,
  serverRecords,
}) => {
  const page = await openPhone();
  await rejectPushes(page, ['Gym', 'Swim']);
  await writeEntry(page, 9, 'Gym');
  await writeEntry(page, 10, 'Swim');
  await writeEntry(page, 11, 'Emails');
  await expectBadge(page, '2 pending');
  await expect.poll(async () => textsOf(await serverRecords(EMAIL))).toEqual(['Emails']);
  await page.unrouteAll({ behavior: 'wait' });

  await badge(page).click();
  const card = (hour: string) => page.getByRole('group', { name: new RegExp(`Entry.*${hour}`) });
  await expect(card('09:00')).toContainText(/Gym.*hour/);
  await expectAccessible(page);
  await card('09:00').getByRole('button', { name: 'Retry' }).click();
  await expect(card('09:00')).toBeHidden();
  await card('10:00').getByRole('button', { name: 'Discard' }).click();
  const question = page.getByRole('dialog', { name: 'Discard this change?' });
  await question.getByRole('button', { name: 'Discard' }).click();
  await expect(card('10:00')).toBeHidden();
  await page.keyboard.press('Escape');

  await expectSynced(page);
  await expect(slot(page, 10)).toHaveAccessibleName('10:00 slot A, empty');
  expect(textsOf(await serverRecords(EMAIL))).toEqual(['Emails', 'Gym']);
});

test('a first sync shows today before the past, and Day can be typed in', async ({
  openPhone,
  seed,
}) => {
  const length = SYNC_LIMITS.pullRows * 1.25;
  const old = (n: number) => ({ date: shiftDate('2027-01-06', n + 1 - length), hour: 12 });
  await seed(
    EMAIL,
    Array.from({ length }, (_, n) => ({
      entity: 'DiaryEntry',
      ...old(n),
      slot: 'A',
      text: 'Lunch',
    })),
  );
  let release;
  const held = new Promise((done) => (release = done));
  const page = await openPhone({
    prepare: (page) => page.route(/pull\?since/, (route) => held.then(() => route.continue())),
  });
  await expect(page.getByText('Loading your diary: 80%')).toBeVisible();
  await expectBadge(page, 'syncing');
  await writeEntry(page, 9, 'Gym');
  await expect(slot(page, 12)).toContainText('Lunch');
  release();
  await expectSynced(page);
  await expect(page.getByText('Loading your diary')).toBeHidden();
});
