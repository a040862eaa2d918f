import { createContext } from 'react';
import { create } from 'zustand';
import { SIGN_IN } from '@Constants/Wording/signIn';
import { checkClosedDiaries } from '@Services/account/closedDiaries';
import {
  deletionNotice,
  type DeletionNotice,
  type Device,
  type Session,
} from '@Services/account/Device';
import { apiSetting, becomeOnlyCopy } from '@Services/account/host';
import { forgetUnopened, OpenAccount, type UnsavedWork } from '@Services/account/OpenAccount';
import { thisDevice } from '@Services/account/thisDevice';
import { safeApiAddress } from '@Services/api/apiAddress';
import { NewerDatabaseError } from '@Services/database/migrations';
import { watchConnection, watchForeground } from '@Services/sync/deviceEvents';
import { problemOf } from '@Services/sync/syncStatus';
import { hideToast, showToast } from '@Utils/toasts';
import { dayStoreOf } from './dayStore';
import { followPlatform, refreshPlatform } from './queries';

export type AccountState =
  | { stage: 'opening' | 'otherTab' | 'newerDatabase' | 'storageFailed' }
  | { stage: 'signedOut'; deletion: DeletionNotice | null }
  | { stage: 'badAddress'; address: string }
  | { stage: 'open'; account: OpenAccount };

export const useAccountStore = create<AccountState>(() => ({ stage: 'opening' }));

/** Unlike the store, this never changes under a mounted screen. */
export const AccountContext = createContext<OpenAccount | null>(null);

const show = (state: AccountState) => useAccountStore.setState(state, true);

const apiUrl = safeApiAddress(apiSetting);
export const device: Device = thisDevice(apiUrl ?? '');
let stopFollowing: (() => void)[] = [];

export function currentAccount(): OpenAccount | undefined {
  const state = useAccountStore.getState();
  return state.stage === 'open' ? state.account : undefined;
}

async function enter(account: OpenAccount): Promise<void> {
  account.onErased = (done) => void switchAccount(() => done);
  // Day is then drawn once, with its entries, and not first as an empty grid.
  await dayStoreOf(account.diary).opened;
  const { sync } = account;
  stopFollowing = [
    followPlatform(account),
    watchConnection((connected) => {
      sync.connectionChanged(connected);
      if (connected) void refreshPlatform(account);
    }),
    watchForeground((inFront) => {
      sync.foregroundChanged(inFront);
      if (inFront) void refreshPlatform(account);
    }),
  ];
  show({ stage: 'open', account });
  void sync.syncNow();
}

/** Takes the screens away, does `work`, and shows the account that it gives, or sign-in. */
async function switchAccount(work: () => Promise<OpenAccount | null | void>): Promise<void> {
  for (const stop of stopFollowing.splice(0)) stop();
  show({ stage: 'opening' });
  // It may quote an entry of the diary that is closing.
  hideToast();
  try {
    const account = await work();
    if (account) await enter(account);
    else show({ stage: 'signedOut', deletion: await deletionNotice.get(device) });
  } catch (error) {
    show({ stage: error instanceof NewerDatabaseError ? 'newerDatabase' : 'storageFailed' });
  }
}

export async function launch(): Promise<void> {
  if (!apiUrl) return show({ stage: 'badAddress', address: apiSetting });
  await switchAccount(async () => {
    await becomeOnlyCopy(() => show({ stage: 'otherTab' }));
    return OpenAccount.atLaunch(device);
  });
  // A check that fails is repeated on the next return or reconnection.
  const check = (isBack = true) => isBack && void checkClosedDiaries(device).catch(() => undefined);
  watchConnection(check);
  watchForeground(check);
  check();
}

/** Goes on with a new sign-in, whoever was signed in before. */
export async function openSession(session: Session): Promise<void> {
  const previous = currentAccount();
  const isSameUser = previous?.profile.id === session.account.id;
  if (isSameUser && !(await previous.predates(session.erasure)))
    return previous.renew(session.tokens);
  await switchAccount(async () => {
    await previous?.close();
    return OpenAccount.afterSignIn(device, session);
  });
  if (previous)
    showToast(isSameUser ? SIGN_IN.erased : SIGN_IN.otherAccount(previous.profile.email));
}

/** Wipes this phone's copy, unsent work included: ask first if `unsavedWork` finds any. */
export function signOut(): Promise<void> {
  const account = currentAccount();
  return switchAccount(() => (account ? account.signOut() : forgetUnopened(device)));
}

export async function unsavedWork(): Promise<UnsavedWork> {
  return (await currentAccount()?.unsavedWork()) ?? { pending: 0, drafts: 0 };
}

/** Signs out once the server has confirmed. Otherwise rejects with a message for the user. */
export async function requestDeletion(): Promise<void> {
  await currentAccount()
    ?.eraseOnServer()
    .catch((cause: unknown) => {
      throw new Error(SIGN_IN.deletionFailed[problemOf(cause)], { cause });
    });
  await signOut();
}
