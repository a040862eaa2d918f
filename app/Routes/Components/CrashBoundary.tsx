import { Component, type PropsWithChildren } from 'react';
import { BLOCKED } from '@Constants/Wording/blocked';
import { Recovery } from '@Screens/Blocked/Recovery';

interface State {
  crash?: { error: unknown };
}

/** Shows a way back when a screen throws. Sync runs outside React, and carries on. */
export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override render() {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <Recovery title={BLOCKED.crashed} hint={BLOCKED.crashedHint} error={crash.error} />;
  }
}
