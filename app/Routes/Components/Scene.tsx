import type { PropsWithChildren } from 'react';

/** Wraps each screen. A phone's navigator needs no help; see the web twin. */
export const sceneLayout = ({ children }: PropsWithChildren) => <>{children}</>;
