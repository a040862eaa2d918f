import type { Action, DailyTask, Goal } from './records';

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

/** Nests records in the order shown. What has no parent among them is left out. */
export function arrangePlan(goals: Goal[], actions: Action[], tasks: DailyTask[]): PlannedGoal[] {
  const withTasks = (action: Action) => ({
    ...action,
    tasks: tasks.filter(({ actionId }) => actionId === action.id).sort(byDate),
  });
  return [...goals].sort(byOrder).map((goal) => ({
    ...goal,
    actions: actions
      .filter(({ goalId }) => goalId === goal.id)
      .sort(byOrder)
      .map(withTasks),
  }));
}

export function tasksOf(goals: readonly PlannedGoal[]): DailyTask[] {
  return goals.flatMap(({ actions }) => actions.flatMap(({ tasks }) => tasks));
}

export function nextOrder(siblings: readonly Ordered[]): number {
  return Math.max(-1, ...siblings.map(({ order }) => order)) + 1;
}
