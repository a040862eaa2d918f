import { deletedRowTest } from './deletedRows';

const deletionRequestedAt = '2027-01-06T12:00:00.000Z';
const [EARLIER, LATER] = ['2027-01-05T00:00:00.000Z', '2027-01-07T00:00:00.000Z'];
const [ENDED, SIGNED_IN] = [[{ erased: 1 }], [{ erased: 1 }, { erased: 0 }]];

/** A row that reached the server `ms` after the deletion. */
const row = (ms, updatedAt, entity = 'DiaryEntry') => ({
  entity,
  serverTime: Date.parse(deletionRequestedAt) + ms,
  body: JSON.stringify({ updatedAt }),
});

test.each([
  ['arrived before it, from a fast clock', SIGNED_IN, [row(-9000, LATER)]],
  ['were uploaded ahead of the clock', ENDED, [-1, 0, 1, 2].map((ms) => row(ms, LATER))],
  ['end such an upload', ENDED, [row(4000, EARLIER), row(4001, EARLIER)]],
])('a deletion covers rows that %s', (_, sessions, rows) => {
  expect(rows.filter(deletedRowTest({ deletionRequestedAt, sessions }))).toEqual(rows);
});

test.each([
  ['a new session wrote with a slow clock', SIGNED_IN, [row(9000, EARLIER)]],
  ['were written before signing out again', ENDED, [row(9000, EARLIER, 'Cycle'), row(9001, LATER)]],
  ['release 0.1.0 backed up', undefined, [row(9000, EARLIER)]],
  ['this release backed up', ENDED, [{ ...row(0, EARLIER), serverTime: undefined }]],
])('a deletion spares rows that %s', (_, sessions, rows) => {
  expect(rows.filter(deletedRowTest({ deletionRequestedAt, sessions }))).toEqual([]);
});
