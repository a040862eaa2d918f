import { sql } from 'kysely';
import { mondayOf, shiftDate, type CalendarDate } from '@Core/calendar';
import type { Entity } from '@Core/entities';
import type { Queries } from '../database/database';
import { UNINDEXED_TIME } from '../database/recordPages';
import { idIn } from './recordKeys';

/** Far more than a few weeks hold. Any more come with the ordinary pull. */
const MOST_OF_A_KIND = 300;

/**
 * What a phone shows first: the entries of the week of `date` and the weeks either side, the
 * routines and settings, and all that is in those weeks' cycles or in one still open.
 */
export async function rowsAround(queries: Queries, userId: string, date: CalendarDate) {
  const rows = queries.selectFrom('record').where('userId', '=', userId);
  const mondays = [-7, 0, 7].map((days) => shiftDate(mondayOf(date), days));

  /** Searches the rows' JSON as text, which both engines can. A false match is merely sent early. */
  async function keysOf(entities: Entity[], mentioning: string[]) {
    const found = await rows
      .select('key')
      .where('entity', 'in', entities)
      // Spelled out so that the index that leaves out entries is used.
      .where('entity', '<>', sql.lit('DiaryEntry'))
      .where((eb) => eb.or(mentioning.map((text) => eb('body', 'like', `%${text}%`))))
      .limit(MOST_OF_A_KIND)
      .execute();
    return found.map(({ key }) => key);
  }

  const entries = await rows
    .select('key')
    .where('key', '>=', shiftDate(mondayOf(date), -7))
    .where('key', '<', shiftDate(mondayOf(date), 14))
    .where('entity', '=', 'DiaryEntry')
    .execute();
  const standing = await keysOf(['Settings', 'Routine'], ['']);
  const cycles = await keysOf(['Cycle'], [...mondays, '"open"']);
  const goals = await keysOf(['Goal', 'Pulse', 'Reflection'], cycles.map(idIn));
  const actions = await keysOf(['Action'], goals.map(idIn));
  const tasks = await keysOf(['DailyTask'], actions.map(idIn));
  const keys = [entries.map(({ key }) => key), standing, cycles, goals, actions, tasks].flat();
  // PostgreSQL refuses an empty list.
  return rows.where('key', 'in', ['', ...keys]).orderBy(UNINDEXED_TIME);
}
