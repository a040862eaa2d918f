import { expect, type Page } from '@playwright/test';
import { button, EMAIL, leaveAndReturn, openTab, test as base } from './fixtures';

export const MONDAY = '2027-01-04T09:00';
export const SUNDAY_AFTERNOON = '2027-01-10T15:00';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const tick = (page: Page, name: string) => page.getByRole('checkbox', { name });
export const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const test = base.extend({
  /** The open cycle of 4–10 January on the server: one goal, one action, 3 of 4 tasks done. */
  async plan({ seed }, provide) {
    const add = async (entity, fields) => (await seed(EMAIL, [{ entity, ...fields }]))[0];
    const cycle = await add('Cycle', { weekStart: '2027-01-04', status: 'open' });
    const goal = await add('Goal', {
      cycleId: cycle.id,
      title: 'Get fit',
      segmentId: 'health',
      order: 0,
    });
    const action = await add('Action', { goalId: goal.id, title: 'Train', order: 0 });
    const tasks = await seed(
      EMAIL,
      ['Run', 'Swim', 'Row', 'Stretch'].map((title, day) => ({
        entity: 'DailyTask',
        actionId: action.id,
        title,
        date: `2027-01-0${4 + day}`,
        done: day < 3,
      })),
    );
    await provide({ cycle, goal, action, tasks });
  },

  /** Opens a phone on Week, once the plan has arrived. */
  async openWeek({ openPhone, plan }, provide) {
    await provide(async (options) => {
      const page = await openPhone(options);
      await openTab(page, 'Week');
      await expect(shown(page, plan.goal.title)).toBeVisible();
      return page;
    });
  },

  /** Another phone writes a newer record, and this one is prompted to pull it. */
  writeElsewhere: ({ seed }, provide) =>
    provide(async (page, ...records) => {
      const updatedAt = '2027-06-01T00:00:00Z';
      await seed(
        EMAIL,
        records.map((record) => ({ ...record, updatedAt })),
      );
      await leaveAndReturn(page);
    }),
});

/** Presses a button twice before the screen can change. */
export const doubleTap = (page: Page, name: string) =>
  button(page, name).evaluate((element) => {
    element.click();
    element.click();
  });
