import { reloadAppAsync } from 'expo';
import { useState } from 'react';
import { Button } from '@Components/Button';
import { Note } from '@Components/Note';
import { BLOCKED } from '@Constants/Wording/blocked';
import { COMMON } from '@Constants/Wording/common';
import { Blocked } from './Blocked';

interface RecoveryProps {
  title: string;
  hint: string;
  /** The last resort, offered behind a warning. */
  onReset?: () => void;
}

export function Recovery({ title, hint, onReset }: RecoveryProps) {
  const [warned, setWarned] = useState(false);
  return (
    <Blocked icon="alert-circle-outline" title={title} hint={hint}>
      {warned ? (
        <>
          <Note isError icon="warning-outline" text={BLOCKED.resetWarning} />
          <Button kind="danger" label={BLOCKED.resetConfirm} onPress={onReset} />
          <Button kind="plain" label={COMMON.cancel} onPress={() => setWarned(false)} />
        </>
      ) : (
        <>
          <Button label={BLOCKED.tryAgain} onPress={() => void reloadAppAsync()} />
          {onReset && <Button kind="plain" label={BLOCKED.reset} onPress={() => setWarned(true)} />}
        </>
      )}
    </Blocked>
  );
}
