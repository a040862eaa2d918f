import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { type Device } from '@Services/account/Device';
import { OpenAccount } from '@Services/account/OpenAccount';
import { Diary } from '@Services/database/Diary';
import { signedInSession } from '../serverRecords';
import type { StandIn } from '../standIn';
import { AppProcess, KilledError } from './AppProcess';
import type { ManualClock } from './ManualClock';

/** The app's real account, database and sync engine, on a phone that a test can mistreat. */
export class TestPhone {
  /** The database files, by user id. */
  disk = new Map<string, Database.Database>();
  /** The keychain's values, by name. */
  secrets = new Map<string, string>();
  /** How far this phone's clock is ahead, in milliseconds. */
  skew = 0;
  /** Replace it to put something between the phone and the server. */
  fetch: Device['fetch'];
  newId: () => string = randomUUID;
  process = new AppProcess();
  account: OpenAccount;
  /** Set once a deletion elsewhere has begun to sign this account out. */
  erasing?: Promise<void>;

  constructor(
    readonly server: StandIn,
    readonly clock: ManualClock,
  ) {
    this.fetch = server.fetch;
  }

  /** The stored session. */
  get keychain() {
    return this.secrets.get('session') ?? null;
  }

  get diary() {
    return this.account.diary;
  }

  get engine() {
    return this.account.sync;
  }

  get status() {
    return this.engine.status.getState();
  }

  outbox() {
    return this.diary.read(async ({ sql }) => {
      const rows = await sql.all(`SELECT id, entity, record_id AS recordId, op, payload,
        queued_at AS queuedAt, rejection FROM outbox ORDER BY position`);
      return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
    });
  }

  sync() {
    return this.engine.syncNow();
  }

  async signIn(email: string) {
    const session = await signedInSession(this.server, email, this.device().clock.now());
    this.enter(await OpenAccount.afterSignIn(this.device(), session));
    return this;
  }

  async signInAgain() {
    const { tokens } = await signedInSession(this.server, this.account.profile.email);
    await this.account.renew(tokens);
  }

  /** Kills the app and launches it. `account` is null if it opens on the sign-in screen. */
  async restart() {
    this.process.kill();
    this.process = new AppProcess();
    this.enter(await OpenAccount.atLaunch(this.device()));
  }

  private enter(account: OpenAccount) {
    this.account = account;
    this.erasing = undefined;
    if (!account) return;
    account.onErased = (done) => {
      this.erasing = done.catch((error) => {
        if (!(error instanceof KilledError)) throw error;
      });
    };
  }

  device(): Device {
    const { process, disk, clock } = this;
    const now = () => new Date(clock.now().getTime() + this.skew);
    return {
      apiUrl: this.server.url,
      fetch: (url, init) =>
        process.alive ? this.fetch(url, init) : Promise.reject(new KilledError()),
      clock: { now, after: (ms, work) => clock.after(ms, () => process.alive && work()) },
      keychain: process.guard({
        read: (name) => this.secrets.get(name) ?? null,
        write: (name, value) => void this.secrets.set(name, value),
        clear: (name) => void this.secrets.delete(name),
      }),
      openDiary: (userId) => {
        if (!disk.has(userId)) disk.set(userId, new Database(':memory:'));
        const sql = process.connect(disk.get(userId));
        return Diary.open({ userId, sql, now, newId: () => this.newId() });
      },
      deleteDiary: async (userId) => void disk.delete(userId),
    };
  }
}
