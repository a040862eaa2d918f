import { deletionResponseSchema } from '@Core/wire';
import { ApiClient, revoke, type Tokens } from '@Services/api/ApiClient';
import type { Diary } from '@Services/database/Diary';
import { countDrafts } from '@Services/database/drafts';
import { PlatformCache } from '@Services/platform/PlatformCache';
import { summariseOutbox } from '@Services/sync/outbox';
import { SyncEngine } from '@Services/sync/SyncEngine';
import { syncState } from '@Services/sync/syncState';
import {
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
  private readonly api: ApiClient;
  private closed = false;

  private constructor(
    private readonly device: Device,
    readonly diary: Diary,
    session: Session,
  ) {
    this.profile = session.account;
    this.api = new ApiClient(device, session.tokens, (tokens) => this.storeTokens(tokens));
    this.sync = new SyncEngine(diary, this.api, device.clock);
    this.platform = new PlatformCache(diary, this.api);
  }

  /** The session is stored first, so that a restart or a reset always concerns this account. */
  static async afterSignIn(device: Device, session: Session): Promise<OpenAccount | null> {
    await storeSession(device, session);
    return OpenAccount.atLaunch(device);
  }

  /** Never waits for the network. Null means that nobody is signed in. */
  static async atLaunch(device: Device): Promise<OpenAccount | null> {
    const session = await storedSession(device);
    if (!session) return null;
    const account = new OpenAccount(device, await device.openDiary(session.account.id), session);
    const isSignedIn = await account.load(session).catch(async (error: unknown) => {
      await account.close();
      throw error;
    });
    // iOS keeps the keychain when an app is removed, and a reinstall should ask who is there.
    return isSignedIn ? account : account.signOut().then(() => null);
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
      drafts: await countDrafts(reader),
    }));
  }

  /** Resolves once the server has erased the account's records. Sign out next. */
  async eraseOnServer(): Promise<void> {
    await this.api.call({ path: '/me/deletion-request', body: {}, answer: deletionResponseSchema });
  }

  /** Leaves the database on the phone, for when this user signs in again. */
  async close(): Promise<void> {
    this.closed = true;
    this.sync.stop();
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
      await this.diary.write((writer) => syncState.set(writer, marks));
    }
    await Promise.all([marks && this.storeTokens(tokens), this.sync.report()]);
    return true;
  }

  private async storeTokens(tokens: Tokens): Promise<void> {
    // A refresh that ends late must not sign the user back in, or replace the next user.
    if (!this.closed) await storeSession(this.device, { account: this.profile, tokens });
  }
}

/** The database goes first: if the app is killed between the two, the next launch finishes. */
async function forgetAccount(device: Device, { account, tokens }: Session): Promise<void> {
  await device.deleteDiary(account.id);
  await device.keychain.clear();
  // Offline, the token is only forgotten, and runs out on the server.
  void Promise.allSettled([revoke(device, tokens)]);
}

/** Signs out of an account whose database will not open, or whose session cannot be read. */
export async function forgetUnopened(device: Device): Promise<void> {
  const session = await storedSession(device).catch(() => null);
  await (session ? forgetAccount(device, session) : device.keychain.clear());
}
