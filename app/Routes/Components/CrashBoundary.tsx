import { Component, type PropsWithChildren } from 'react';
import { BLOCKED } from '@Constants/Wording/blocked';
import { Recovery } from '@Screens/Blocked/Recovery';

interface State {
  hasCrashed?: boolean;
}

/** Shows a way back when a screen throws. Sync runs outside React, and carries on. */
export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = {};

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Recovery title={BLOCKED.crashed} hint={BLOCKED.crashedHint} />;
  }
}
