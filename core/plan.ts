import type { CalendarDate } from './calendar';
import type { Action, DailyTask, Goal } from './records';

export type PlanEntity = 'Goal' | 'Action' | 'DailyTask';

export interface PlanItemKey {
  entity: PlanEntity;
  id: string;
}

export const keysOf = (entity: PlanEntity, items: readonly { id: string }[]): PlanItemKey[] =>
  items.map(({ id }) => ({ entity, id }));

/** What each belongs to, and the field that holds that record's id. */
export const PARENTS = {
  Goal: { entity: 'Cycle', field: 'cycleId' },
  Action: { entity: 'Goal', field: 'goalId' },
  DailyTask: { entity: 'Action', field: 'actionId' },
} as const;

type Child = Pick<Goal, 'cycleId'> | Pick<Action, 'goalId'> | Pick<DailyTask, 'actionId'>;

export const parentIdOf = (item: Child) =>
  'actionId' in item ? item.actionId : 'goalId' in item ? item.goalId : item.cycleId;

/** Where a goal, action or task stands in its week's plan. A new one has no `id`. */
export interface PlanItemPlace {
  entity: PlanEntity;
  id?: string;
  parentId: string;
  weekStart: CalendarDate;
  /** The date that a new task's form first showed, which a reopened draft must keep. */
  date?: CalendarDate;
}

/** A cycle's pulse or its reflection. */
export interface CheckIn {
  entity: 'Pulse' | 'Reflection';
  cycleId: string;
  weekStart: CalendarDate;
}

export interface PlannedAction extends Action {
  tasks: DailyTask[];
}

export interface PlannedGoal extends Goal {
  actions: PlannedAction[];
}

type Ordered = Pick<Goal, 'id' | 'order'>;

// Two offline phones can give the same `order`; the id makes every phone list them alike.
const byOrder = (a: Ordered, b: Ordered) => a.order - b.order || a.id.localeCompare(b.id);

const byDate = (a: DailyTask, b: DailyTask) =>
  a.date.localeCompare(b.date) ||
  a.title.localeCompare(b.title, undefined, { numeric: true }) ||
  a.id.localeCompare(b.id);

/** Gives each parent's records, in the order that they came in. */
export function childrenBy<R>(records: readonly R[], parentOf: (record: R) => string) {
  const children = new Map<string, R[]>();
  for (const record of records) {
    children.set(parentOf(record), [...(children.get(parentOf(record)) ?? []), record]);
  }
  return (parent: { id: string }) => children.get(parent.id) ?? [];
}

/** Nests records in the order shown. What has no parent among them is left out. */
export function arrangePlan(goals: Goal[], actions: Action[], tasks: DailyTask[]): PlannedGoal[] {
  const actionsUnder = childrenBy(actions, (action) => action.goalId);
  const tasksUnder = childrenBy(tasks, (task) => task.actionId);
  const withTasks = (action: Action) => ({ ...action, tasks: tasksUnder(action).sort(byDate) });
  return [...goals]
    .sort(byOrder)
    .map((goal) => ({ ...goal, actions: actionsUnder(goal).sort(byOrder).map(withTasks) }));
}

export function tasksOf(goals: readonly PlannedGoal[]): DailyTask[] {
  return goals.flatMap(({ actions }) => actions.flatMap(({ tasks }) => tasks));
}

export function nextOrder(siblings: readonly Ordered[]): number {
  return Math.max(-1, ...siblings.map(({ order }) => order)) + 1;
}
