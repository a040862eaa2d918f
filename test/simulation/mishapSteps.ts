import { textsOnScreen } from '@Core/merge';
import { listRejected } from '@Services/sync/outbox';
import { flushPromises } from '../phone/ManualClock';
import { deleteElsewhere } from './deletions';
import { FAULTS } from './Line';
import type { User, World } from './World';

const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;
export const SKEWS = [0, 0, 7 * MINUTE, -7 * MINUTE, YEAR, -YEAR];

/** Long enough for a save's nudge, the first backoff, and a timeout. */
const WAITS = [200, 5000, 31_000];

async function ensureSyncing({ phone, line }: User) {
  if (line.isIdle) void phone.sync();
  await flushPromises();
}

export const MISHAP_STEPS = {
  syncCalmly: (_: World, user: User) => user.syncCalmly(),

  /** Moves a sync on by a few half trips, so that other steps fall inside it. */
  async syncPartly(_: World, user: User, pick: number) {
    await ensureSyncing(user);
    for (let moves = pick % 4; moves >= 0; moves--) await user.line.move();
  },

  loseAnswer: async (_: World, user: User) => {
    await ensureSyncing(user);
    await user.line.move();
    await user.line.cut();
  },

  async answerWrongly(_: World, user: User, pick: number) {
    const faults = Object.values(FAULTS);
    await ensureSyncing(user);
    // Repeats make a 401 reach the refresh route, and a 413 come down to one item.
    for (let times = pick % 3; times >= 0; times--) {
      await user.line.answer(faults[pick % faults.length]);
    }
  },

  repeatPush: (_: World, { line }: User, pick: number) => line.repeatPush(pick),

  async switchNetwork(_: World, { line, phone }: User) {
    line.offline = !line.offline;
    if (line.offline) await line.cut();
    phone.engine.connectionChanged(!line.offline);
  },

  wait: ({ clock }: World, _: User, pick: number) => clock.advance(WAITS[pick % WAITS.length]),

  restart: (_: World, user: User) => user.restart(),

  /** The app dies a few storage calls from now, in whatever it is doing then. */
  lightFuse: async (_: World, { phone }: User, pick: number) => void (phone.process.fuse = pick),

  async changeClock({ deletes }: World, { phone }: User, pick: number) {
    if (!deletes) phone.skew = SKEWS[pick % SKEWS.length];
  },

  async discardRejected({ ledger }: World, { phone, line }: User) {
    const [item] = await phone.diary.read(listRejected);
    if (!item) return;
    // Noted first: the phone may die after the discard has committed.
    ledger.discarded(item.recordId, textsOnScreen(item.entity, item.payload));
    await Promise.allSettled([phone.engine.discard(item), line.drain()]);
  },

  /** The old phone is synced first: what only it holds is outside the promise. */
  async replacePhone(world: World, user: User) {
    await user.syncCalmly();
    user.phone.disk.clear();
    user.typedSinceDeletion.clear();
    world.backup = null;
    await user.restart();
  },

  async backUp(world: World) {
    world.backup = await world.server.backup();
  },

  async restore(world: World) {
    const { server, backup, users } = world;
    if (!backup) return;
    world.wasRestored = true;
    await server.restore(backup);
    for (const { line } of users) line.forgetPushes();
  },

  deleteElsewhere,
};
