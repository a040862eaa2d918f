import assert from 'node:assert/strict';
import { slotAt } from '@Core/day';
import { CLOSED_EDITOR, reduceEditor } from '@Core/editor/reduceEditor';
import { entryId } from '@Core/ids';
import { listRecords } from '@Services/database/records';
import { changeSlots } from '@Services/entries/changeSlots';
import { readDay } from '@Services/entries/readDay';
import { storeFills } from '@Services/entries/routineFills';
import { Refusal } from '@Utils/failures';
import type { User, World } from './World';

const TODAY = '2027-01-10';
/** Its routine fills are shown but not stored. */
const TOMORROW = '2027-01-11';

// Few slots, so that the phones keep meeting in them.
export const POSITIONS = [
  { hour: 7, slot: 'A' },
  { hour: 7, slot: 'B' },
  { hour: 8, slot: 'A' },
] as const;

const addressOf = (pick: number) => ({
  date: pick % 7 === 6 ? TOMORROW : TODAY,
  ...POSITIONS[pick % 3],
});
const idOf = ({ phone }: User, address) => entryId(phone.diary.userId, address);
const dayOf = ({ phone }: User, date: string) => phone.diary.read((on) => readDay(on, date));
const own = (entry) => entry && { ...entry, fromRoutineId: null };
const textOf = (entry) => (entry ? [entry.text] : []);

/**
 * Stores an operation, and notes its effects as the user would tell them: for each slot what was
 * seen to go and what should now show. The effects of an Undo are those of its action, reversed.
 */
async function perform(
  world: World,
  user: User,
  { changes, state },
  effects,
  how: 'moved' | 'destroyed',
) {
  const { ledger } = world;
  const upToDate = await world.isUpToDate(user);
  const { date } = effects[0].address;
  const before = await user.phone.diary.read((on) => listRecords(on, 'DiaryEntry', [date]));
  await changeSlots(user.phone.diary, changes);

  const reversed = effects.map(({ address, gone, shows, showed = null }) => {
    const id = idOf(user, address);
    const left = gone.filter((text) => text !== shows?.text);
    if (how === 'destroyed') ledger.sawDestroyed(user, id, left);
    else for (const text of left) ledger.sawMoved(user, id, text);
    if (shows) ledger.wrote(user, id, shows.text);
    if (upToDate) ledger.edited.add(id);
    const stored = before.find((record) => record.id === id);
    const otherTexts = stored?.otherTexts ?? [];
    const returns = otherTexts.filter((text) => gone.includes(text) && ledger.wasWritten(id, text));
    return { address, gone: textOf(shows), shows: showed, returns };
  });
  for (const { address, returns = [] } of effects) {
    for (const text of returns) ledger.wrote(user, idOf(user, address), text);
  }

  const { slots } = await dayOf(user, date);
  for (const { address, shows } of effects) {
    assert.deepEqual(slotAt(slots, address).entry, shows, 'An edit does not show on its own phone');
  }
  return { changes: state.done.at(-1)?.changes, effects: reversed, how };
}

async function openEditor(_: World, user: User, pick: number) {
  const address = addressOf(pick);
  const days = { [address.date]: await dayOf(user, address.date) };
  const shown = slotAt(days[address.date].slots, address);
  const { state } = reduceEditor(CLOSED_EDITOR, { type: 'open', at: address }, days);
  // A draft hides the slot's entry, so the user has seen only what it was begun over.
  const under = shown.draft ? user.draftBegunOver.get(idOf(user, address)) : textOf(shown.entry);
  user.editor = { opened: { address, shown, days, state }, seen: [...under, ...shown.otherTexts] };
}

/** Finishes in the editor that is open, however long ago it was opened, or else in a new one. */
const inEditor = (typed) => async (world: World, user: User, pick: number) => {
  if (!user.editor) await openEditor(world, user, pick);
  const { opened, seen } = user.editor;
  user.editor = user.undo = null;
  const values = { ...opened.state.visit.values, ...typed(world, opened.shown) };
  const { state } = reduceEditor(
    opened.state,
    { type: values.by ?? 'type', text: values.text },
    opened.days,
  );
  const saved = reduceEditor(state, { type: 'save' }, opened.days);
  const [change] = saved.changes;
  if (!change?.entry) return changeSlots(user.phone.diary, saved.changes);

  const shows = values.text ? { ...change.entry.content, text: values.text } : null;
  const effects = [{ address: opened.address, gone: seen, shows, showed: opened.shown.entry }];
  user.undo = await perform(world, user, saved, effects, 'destroyed');
};

export const ENTRY_STEPS = {
  openEditor,
  save: inEditor((world) => ({ text: world.newText() })),
  clear: inEditor(() => ({ text: '' })),
  /** Saves a restored draft, or settles the other texts. */
  saveAsShown: inEditor(() => ({})),
  useOtherText: inEditor((_, { otherTexts: [text] }) => text && { text, by: 'useOtherText' }),

  async leaveDraft(world: World, user: User, pick: number) {
    if (!user.editor) await openEditor(world, user, pick);
    const { opened, seen } = user.editor;
    user.editor = user.undo = null;
    const typed = reduceEditor(opened.state, { type: 'type', text: world.newText() }, opened.days);
    await changeSlots(user.phone.diary, typed.changes);
    user.draftBegunOver.set(idOf(user, opened.address), seen);
  },

  /** A swap if the target is filled. */
  async move(world: World, user: User, pick: number) {
    const from = addressOf(pick);
    const to = { ...from, ...POSITIONS[(pick + 1 + (pick % 2)) % 3] };
    const day = await dayOf(user, from.date);
    const { slots } = day;
    const outcome = reduceEditor(
      CLOSED_EDITOR,
      { type: 'move', from: { ...from, hours: 1 }, to },
      { [from.date]: day },
    );
    if (outcome.changes.length === 0) return;
    user.editor = user.undo = null;
    const [moved, displaced] = [slotAt(slots, from).entry, slotAt(slots, to).entry];
    const effects = [
      { address: to, gone: textOf(displaced), shows: own(moved), showed: displaced },
      { address: from, gone: textOf(moved), shows: own(displaced), showed: moved },
    ];
    user.undo = await perform(world, user, outcome, effects, 'moved');
  },

  async placeTask(world: World, user: User, pick: number) {
    const day = await dayOf(user, TODAY);
    const [task] = day.unplacedTasks;
    const event = { type: 'placeTask', taskId: task?.id, to: { ...addressOf(pick), date: TODAY } };
    const outcome = reduceEditor(CLOSED_EDITOR, event, { [TODAY]: day });
    const [change] = outcome.changes;
    if (!change) return;
    user.editor = user.undo = null;
    const { id: taskId, title: text, segmentId } = task;
    const shows = { text, segmentId, taskId, fromRoutineId: null };
    const effects = [{ address: change.address, gone: [], shows }];
    user.undo = await perform(world, user, outcome, effects, 'destroyed');
  },

  async undo(world: World, user: User) {
    if (!user.undo) return;
    const { changes, effects, how } = user.undo;
    user.editor = user.undo = null;
    // Undo is refused where another phone has written since.
    await perform(world, user, { changes, state: CLOSED_EDITOR }, effects, how).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  },

  openToday: (_: World, { phone }: User) => storeFills(phone.diary, TODAY),
};
