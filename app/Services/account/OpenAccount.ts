import { deletionResponseSchema } from '@Core/wire';
import { ApiClient, revoke, type Tokens } from '@Services/api/ApiClient';
import type { Erasure } from '@Services/api/failures';
import type { Diary } from '@Services/database/Diary';
import { countDrafts } from '@Services/database/drafts';
import { PlatformCache } from '@Services/platform/PlatformCache';
import { eraseAndClose, isNews, keptTexts } from '@Services/sync/erasure';
import { summariseOutbox } from '@Services/sync/outbox';
import { SyncEngine } from '@Services/sync/SyncEngine';
import { syncState } from '@Services/sync/syncState';
import { addClosedDiary, removeClosedDiary } from './closedDiaries';
import {
  clearSession,
  deletionNotice,
  storedSession,
  storeSession,
  type AccountProfile,
  type Device,
  type Session,
} from './Device';

export interface UnsavedWork {
  /** Records that the server does not have yet. */
  pending: number;
  drafts: number;
}

/** A signed-in account on this phone: its database, and all that talks to the server for it. */
export class OpenAccount {
  readonly profile: AccountProfile;
  readonly sync: SyncEngine;
  readonly platform: PlatformCache;
  /** Told when a deletion elsewhere starts to close this account. `done` is its sign-out. */
  onErased?: (done: Promise<void>) => void;
  private readonly api: ApiClient;
  private closed = false;
  /** Set while this phone is the one that asks for a deletion. */
  private ownDeletion?: { isConfirmed: boolean };

  private constructor(
    private readonly device: Device,
    readonly diary: Diary,
    session: Session,
  ) {
    this.profile = session.account;
    this.api = new ApiClient(
      device,
      session.tokens,
      (tokens) => this.storeTokens(tokens),
      (erasure) => this.hearOfErasure(erasure),
    );
    this.sync = new SyncEngine(diary, this.api, device.clock);
    this.platform = new PlatformCache(diary, this.api);
  }

  /** The session is stored first, so that a restart or a reset always concerns this account. */
  static async afterSignIn(device: Device, session: Session): Promise<OpenAccount | null> {
    const previous = await storedSession(device);
    if (previous) {
      await addClosedDiary(device, {
        userId: previous.account.id,
        refreshToken: previous.tokens.refreshToken,
      });
    }
    await removeClosedDiary(device, session.account.id);
    await deletionNotice.clear(device);
    await storeSession(device, session);
    return OpenAccount.atLaunch(device);
  }

  /** Never waits for the network. Null means that nobody is signed in. */
  static async atLaunch(device: Device): Promise<OpenAccount | null> {
    const session = await storedSession(device);
    if (!session) return null;
    const openDiary = () => device.openDiary(session.account.id);
    if (session.erasure) await eraseAndClose(await openDiary(), session.erasure);
    const account = new OpenAccount(device, await openDiary(), session);
    const isSignedIn = await account.load(session).catch(async (error: unknown) => {
      await account.close();
      throw error;
    });
    // iOS keeps the keychain when an app is removed, and a reinstall should ask who is there.
    return isSignedIn ? account : account.signOut().then(() => null);
  }

  /** Whether this diary is from before a deletion that it has not heard of. */
  async predates(erasure?: Erasure): Promise<boolean> {
    return erasure !== undefined && this.diary.read((reader) => isNews(reader, erasure));
  }

  /** Takes the tokens of a new sign-in by the same user. */
  async renew(tokens: Tokens): Promise<void> {
    await this.storeTokens(tokens);
    this.api.tokens = tokens;
    void this.sync.signedInAgain();
  }

  unsavedWork(): Promise<UnsavedWork> {
    return this.diary.read(async (reader) => ({
      pending: (await summariseOutbox(reader)).pending,
      drafts: (await countDrafts(reader)) + ((await keptTexts.get(reader))?.length ?? 0),
    }));
  }

  /** Resolves once the server has erased the account's records. Sign out next. */
  async eraseOnServer(): Promise<void> {
    const ask = () =>
      this.api.call({ path: '/me/deletion-request', body: {}, answer: deletionResponseSchema });
    const deletion = (this.ownDeletion = { isConfirmed: false });
    try {
      // If only the answer was lost, the second request is told that the data is gone.
      await ask().catch(ask);
    } catch (error) {
      if (deletion.isConfirmed) return;
      this.ownDeletion = undefined;
      throw error;
    }
  }

  /** Leaves the database on the phone, for when this user signs in again. */
  async close(): Promise<void> {
    this.stop();
    await this.diary.close();
  }

  async signOut(): Promise<void> {
    await this.close();
    await forgetAccount(this.device, { account: this.profile, tokens: this.api.tokens });
  }

  /** Resolves to false if the database is new and the session is not. */
  private async load({ marks, tokens }: Session): Promise<boolean> {
    const [state] = await Promise.all([this.diary.read(syncState.get), this.platform.load()]);
    if (!state) {
      if (!marks) return false;
      await this.diary.writeQuietly((writer) => syncState.set(writer, marks));
    }
    await Promise.all([marks && this.storeTokens(tokens), this.sync.report()]);
    return true;
  }

  private hearOfErasure(erasure: Erasure): void {
    if (this.ownDeletion) {
      this.ownDeletion.isConfirmed = true;
    } else if (!this.closed) {
      const done = this.eraseAndSignOut(erasure);
      this.onErased?.(done);
    }
  }

  /** The session goes last: if the app is killed before that, the next launch is told again. */
  private async eraseAndSignOut(erasure: Erasure): Promise<void> {
    const { device, diary, api } = this;
    this.stop();
    const hasNewWords = await eraseAndClose(diary, erasure);
    await deletionNotice.set(device, { hasNewWords });
    if (hasNewWords) {
      await addClosedDiary(device, {
        userId: diary.userId,
        refreshToken: api.tokens.refreshToken,
        deletionRequestedAt: erasure.deletionRequestedAt,
      });
    } else {
      await device.deleteDiary(diary.userId);
    }
    await clearSession(device);
  }

  private stop(): void {
    this.closed = true;
    this.sync.stop();
  }

  private async storeTokens(tokens: Tokens): Promise<void> {
    // A refresh that ends late must not sign the user back in, or replace the next user.
    if (!this.closed) await storeSession(this.device, { account: this.profile, tokens });
  }
}

/** The database goes first: if the app is killed between the two, the next launch finishes. */
async function forgetAccount(device: Device, { account, tokens }: Session): Promise<void> {
  await device.deleteDiary(account.id);
  await clearSession(device);
  // Offline, the token is only forgotten, and runs out on the server.
  revoke(device, tokens).catch(() => undefined);
}

/** Signs out of an account whose database will not open, or whose session cannot be read. */
export async function forgetUnopened(device: Device): Promise<void> {
  const session = await storedSession(device).catch(() => null);
  await (session ? forgetAccount(device, session) : clearSession(device));
}
