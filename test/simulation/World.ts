import { listRejected } from '@Services/sync/outbox';
import { readSyncState } from '@Services/sync/syncState';
import { KilledError } from '../phone/AppProcess';
import { ManualClock, settle } from '../phone/ManualClock';
import { TestPhone } from '../phone/TestPhone';
import type { StandIn } from '../standIn';
import { Ledger } from './Ledger';
import { Line } from './Line';

export const EMAIL = 'client@example.com';

/** A Sunday afternoon, when both the pulse and the reflection can be submitted. */
export const newClock = () => new ManualClock('2027-01-10T14:00');

/** A phone, its network, and what its user has on screen. */
export class User {
  line: Line;
  phone: TestPhone;
  editor = null;
  undo = null;
  /** By record id, the texts on screen when each draft was begun. */
  draftBegunOver = new Map<string, string[]>();

  constructor(server: StandIn, clock: ManualClock, newId: () => string) {
    this.line = new Line(server);
    this.phone = Object.assign(new TestPhone(server, clock), { fetch: this.line.fetch, newId });
  }

  /** A deletion signs the phone out, and its user signs in again. */
  async noticeErasure() {
    if (!this.phone.erasing) return;
    await this.phone.erasing;
    await this.restart();
  }

  async restart() {
    this.phone.process.kill();
    await this.line.cut();
    this.editor = this.undo = null;
    await this.phone.restart();
    if (!this.phone.account) await this.phone.signIn(EMAIL);
    void this.phone.sync();
  }

  /** Syncs to the end on a good network, doing whatever the app asks of the user. */
  async syncCalmly() {
    const { phone, line } = this;
    phone.process.fuse = Infinity;
    line.offline = false;
    await line.drain();
    await this.noticeErasure();
    for (const item of await phone.diary.read(listRejected)) void phone.engine.retry(item);
    void phone.sync();
    await line.drain();
    await this.noticeErasure();
    if (phone.status.problem === 'signInExpired') await phone.signInAgain();
    await line.drain();
  }
}

/** One account on three phones. */
export class World {
  ledger = new Ledger();
  users: User[];
  backup: string[] | null = null;
  deletionRequestedAt: string | null = null;
  private count = 0;

  constructor(
    readonly server: StandIn,
    readonly clock: ManualClock,
    /** A deletion is judged by the phone's clock, so a run either deletes or changes clocks. */
    readonly deletes: boolean,
  ) {
    const newId = () => `00000000-0000-4000-8000-${String(++this.count).padStart(12, '0')}`;
    this.users = [1, 2, 3].map(() => new User(server, clock, newId));
  }

  newText(kind = 'Text') {
    return `${kind} ${++this.count}`;
  }

  /** Until a phone hears of a deletion, only the entries typed on it are promised to last. */
  async isUpToDate({ phone }: User) {
    return (await phone.diary.read(readSyncState)).deletionRequestedAt === this.deletionRequestedAt;
  }

  /** Runs one step. A phone that is killed in it, or meanwhile, is started again. */
  async attempt(step: () => Promise<unknown>) {
    await step().catch((error) => {
      if (!(error instanceof KilledError)) throw error;
    });
    await settle();
    for (const user of this.users) {
      if (!user.phone.process.alive) await user.restart();
      await user.noticeErasure();
    }
    await this.clock.advance(20);
  }
}
