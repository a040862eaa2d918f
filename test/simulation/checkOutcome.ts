import assert from 'node:assert/strict';
import { slotAt } from '@Core/day';
import { packAnswers } from '@Core/reflectionText';
import { selectData } from '@Services/database/records';
import { pullRecords } from '../serverRecords';
import { checkDeletion } from './deletions';
import { readDays } from './screen';
import { EMAIL, type World } from './World';

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const isEntry = (record) => record.date && record.slot;
const isTypedOnce = (text: string) => /^(Text|Chip)/.test(text);

function textsHeld(record): string[] {
  if (!record.otherTexts) return [];
  const own = record.fromRoutineId ? '' : (record.text ?? record.note ?? packAnswers(record));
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
  await checkDetails(world, records.filter(isEntry));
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

  // An earlier release's edit names only the text before it, which a restored server may not hold.
  if (ledger.hasDiscarded || (wasRestored && users.some((user) => user.release))) return;
  assertNone(ledger.returns(held).filter(isTypedOnce), 'A replaced text came back');
}

function checkFields({ ledger }: World, records) {
  const rows = byId(records);
  for (const id of ledger.edited) assert(rows.has(id), 'An edited record is missing');
  for (const id of ledger.closedCycles) {
    assert.equal(rows.get(id)?.status, 'closed', 'A closed cycle reopened');
  }

  for (const record of records) {
    // A fill may take a cleared slot. An entry's other fields are checked with its words.
    const undone = ledger.fields
      .undoneIn(record.fromRoutineId ? { ...record, text: '' } : record)
      .filter((name) => !isEntry(record) || name === 'text');
    assertNone(undone, 'A change was undone by no later change of its field');
  }
  for (const { id, createdAt } of ledger.firstPulses) {
    assert(rows.get(id).createdAt <= createdAt, 'A pulse lost its earliest submission');
  }
}

/** Each version of a slot, as Day shows it, has the colour and task chosen for its own entry. */
async function checkDetails({ ledger, users, wasRestored }: World, entries) {
  const [user] = users;
  await readDays(user);
  const isExact = !ledger.hasDiscarded && !(wasRestored && users.some(({ release }) => release));
  for (const record of entries) {
    const { entry, otherTexts, otherDetails } = slotAt(user.days[record.date]?.slots, record);
    const others = otherTexts.map((text) => ({ text, ...otherDetails[text] }));
    for (const version of entry && !entry.fromRoutineId ? [entry, ...others] : others) {
      assertNone(ledger.entries.strayIn(record.id, version), `${version.text} has another entry's`);
      if (!isExact) continue;
      assertNone(
        ledger.entries.undoneIn(record.id, version),
        `A change was undone in ${version.text}`,
      );
    }
  }
}
