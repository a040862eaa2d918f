import type { Me } from '@Core/wire';
import type { Tokens } from '@Services/api/ApiClient';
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
}

export interface Keychain {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** What an account needs of the phone. Tests pass their own. */
export interface Device extends Network {
  keychain: Keychain;
  openDiary(userId: string): Promise<Diary>;
  deleteDiary(userId: string): Promise<void>;
}

export function sessionFrom(me: Me, tokens: Tokens): Session {
  const { id, email, displayName, syncEpoch, deletionRequestedAt } = me;
  return { account: { id, email, displayName }, tokens, marks: { syncEpoch, deletionRequestedAt } };
}

export async function storedSession({ keychain }: Device): Promise<Session | null> {
  return JSON.parse((await keychain.read()) ?? 'null');
}

export function storeSession({ keychain }: Device, session: Session): Promise<void> {
  return keychain.write(JSON.stringify(session));
}
