import { CLOSED_EDITOR } from '@Core/editor/reduceEditor';
import { listRejected } from '@Services/sync/outbox';
import { KilledError } from '../phone/AppProcess';
import { ManualClock, flushPromises } from '../phone/ManualClock';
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
  editor = CLOSED_EDITOR;
  /** The days as the screen last read them. */
  days = {};
  mayBeBehind = true;
  /** The texts that the open editor has shown, each with its slot. */
  seen = new Set<string>();
  typedSinceDeletion = new Set<string>();

  constructor(server: StandIn, clock: ManualClock, newId: () => string) {
    this.line = new Line(server);
    this.phone = Object.assign(new TestPhone(server, clock), { fetch: this.line.fetch, newId });
  }

  get release() {
    return this.line.release;
  }

  /** Reads the phone's file from outside the app, so that it works whenever the app dies. */
  peek(query: string, ...values: string[]) {
    const data = this.phone.disk.get(this.phone.diary.userId).prepare(query).pluck().get(values);
    return data && JSON.parse(data);
  }

  get knownDeletion() {
    return this.peek("SELECT data FROM stored_values WHERE name = 'sync'").deletionRequestedAt;
  }

  stored(id: string) {
    return this.peek('SELECT data FROM records WHERE id = ?', id);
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
    this.editor = CLOSED_EDITOR;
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
    await this.noticeErasure();
    await line.drain();
  }
}

/** One account on three phones. */
export class World {
  ledger = new Ledger();
  users: User[];
  backup: string[] | null = null;
  wasRestored = false;
  deletionRequestedAt: string | null = null;
  private count = 0;
  newId = () => `00000000-0000-4000-8000-${String(++this.count).padStart(12, '0')}`;

  constructor(
    readonly server: StandIn,
    readonly clock: ManualClock,
    /** A deletion is judged by the phone's clock, so a run either deletes or changes clocks. */
    readonly deletes: boolean,
  ) {
    this.users = [1, 2, 3].map(() => new User(server, clock, this.newId));
  }

  newText(kind = 'Text') {
    return `${kind} ${++this.count}`;
  }

  /** Until a phone hears of a deletion, nothing that it does may reach the server. */
  isUpToDate(user: User) {
    return user.knownDeletion === this.deletionRequestedAt;
  }

  /** Runs one step. A phone that is killed in it, or meanwhile, is started again. */
  async attempt(step: () => Promise<unknown>) {
    await step().catch((error) => {
      if (!(error instanceof KilledError)) throw error;
    });
    await flushPromises();
    await this.clock.advance(20);
    for (const user of this.users) {
      user.mayBeBehind = true;
      if (!user.phone.process.alive) await user.restart();
      await user.noticeErasure();
    }
  }
}
