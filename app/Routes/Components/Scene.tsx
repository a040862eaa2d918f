import type { PropsWithChildren } from 'react';

// These wrap each screen. A phone's navigators need no help; see the web twin.
export const stackLayout = ({ children }: PropsWithChildren) => <>{children}</>;

export const tabLayout = stackLayout;
