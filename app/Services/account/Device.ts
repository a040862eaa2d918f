import type { Me } from '@Core/wire';
import type { Tokens } from '@Services/api/ApiClient';
import { erasureIn, type Erasure } from '@Services/api/failures';
import type { Network } from '@Services/api/Network';
import type { Diary } from '@Services/database/Diary';
import type { ServerMarks } from '@Services/sync/syncState';

export type AccountProfile = Pick<Me, 'id' | 'email' | 'displayName'>;

/** What the keychain holds while someone is signed in. */
export interface Session {
  account: AccountProfile;
  tokens: Tokens;
  /** From the sign-in, and kept only until the account's database has them. */
  marks?: ServerMarks;
  /** The account's last deletion, kept as `marks` are. A diary left on the phone may predate it. */
  erasure?: Erasure;
}

export interface Keychain {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  clear(name: string): Promise<void>;
}

/** What an account needs of the phone. Tests pass their own. */
export interface Device extends Network {
  keychain: Keychain;
  openDiary(userId: string): Promise<Diary>;
  deleteDiary(userId: string): Promise<void>;
}

/** `askedAt` is when `me` was asked for, by this phone's clock. */
export function sessionFrom(me: Me, tokens: Tokens, askedAt: Date): Session {
  const { id, email, displayName, syncEpoch, deletionRequestedAt } = me;
  return {
    account: { id, email, displayName },
    tokens,
    marks: { syncEpoch, deletionRequestedAt },
    erasure: erasureIn(me, askedAt),
  };
}

/** A named JSON value in the keychain. */
export function keychainValue<T>(name: string) {
  return {
    get: async ({ keychain }: Device): Promise<T | null> =>
      JSON.parse((await keychain.read(name)) ?? 'null'),
    set: ({ keychain }: Device, value: T) => keychain.write(name, JSON.stringify(value)),
    clear: ({ keychain }: Device) => keychain.clear(name),
  };
}

export const {
  get: storedSession,
  set: storeSession,
  clear: clearSession,
} = keychainValue<Session>('session');

/** Says that a deletion signed this phone out. It is stored, as that can happen in the background. */
export interface DeletionNotice {
  /** Words typed after the deletion wait on the phone for that account's next sign-in. */
  hasNewWords: boolean;
}

export const deletionNotice = keychainValue<DeletionNotice>('deletion-notice');
