import type { Routine } from './records';
import { LAST_HOUR } from './slots';
import { compareText } from './stamps';

/** What the routine form states. Each of its hours is stored as a routine of its own. */
export interface RoutineFields extends Pick<
  Routine,
  'text' | 'weekdays' | 'hour' | 'slot' | 'segmentId' | 'active'
> {
  hours: number;
}

export const NEW_ROUTINE: RoutineFields = {
  text: '',
  weekdays: [1, 2, 3, 4, 5],
  hour: 7,
  hours: 1,
  slot: 'A',
  segmentId: null,
  active: true,
};

/** Routines in adjacent hours that are alike in all else. They are shown and edited as one. */
export type RoutineBlock = [Routine, ...Routine[]];

type Rank = Pick<Routine, 'id' | 'createdAt'>;

/** Where a routine stands in the week, and what ranks it against another in the same place. */
type RoutinePlacing = Rank & Pick<Routine, 'weekdays' | 'hour' | 'slot' | 'active'>;

/** Adjacent hours that another routine wants too, on the same days and with the same outcome. */
export interface RoutineClash extends Pick<RoutineFields, 'hour' | 'hours' | 'weekdays'> {
  otherText: string;
  otherWins: boolean;
}

/** Puts the winner of any clash first: the earlier made, then the lower id. */
export const byPrecedence = (a: Rank, b: Rank) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const sortedWeekdays = (days: readonly number[]) => [...new Set(days)].sort((a, b) => a - b);

export const hoursThatFit = (first: number, hours: number) =>
  Math.max(1, Math.min(hours, LAST_HOUR + 1 - first));

export function fieldsOf(block: RoutineBlock): RoutineFields {
  const [{ text, weekdays, hour, slot, segmentId, active }] = block;
  const hours = block.length;
  return { text, weekdays: sortedWeekdays(weekdays), hour, hours, slot, segmentId, active };
}

/** Groups routines, paused ones too, in the order of the day. */
export function routineBlocks(routines: readonly Routine[]): RoutineBlock[] {
  const likeness = (one: Routine) =>
    JSON.stringify({ ...fieldsOf([one]), hour: null, deleted: one.deleted });
  const byTime = [...routines].sort(
    (a, b) => a.hour - b.hour || compareText(a.slot, b.slot) || byPrecedence(a, b),
  );
  const blocks: RoutineBlock[] = [];
  for (const routine of byTime) {
    const before = blocks.find(
      (block) =>
        block[0].hour + block.length === routine.hour && likeness(block[0]) === likeness(routine),
    );
    if (before) before.push(routine);
    else blocks.push([routine]);
  }
  return blocks;
}

/** The hours that are shown as one with this routine, and any that once were. */
export function blockOf(routine: Routine, routines: readonly Routine[]): Routine[] {
  const shown = routineBlocks(routines).find((block) => block.includes(routine)) ?? [];
  const ids = shown.map(({ id, blockId }) => blockId ?? id);
  return routines.filter(({ id, blockId }) => ids.includes(blockId ?? id));
}

/** Gives each hour of a span one of these routines, while they last. One inside it keeps its hour. */
export function spreadOver(
  { hour: first, hours }: Pick<RoutineFields, 'hour' | 'hours'>,
  routines: readonly Routine[],
): { hour: number; routine?: Routine }[] {
  const staying = Array.from({ length: hours }, (_, offset) =>
    routines.find(({ hour }) => hour === first + offset),
  );
  const moving = routines.filter((routine) => !staying.includes(routine));
  return staying.map((routine, offset) => ({
    hour: first + offset,
    routine: routine ?? moving.shift(),
  }));
}

/** An hour's clashes: on each day the routine that it loses to, or else those that it beats. */
function clashesAt(own: RoutinePlacing, others: readonly Routine[]): RoutineClash[] {
  const rivals = others
    .filter(({ id, active }) => id !== own.id && active && own.active)
    .filter(({ hour, slot }) => hour === own.hour && slot === own.slot)
    .sort(byPrecedence);
  const ranked = [own, ...rivals].sort(byPrecedence);
  const winnerOn = (day: number) => ranked.find(({ weekdays }) => weekdays.includes(day));
  return rivals.flatMap((other) => {
    const otherWins = byPrecedence(other, own) < 0;
    const weekdays = sortedWeekdays(own.weekdays).filter(
      (day) => other.weekdays.includes(day) && winnerOn(day) === (otherWins ? other : own),
    );
    const clash = { hour: own.hour, hours: 1, weekdays, otherText: other.text, otherWins };
    return weekdays.length > 0 ? clash : [];
  });
}

/** Where any of `others` wants one of a block's hours on one of its days, earliest first. */
export function clashesOf(
  block: readonly RoutinePlacing[],
  others: readonly Routine[],
): RoutineClash[] {
  const outcomeOf = ({ hour, hours, ...outcome }: RoutineClash) => JSON.stringify(outcome);
  const clashes: RoutineClash[] = [];
  for (const clash of block.flatMap((own) => clashesAt(own, others))) {
    const before = clashes.find(
      (one) => one.hour + one.hours === clash.hour && outcomeOf(one) === outcomeOf(clash),
    );
    if (before) before.hours += 1;
    else clashes.push(clash);
  }
  return clashes;
}
