import assert from 'node:assert/strict';
import { packAnswers } from '@Core/reflectionText';
import { UNTYPED_STAMP } from '@Core/stamps';
import { selectData } from '@Services/database/records';
import { pullRecords } from '../serverRecords';
import { checkDeletion } from './deletions';
import { EMAIL, type World } from './World';

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const isUnique = (keys: string[]) => new Set(keys).size === keys.length;
const isUntyped = (record) => record.updatedAt === UNTYPED_STAMP;

function textsHeld(record): string[] {
  if (!record.otherTexts) return [];
  const own = record.text ?? record.note ?? packAnswers(record);
  return record.deleted ? record.otherTexts : [own, ...record.otherTexts];
}

/** Lets every phone finish, then holds the rows against what the users did. */
export async function checkOutcome(world: World) {
  const { server, users, ledger } = world;
  for (const user of [...users, ...users]) await user.syncCalmly();
  await checkDeletion(world);
  const records = await pullRecords(server, EMAIL);
  const rows = byId(records);

  for (const { phone } of users) {
    assert.deepEqual(await phone.outbox(), [], 'An outbox did not drain');
    assert.equal(phone.status.problem, null, 'A phone could not finish syncing');
    const held = await phone.diary.read((on) => selectData(on, 'SELECT data FROM records'));
    assert.deepEqual(byId(held), rows, 'A phone and the server disagree');
  }

  const entries = records.filter((record) => record.date && record.slot && !record.deleted);
  const fills = entries.filter(isUntyped);
  assert(isUnique(entries.map((at) => at.date + at.hour + at.slot)), 'A slot has two entries');
  assert(isUnique(fills.map((fill) => fill.date + fill.fromRoutineId)), 'A routine filled twice');

  const texts = new Map(records.map((record) => [record.id, textsHeld(record)]));
  const lost = ledger.losses(texts);
  assert(lost.length === 0, `Text vanished unseen: ${lost}`);
  for (const record of records.filter((one) => !isUntyped(one))) {
    const strays = textsHeld(record).filter((text) => !ledger.wasWritten(record.id, text));
    assert(strays.length === 0, `A fill or deleted text was kept as if typed: ${strays}`);
  }
  for (const id of ledger.edited) {
    assert(rows.has(id) && !isUntyped(rows.get(id)), 'An edit is missing, or a fill beat it');
  }
  for (const id of ledger.closedCycles) {
    assert.equal(rows.get(id)?.status, 'closed', 'A closed cycle reopened');
  }
}
