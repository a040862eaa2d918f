import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CHECK_IN, FORM_NAMES } from '@Constants/Wording/planning';
import type { StackScreenProps } from '@Types/navigation';
import { weekLabel } from '@Utils/dateLabels';
import { Button } from '../Button';
import { FailureNote } from '../FormNotes';
import { Page } from '../Page';

interface CheckInPageProps {
  /** Leave out where the page is read-only. */
  onSubmit?: () => void;
  failure?: string;
  children: ReactNode;
}

export function CheckInPage({ onSubmit, failure, children }: CheckInPageProps) {
  const { name, params } = useRoute<StackScreenProps<'Pulse' | 'Reflection'>['route']>();
  const footer = onSubmit && (
    <>
      <FailureNote text={failure} />
      <Button label={CHECK_IN.submit} onPress={onSubmit} />
    </>
  );
  return (
    <Page title={FORM_NAMES[name]} caption={weekLabel(params.weekStart)} footer={footer}>
      {children}
    </Page>
  );
}
