import type { ReactNode } from 'react';
import { CHECK_IN, PULSE, REFLECTION } from '@Constants/Wording/planning';
import type { CheckIn } from '@Services/planning/checkInDrafts';
import { weekLabel } from '@Utils/weekLabels';
import { Button } from '../Button';
import { Note } from '../Note';
import { Page } from '../Page';

interface CheckInPageProps {
  checkIn: CheckIn;
  /** Leave out where the page is read-only. */
  onSubmit?: () => void;
  failure?: string;
  children: ReactNode;
}

export function CheckInPage({ checkIn, onSubmit, failure, children }: CheckInPageProps) {
  const footer = onSubmit && (
    <>
      {failure !== undefined && <Note isError icon="alert-circle-outline" text={failure} />}
      <Button label={CHECK_IN.submit} onPress={() => onSubmit()} />
    </>
  );
  const { title } = checkIn.entity === 'Pulse' ? PULSE : REFLECTION;
  return (
    <Page title={title} caption={weekLabel(checkIn.weekStart)} footer={footer}>
      {children}
    </Page>
  );
}
