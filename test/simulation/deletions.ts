import assert from 'node:assert/strict';
import { keptTexts } from '@Services/sync/erasure';
import { freshSession, pullRecords } from '../serverRecords';
import { Ledger } from './Ledger';
import { EMAIL, type World } from './World';

const MINUTE = 60_000;

// Every text in a run ends in a number that counts up, so the number says when it was typed.
const TEXTS = /\b[A-Z][a-z]+ \d+\b/g;
const numberOf = (text: string) => Number(/\d+/.exec(text)[0]);

/** What is owed once the account's data has been deleted. */
class LedgerSinceDeletion extends Ledger {
  constructor(readonly lastOldNumber: number) {
    super();
  }

  isOld = (text: string) => numberOf(text) <= this.lastOldNumber;
  isNew = (text: string) => text.startsWith('Text') && !this.isOld(text);
}

export async function deleteElsewhere(world: World) {
  if (!world.deletes) return;
  // A phone places the deletion in time only to within one request's duration.
  await world.clock.advance(2 * MINUTE);
  const { accessToken } = await freshSession(world.server, EMAIL);
  const { body } = await world.server.call(accessToken, 'POST', '/me/deletion-request');
  world.deletionRequestedAt = body.deletionRequestedAt;
  world.ledger = new LedgerSinceDeletion(numberOf(world.newText()));
  for (const user of world.users) user.typedSinceDeletion.clear();
}

/** No older text is on the server or in a phone's file, and each phone has what it typed since. */
export async function checkDeletion({ server, users, ledger }: World) {
  if (!(ledger instanceof LedgerSinceDeletion)) return;
  const held = [await pullRecords(server, EMAIL)];
  for (const file of users.flatMap(({ phone }) => [...phone.disk.values()])) {
    const tables = file.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck();
    held.push(tables.all().map((table) => file.prepare(`SELECT * FROM ${table}`).all()));
  }
  const survivors = JSON.stringify(held).match(TEXTS)?.filter(ledger.isOld) ?? [];
  assert(survivors.length === 0, `Text survived a deletion: ${[...new Set(survivors)]}`);

  for (const { phone, typedSinceDeletion } of users) {
    const kept = (await phone.diary.read(keptTexts.get)) ?? [];
    const lost = [...typedSinceDeletion].filter((text) => !kept.some((one) => one.text === text));
    assert(lost.length === 0, `Text typed after a deletion was lost: ${lost}`);
  }
}
