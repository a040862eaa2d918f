import type { ComponentProps } from 'react';
import { EmptyState } from '@Components/EmptyState';
import { WholeScreen } from '@Components/WholeScreen';

/** Says why the diary cannot be shown, in place of every other screen. */
export function Blocked({ children, ...message }: ComponentProps<typeof EmptyState>) {
  return (
    <WholeScreen>
      <EmptyState {...message} />
      {children}
    </WholeScreen>
  );
}
