import assert from 'node:assert/strict';
import { slotAt } from '@Core/day';
import { reduceEditor } from '@Core/editor/reduceEditor';
import { isTouched } from '@Core/editor/visits';
import { entryId } from '@Core/ids';
import { HOURS } from '@Core/slots';
import { changeSlots } from '@Services/entries/changeSlots';
import { readDay } from '@Services/entries/readDay';
import { keepSlotDraft } from '@Services/entries/slotDrafts';
import { DETAILS } from './EntryLog';
import type { User, World } from './World';

// The editor's reducer as a user meets it, with each stored change noted as they would tell it.

export const TODAY = '2027-01-10';
/** Its routine fills are shown but not stored. */
export const TOMORROW = '2027-01-11';

const placeOf = ({ date, hour, slot }) => `${date} ${hour} ${slot}`;
const slotOn = ({ days }: User, address) => slotAt(days[address.date].slots, address);
const textsOf = ({ entry, otherTexts }) => (entry ? [entry.text, ...otherTexts] : otherTexts);

/** What the user had seen during an edit, which they still know when Undo brings it back. */
const seenDuring = new WeakMap();

export async function readDays(user: User) {
  user.days = await user.phone.diary.read(async (reader) => ({
    [TODAY]: await readDay(reader, TODAY),
    [TOMORROW]: await readDay(reader, TOMORROW),
  }));
  user.editor = reduceEditor(user.editor, { type: 'refresh' }, user.days).state;
  user.mayBeBehind = false;
  look(user);
}

/** Once the user has begun an edit, they notice new words only if the field shows them. */
function look(user: User) {
  const { visit } = user.editor;
  for (const address of visit ? HOURS.map((hour) => ({ ...visit.at, hour })) : []) {
    for (const text of textsOf(slotOn(user, address))) {
      if (
        isTouched(visit) &&
        text !== visit.edit.text &&
        visit.opened.text !== slotOn(user, address).entry?.text
      )
        continue;
      user.seen.add(`${placeOf(address)} ${text}`);
    }
  }
}

export async function sendEvents(world: World, user: User, events) {
  const { diary } = user.phone;
  for (const event of events) {
    const { visit } = user.editor;
    const { state, changes } = reduceEditor(
      user.editor,
      { visitId: visit?.id, ...event },
      user.days,
    );
    const ids = changes.map(({ address }) => entryId(diary.userId, address));
    const before = ids.map((id) => user.stored(id));
    if (changes.length > 0) await changeSlots(diary, changes, visit?.at);
    user.editor = state;

    for (const [index, { address, entry, isTyped }] of changes.entries()) {
      const slot = slotOn(user, address);
      // On the grid, Undo and Redo can also settle versions that their own step showed.
      const onGrid = /undo|redo|keepVersion/.test(event.type) ? slot : { ...slot, otherTexts: [] };
      const seen =
        visit && event.type !== 'keepVersion'
          ? textsOf(slot).filter((text) => user.seen.has(`${placeOf(address)} ${text}`))
          : textsOf(onGrid);
      const story = {
        ...entry,
        isTyped,
        seen,
        before: before[index],
        saved: user.stored(ids[index]),
      };
      if (JSON.stringify(story.saved) === JSON.stringify(story.before)) continue;
      if (world.isUpToDate(user)) noteWrite(world, user, story);
      else noteAfterDeletion(world, user, story);
    }
    if (state.visit?.id !== visit?.id) {
      if (visit) seenDuring.set(visit.edit, user.seen);
      user.seen = new Set(seenDuring.get(state.visit?.edit));
      look(user);
    }
    if (changes.length > 0 && !user.mayBeBehind) await checkShown(user, changes);
  }
  if (user.editor.visit && isTouched(user.editor.visit))
    await keepSlotDraft(diary, user.editor.visit);
}

function noteWrite({ ledger }: World, user: User, story) {
  const { content, shown, isNew, movedTo, seen, before, saved, otherTexts: putBack = [] } = story;
  const { id } = saved;
  const held = [shown?.fromRoutineId && shown.text, before?.text, ...(before?.otherTexts ?? [])];
  // Undo gives words back to their routine, and puts a version that was chosen back on offer.
  const stays = [!content?.fromRoutineId && content?.text, !saved.fromRoutineId && saved.text];
  const gone = seen
    .filter((text) => held.includes(text) && !stays.includes(text))
    .filter((text) => text === shown?.text || !saved.otherTexts.includes(text));
  if (movedTo) for (const text of gone) ledger.sawMoved(user, id, text);
  else ledger.sawDestroyed(user, id, gone);
  if (content?.fromRoutineId) ledger.sawDestroyed(user, id, [content.text]);
  for (const text of putBack) {
    ledger.wrote(user, id, text);
    ledger.entries.began({ ...saved, text, ...story.otherDetails?.[text] });
  }
  ledger.edited.add(id);

  const wasOwn = before && !before.deleted && !before.fromRoutineId;
  if (!content || content.fromRoutineId) {
    const clears = wasOwn || (shown && !content && !story.isUndo);
    return ledger.fields.note(user, { ...saved, text: '' }, clears ? ['text'] : [], ['text']);
  }
  const isSameEntry = wasOwn && !isNew && before.text === shown?.text;
  // Every edit from 0.1.0 writes its words again.
  const writesWords = !isSameEntry || content.text !== before.text || user.release === '0.1.0';
  if (writesWords) ledger.wrote(user, id, content.text);
  if (writesWords) ledger.fields.note(user, { ...saved, ...content }, ['text']);
  if (!isSameEntry) return ledger.entries.began({ ...saved, ...content });
  // An earlier release does not say whether its new words are a rewording.
  if (writesWords) ledger.entries.reworded({ ...saved, ...content }, before.text, !user.release);
  const chosen = DETAILS.filter(
    (name) => ![shown, before].some((old) => old[name] === content[name]),
  );
  ledger.entries.chose({ ...saved, ...content }, chosen);
}

/** Nothing from this phone may reach the server, and it must keep what was typed since. */
function noteAfterDeletion({ ledger }: World, user: User, { content, seen, isTyped, movedTo }) {
  const gone = movedTo ? [] : seen.filter((text) => text !== content?.text);
  for (const text of gone) user.typedSinceDeletion.delete(text);
  if (isTyped && content && ledger.isNew(content.text)) user.typedSinceDeletion.add(content.text);
}

async function checkShown(user: User, changes) {
  await readDays(user);
  for (const { address, entry: write } of changes) {
    if (write.content?.fromRoutineId) continue;
    const { entry } = slotOn(user, address);
    // A routine may fill a slot that has just been emptied.
    const own = entry?.fromRoutineId ? null : entry;
    assert.deepEqual(own, write.content, 'An edit does not show on its own phone');
  }
}
