import assert from 'node:assert/strict';
import { slotAt } from '@Core/day';
import { reduceEditor } from '@Core/editor/reduceEditor';
import { entryId } from '@Core/ids';
import { isAutomatic, stampOf } from '@Core/merge';
import { isSameAddress } from '@Core/slots';
import { changeSlots } from '@Services/entries/changeSlots';
import { readDay } from '@Services/entries/readDay';
import type { User, World } from './World';

// The editor's reducer as a user meets it, with each stored change noted as they would tell it.

export const TODAY = '2027-01-10';
/** Its routine fills are shown but not stored. */
export const TOMORROW = '2027-01-11';

const idOf = ({ phone }: User, address) => entryId(phone.diary.userId, address);
const textOf = (entry) => (entry ? [entry.text] : []);
const slotOn = ({ days }: User, address) => slotAt(days[address.date].slots, address);

export async function readDays(user: User) {
  user.days = await user.phone.diary.read(async (reader) => ({
    [TODAY]: await readDay(reader, TODAY),
    [TOMORROW]: await readDay(reader, TOMORROW),
  }));
  user.editor = reduceEditor(user.editor, { type: 'refresh' }, user.days).state;
  user.mayBeBehind = false;
}

export async function sendEvents(world: World, user: User, events) {
  for (const event of events) {
    const { visit, done } = user.editor;
    const { state, changes } = reduceEditor(user.editor, event, user.days);
    const before = changes.map(({ address }) => user.stored(idOf(user, address)));
    if (changes.length > 0) await changeSlots(user.phone.diary, changes);
    user.editor = state;

    if (event.type === 'useOtherText') {
      const { entry, otherTexts } = slotOn(user, visit.at);
      user.seen = [...user.seen, ...textOf(entry), ...otherTexts];
    }
    for (const [index, { address, entry, draft }] of changes.entries()) {
      const isTypedIn = visit && isSameAddress(visit.at, address);
      // Undo takes back what its step wrote, even if another phone has displaced that since.
      const undone =
        event.type === 'undo' &&
        done.at(-1).changes.find((one) => isSameAddress(one.address, address));
      const onGrid = [slotOn(user, address).entry, undone?.entry?.shown].flatMap(textOf);
      const seen = isTypedIn ? user.seen : onGrid;
      if (entry) noteWrite(world, user, address, entry, before[index], seen);
      if (draft) noteDraft(user, address, draft, isTypedIn, entry);
    }
    if (state.visit && state.visit.id !== visit?.id) user.seen = seenOnOpening(user, state.visit);
    if (!user.mayBeBehind) await checkShown(user, changes);
  }
  user.mayBeBehind = true;
}

const draftKey = (user: User, address, draft) =>
  `${user.knownDeletion} ${idOf(user, address)} ${JSON.stringify(draft.values)}`;

function noteDraft(user: User, address, draft, isTypedIn: boolean, write) {
  const key = draftKey(user, address, draft);
  const earlier = [...(user.draftBegunOver.get(key) ?? []), ...textOf(write?.content)];
  user.draftBegunOver.set(key, isTypedIn ? user.seen : earlier);
}

/** A draft hides the slot's entry, so the user has seen only what it was begun over. */
function seenOnOpening(user: User, { at, foundDraft }) {
  const { entry, otherTexts } = slotOn(user, at);
  const under = foundDraft
    ? user.draftBegunOver.get(draftKey(user, at, foundDraft))
    : textOf(entry);
  return [...(under ?? []), ...otherTexts];
}

function noteWrite(world: World, user: User, address, write, before, seen: string[]) {
  const { ledger } = world;
  const { content, movedFrom, movedTo, otherTexts: putBack = [] } = write;
  const id = idOf(user, address);
  const [showed, saved] = [slotOn(user, address).entry, user.stored(id)];
  if (!saved || JSON.stringify(saved) === JSON.stringify(before)) return;

  const gone = seen.filter((text) => text !== content?.text && text !== saved.text);
  if (movedTo) for (const text of gone) ledger.sawMoved(user, id, text);
  else ledger.sawDestroyed(user, id, gone);
  if (!movedTo && !user.isReleased && gone.includes(before?.text))
    ledger.takenOffGrid.add(before.text);
  if (!content) ledger.cleared.add(id);
  if (!content && before)
    ledger.fields.waive(id, 'segmentId', stampOf('DiaryEntry', before, 'segmentId'));
  // Undo has given these words back to their routine.
  if (content?.fromRoutineId) ledger.sawDestroyed(user, id, [content.text]);
  for (const text of putBack) ledger.wrote(user, id, text);
  if (movedFrom || movedTo || content?.fromRoutineId) ledger.fields.leaveOut(id);
  if (isAutomatic(saved) || (content?.fromRoutineId && saved.deleted)) return;

  // Choosing what a pull has just brought changes nothing.
  const wasPlain = before && !before.deleted && !isAutomatic(before);
  const changes = (name: string) =>
    (wasPlain ? [showed, before] : [showed]).every(
      (old) => (old?.[name] ?? null) !== (content?.[name] ?? null),
    );
  // Words are also written anew when a fill, or an entry that has just gone, is recoloured.
  const isReworded = changes('text');
  const isRestated = user.isReleased || stampOf('DiaryEntry', saved, 'text') === saved.updatedAt;
  if (content && (isReworded || isRestated)) {
    ledger.wrote(user, id, isReworded ? content.text : saved.text, { isMove: !!movedFrom });
  }
  ledger.colours.add(`${saved.text} ${saved.segmentId}`);
  if (!world.isUpToDate(user)) return ledger.fields.leaveOut(id);

  ledger.edited.add(id);
  const isRecoloured = content && changes('segmentId');
  const changed = [...(isReworded ? ['text'] : []), ...(isRecoloured ? ['segmentId'] : [])];
  const confirmed =
    !wasPlain || showed?.fromRoutineId
      ? ['text', 'segmentId']
      : before.otherTexts.length
        ? ['segmentId']
        : [];
  ledger.fields.note(user, saved, changed, confirmed);
}

async function checkShown({ phone }: User, changes) {
  for (const { address, entry: write } of changes) {
    if (!write || write.content?.fromRoutineId) continue;
    const { slots } = await phone.diary.read((reader) => readDay(reader, address.date));
    const { entry } = slotAt(slots, address);
    // A routine may fill a slot that has just been emptied.
    const own = entry?.fromRoutineId ? null : entry;
    assert.deepEqual(own, write.content, 'An edit does not show on its own phone');
  }
}
