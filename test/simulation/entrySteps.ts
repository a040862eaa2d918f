import { slotAt } from '@Core/day';
import { storeFills } from '@Services/entries/routineFills';
import { readDays, sendEvents, TODAY, TOMORROW } from './screen';
import type { User, World } from './World';

// Few slots, so that the phones keep meeting in them.
export const POSITIONS = [
  { hour: 7, slot: 'A' },
  { hour: 7, slot: 'B' },
  { hour: 8, slot: 'A' },
] as const;

/** No move reaches it, so its fields can be checked one by one. */
const QUIET = { hour: 12, slot: 'A' };

const addressOf = (pick: number) => ({
  date: pick % 7 === 6 ? TOMORROW : TODAY,
  ...POSITIONS[pick % 3],
});

async function openEditor(world: World, user: User, pick: number) {
  const at = { ...addressOf(pick), ...(pick % 4 === 3 && QUIET) };
  await readDays(user);
  await sendEvents(world, user, [{ type: 'open', at }]);
}

/** Acts in the editor that is open, however long ago it was opened, or else in a new one. */
const inEditor = (eventsFor) => async (world: World, user: User, pick: number) => {
  if (!user.editor.visit) await openEditor(world, user, pick);
  // Otherwise a pull has landed that the screen has not read yet.
  else if (pick % 2 === 0) await readDays(user);
  const { at } = user.editor.visit;
  await sendEvents(world, user, eventsFor(world, slotAt(user.days[at.date].slots, at), at));
};

const onGrid = (eventFor) => async (world: World, user: User, pick: number) => {
  await readDays(user);
  await sendEvents(world, user, [{ type: 'close' }, eventFor(pick, user.days)]);
};

const SAVE = { type: 'save' };
const typing = (world: World) => ({ type: 'type', text: world.newText() });
const picking = (world: World) => ({ type: 'pickSegment', id: world.newText('colour') });
const words = (world: World) => ({ text: world.newText('Chip'), segmentId: 'fun' });

export const ENTRY_STEPS = {
  openEditor,
  save: inEditor((world) => [typing(world), SAVE]),
  saveInColour: inEditor((world) => [typing(world), picking(world), SAVE]),
  saveSameWords: inEditor((world) => [{ type: 'type', text: 'Gym' }, picking(world), SAVE]),
  recolour: inEditor((world) => [picking(world), SAVE]),
  clear: inEditor(() => [{ type: 'clear' }]),
  /** Saves a restored draft, or dismisses the other texts. */
  saveAsShown: inEditor(() => [SAVE]),
  useOtherText: inEditor((_, { otherTexts: [text] }) =>
    text ? [{ type: 'useOtherText', text }, SAVE] : [],
  ),
  leaveDraft: inEditor((world) => [typing(world), { type: 'close' }]),
  saveSpan: inEditor((world, _, { hour }) => [
    typing(world),
    { type: 'toggleUntil' },
    { type: 'endSpan', lastHour: hour + 1 },
    SAVE,
  ]),
  takeRun: inEditor((world) => [typing(world), { type: 'takeRun', hours: 2 }, { type: 'close' }]),
  takePair: inEditor((world) => [
    { type: 'takeOffer', offer: { ...words(world), hours: 2, beside: words(world) } },
    { type: 'close' },
  ]),

  /** Of one hour or two, perhaps to the other day. A swap if the target is filled. */
  move: onGrid((pick) => {
    const from = { ...addressOf(pick), hours: pick % 5 === 0 ? 2 : 1 };
    const date = pick % 11 === 0 ? TOMORROW : from.date;
    return { type: 'move', from, to: { date, ...POSITIONS[(pick + 1 + (pick % 2)) % 3] } };
  }),
  placeTask: onGrid((pick, days) => {
    const to = { ...addressOf(pick), date: TODAY };
    return { type: 'placeTask', taskId: days[TODAY].unplacedTasks[0]?.id, dated: TODAY, to };
  }),
  copyDay: onGrid(() => ({ type: 'copyDay', from: TODAY, to: TOMORROW })),
  undo: onGrid(() => ({ type: 'undo' })),

  openToday: (_: World, { phone }: User) => storeFills(phone.diary, TODAY),
};
