import assert from 'node:assert/strict';
import { isAutomatic, otherSegmentsOf } from '@Core/merge';
import { packAnswers } from '@Core/reflectionText';
import { selectData } from '@Services/database/records';
import { pullRecords } from '../serverRecords';
import { checkDeletion } from './deletions';
import { EMAIL, type World } from './World';

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const isEntry = (record) => record.date && record.slot;
const isTypedOnce = (text: string) => /^(Text|Chip)/.test(text);

function textsHeld(record): string[] {
  if (!record.otherTexts) return [];
  const own = isAutomatic(record) ? '' : (record.text ?? record.note ?? packAnswers(record));
  return [own, ...record.otherTexts].filter(Boolean);
}

function assertNone(found: string[], message: string) {
  assert(found.length === 0, `${message}: ${found}`);
}

/** Lets every phone finish, then holds the rows against what the users did. */
export async function checkOutcome(world: World) {
  const { server, users } = world;
  for (const user of [...users, ...users]) await user.syncCalmly();
  await checkDeletion(world);
  const records = await pullRecords(server, EMAIL);

  for (const { phone } of users) {
    assert.deepEqual(await phone.outbox(), [], 'An outbox did not drain');
    assert.equal(phone.status.problem, null, 'A phone could not finish syncing');
    const held = await phone.diary.read((on) => selectData(on, 'SELECT data FROM records'));
    assert.deepEqual(byId(held), byId(records), 'A phone and the server disagree');
  }
  checkTexts(world, records);
  checkFields(world, records);
}

function checkTexts({ ledger, users, wasRestored }: World, records) {
  const held = new Map(records.map((record) => [record.id, textsHeld(record)]));
  // A text is not offered beside a fill that says the same.
  const shown = new Map(records.map(({ id, text }) => [id, [text, ...held.get(id)]]));
  assertNone(ledger.losses(shown), 'Text vanished unseen');
  for (const [id, texts] of held) {
    const strays = texts.filter((text) => !ledger.wasWritten(id, text));
    assertNone(strays, 'A fill or deleted text was kept as if typed');
  }

  // The released app's edit names only the text before it, which a restored server may not hold.
  if (ledger.hasDiscarded || (wasRestored && users.some((user) => user.isReleased))) return;
  assertNone(ledger.returns(held).filter(isTypedOnce), 'A replaced text came back');
  const typed = records.filter((one) => isEntry(one) && !one.deleted && isTypedOnce(one.text));
  assertNone(ledger.surplus(typed.map(({ text }) => text)), 'A move doubled or revived a text');
}

function checkFields({ ledger, wasRestored }: World, records) {
  const rows = byId(records);
  for (const id of ledger.edited) assert(rows.has(id), 'An edited record is missing');
  for (const id of ledger.closedCycles) {
    assert.equal(rows.get(id)?.status, 'closed', 'A closed cycle reopened');
  }

  for (const record of records) {
    // A fill may take a cleared slot. An entry in conflict shows the colour of its own words.
    const typed =
      isEntry(record) && isAutomatic(record) ? { ...record, text: '', deleted: true } : record;
    // A fill keeps no colour of the entry before it, so after a restore nobody may have that.
    const mayBeForgotten = wasRestored && ledger.cleared.has(record.id);
    const ofEntry =
      mayBeForgotten || typed.deleted || typed.otherTexts?.length
        ? ['text']
        : ['text', 'segmentId'];
    const undone = ledger.fields
      .undoneIn(typed)
      .filter((name) => !isEntry(typed) || ofEntry.includes(name));
    assertNone(undone, 'A change was undone by no later change of its field');

    const offered = Object.entries(isEntry(record) ? otherSegmentsOf(record) : {});
    const miscoloured = offered
      .map((pair) => `${pair[0]} ${pair[1]}`)
      .filter((pair) => !ledger.colours.has(pair));
    assertNone(miscoloured, 'A text is offered in a colour that it never had');
  }
  for (const { id, createdAt } of ledger.firstPulses) {
    assert(rows.get(id).createdAt <= createdAt, 'A pulse lost its earliest submission');
  }
}
