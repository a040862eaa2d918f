import { useContext } from 'react';
import type { OpenAccount } from '@Services/account/OpenAccount';
import { AccountContext } from '@Stores/accountStore';

/** The signed-in account. Its `profile` has the id, email and display name. */
export function useAccount(): OpenAccount {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs a signed-in account');
  return account;
}
