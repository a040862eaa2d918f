import { useRoute } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { CHECK_IN, FORM_NAMES } from '@Constants/Wording/planning';
import type { StackScreenProps } from '@Types/navigation';
import { weekLabel } from '@Utils/dateLabels';
import { Button } from '../Button';
import { FormFrame } from '../FormFrame';
import { FailureNote } from '../FormNotes';
import { Page } from '../Page';

interface CheckInPageProps extends ComponentProps<typeof FormFrame> {
  /** Leave out where the page is read-only. */
  onSubmit?: () => void;
  failure?: string;
}

export function CheckInPage({ onSubmit, failure, leaving, children }: CheckInPageProps) {
  const { name, params } = useRoute<StackScreenProps<'Pulse' | 'Reflection'>['route']>();
  const footer = onSubmit && (
    <>
      <FailureNote text={failure} />
      <Button label={CHECK_IN.submit} onPress={onSubmit} />
    </>
  );
  return (
    <FormFrame leaving={leaving}>
      <Page title={FORM_NAMES[name]} caption={weekLabel(params.weekStart)} footer={footer}>
        {children}
      </Page>
    </FormFrame>
  );
}
