import { conflictAt } from '@Core/conflicts';
import { blockAt } from '@Core/spans';
import { storeFills } from '@Services/entries/routineFills';
import { readDays, sendEvents, TODAY, TOMORROW } from './screen';
import type { User, World } from './World';

// Few slots, so that the phones keep meeting in them.
export const POSITIONS = [
  { hour: 7, slot: 'A' },
  { hour: 7, slot: 'B' },
  { hour: 8, slot: 'A' },
  { hour: 9, slot: 'A' },
  { hour: 8, slot: 'A' },
] as const;

const addressOf = (pick: number) => ({
  date: pick % 7 === 6 ? TOMORROW : TODAY,
  ...POSITIONS[pick % 5],
});

const LEAVE = [{ type: 'close' }, { type: 'answer', answer: 'discard' }];

async function openEditor(world: World, user: User, pick: number) {
  await sendEvents(world, user, LEAVE);
  await readDays(user);
  await sendEvents(world, user, [{ type: 'open', at: addressOf(pick) }]);
}

/** Acts in the editor that is open, however long ago it was opened, or else in a new one. */
const inEditor = (eventsFor) => async (world: World, user: User, pick: number) => {
  if (!user.editor.visit) await openEditor(world, user, pick);
  // Otherwise a pull has landed that the screen has not read yet.
  else if (pick % 2 === 0) await readDays(user);
  const { at } = user.editor.visit;
  await sendEvents(world, user, eventsFor(world, at, user.days[at.date].slots, pick));
};

const onGrid = (eventFor) => async (world: World, user: User, pick: number) => {
  await sendEvents(world, user, LEAVE);
  await readDays(user);
  await sendEvents(world, user, [eventFor(pick, user.days)]);
};

const SAVE = { type: 'save' };
const WHOLE_BLOCK = { type: 'toggleBlock' };
const typing = (world: World) => ({ type: 'type', text: world.newText() });
const replacing = (world: World) => ({ ...typing(world), isOverAll: true });
const picking = (world: World) => ({ type: 'pickSegment', id: world.newText('colour') });
const words = (world: World) => ({ text: world.newText('Chip'), segmentId: 'fun' });

export const ENTRY_STEPS = {
  openEditor,
  save: inEditor((world) => [typing(world), SAVE]),
  saveInColour: inEditor((world) => [typing(world), picking(world), SAVE]),
  saveSameWords: inEditor((world) => [{ type: 'type', text: 'Gym' }, picking(world), SAVE]),
  replace: inEditor((world) => [replacing(world), SAVE]),
  replaceInColour: inEditor((world) => [replacing(world), picking(world), SAVE]),
  recolour: inEditor((world) => [picking(world), SAVE]),
  relink: inEditor((world) => [
    {
      type: 'toggleTask',
      task: { id: world.newId(), title: world.newText('Task'), segmentId: null },
    },
    SAVE,
  ]),
  clear: inEditor(() => [{ type: 'clear' }]),
  /** Saves an edit that was left open, or settles the slot's other versions. */
  saveAsShown: inEditor(() => [SAVE]),
  keepVersion: inEditor((_, at, slots, pick) => {
    const conflict = conflictAt(slots, at);
    const version = conflict?.versions[pick % conflict.versions.length];
    return conflict ? [{ type: 'keepVersion', conflict, text: version.text }, ...LEAVE] : [];
  }),
  leaveTyping: inEditor((world) => [typing(world)]),
  leaveColour: inEditor((world) => [picking(world)]),
  takePair: inEditor((world) => [
    { type: 'useChip', chip: { ...words(world), hours: 2, beside: words(world) } },
    ...LEAVE,
  ]),

  saveBlock: inEditor((world, { hour }) => [
    replacing(world),
    picking(world),
    { type: 'selectUntil', hour: hour + 3 },
    SAVE,
  ]),
  rewordBlock: inEditor((world) => [WHOLE_BLOCK, typing(world), SAVE]),
  recolourBlock: inEditor((world) => [WHOLE_BLOCK, picking(world), SAVE]),
  clearBlock: inEditor(() => [WHOLE_BLOCK, { type: 'clear' }]),

  /** Of one hour or its whole block, perhaps to the other day. */
  move: onGrid((pick, days) => {
    const at = addressOf(pick);
    const from = pick % 3 ? blockAt(days[at.date].slots, at) : { ...at, hours: 1 };
    const date = pick % 11 === 0 ? TOMORROW : at.date;
    return { type: 'move', from, to: { date, ...POSITIONS[(pick + 1 + (pick % 2)) % 5] } };
  }),
  placeTask: onGrid((pick, days) => {
    const to = { ...addressOf(pick), date: TODAY };
    return { type: 'placeTask', taskId: days[TODAY].unplacedTasks[0]?.id, dated: TODAY, to };
  }),
  copyDay: onGrid(() => ({ type: 'copyDay', from: TODAY, to: TOMORROW })),
  undo: onGrid(() => ({ type: 'undo' })),
  redo: onGrid(() => ({ type: 'redo' })),

  openToday: (_: World, { phone }: User) => storeFills(phone.diary, TODAY),
};
