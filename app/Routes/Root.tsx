import { useEffect } from 'react';
import { shieldTap } from '@Components/TapShield';
import { BLOCKED } from '@Constants/Wording/blocked';
import { Blocked } from '@Screens/Blocked/Blocked';
import { Recovery } from '@Screens/Blocked/Recovery';
import { SignIn } from '@Screens/SignIn/SignIn';
import { AccountContext, signOut, useAccountStore } from '@Stores/accountStore';
import { followSignInLinks } from '@Stores/signInStore';
import { AppStack } from './AppStack';
import { CrashBoundary } from './Components/CrashBoundary';

function Stage() {
  const state = useAccountStore();
  useEffect(() => shieldTap(), [state.stage]);
  const canSignIn = state.stage === 'signedOut' || state.stage === 'open';
  useEffect(() => (canSignIn ? followSignInLinks() : undefined), [canSignIn]);
  switch (state.stage) {
    case 'opening':
      return null;
    case 'signedOut':
      return <SignIn deletion={state.deletion} />;
    case 'open':
      return (
        <AccountContext key={state.account.profile.id} value={state.account}>
          <AppStack />
        </AccountContext>
      );
    case 'otherTab':
      return <Blocked icon="copy-outline" title={BLOCKED.otherTab} hint={BLOCKED.otherTabHint} />;
    case 'newerDatabase':
      return (
        <Blocked
          icon="arrow-up-circle-outline"
          title={BLOCKED.newerDatabase}
          hint={BLOCKED.newerDatabaseHint}
        />
      );
    case 'badAddress':
      return (
        <Blocked
          icon="lock-open-outline"
          title={BLOCKED.badAddress}
          hint={BLOCKED.badAddressHint(state.address)}
        />
      );
    case 'storageFailed':
      return (
        <Recovery
          title={BLOCKED.storageFailed}
          hint={BLOCKED.storageFailedHint}
          onReset={() => void signOut()}
        />
      );
  }
}

export function Root() {
  return (
    <CrashBoundary>
      <Stage />
    </CrashBoundary>
  );
}
