import { useRef, useState } from 'react';
import { writeFailureMessage } from '@Utils/failures';

/** Runs the write that ends a form. Further taps do nothing, unless it has failed. */
export function useFinalWrite(leave: () => void) {
  const begun = useRef(false);
  const [failure, setFailure] = useState<string>();

  async function finish(write: () => Promise<unknown>) {
    if (begun.current) return;
    begun.current = true;
    try {
      await write();
      leave();
    } catch (error) {
      begun.current = false;
      setFailure(writeFailureMessage(error));
    }
  }

  return { finish, failure };
}
