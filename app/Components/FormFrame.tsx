import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { FORM } from '@Constants/Wording/common';
import { themedStyles } from '@Hooks/useTheme';
import { LeaveQuestion } from './LeaveQuestion';

interface FormFrameProps {
  /** The answers, while the user is leaving with unsaved changes. */
  leaving?: Omit<ComponentProps<typeof LeaveQuestion>, 'question'> & { question?: string };
  children: ReactNode;
}

/** Holds a form's page or sheet, and asks over it about unsaved changes. */
export function FormFrame({ leaving, children }: FormFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.fill}>
      {/* Never flattened, or hiding it would move the field to a new parent and drop its keyboard. */}
      <View collapsable={false} aria-hidden={leaving !== undefined} style={styles.fill}>
        {children}
      </View>
      {leaving && <LeaveQuestion question={FORM.saveChanges} {...leaving} />}
    </View>
  );
}

const useStyles = themedStyles(() => ({ fill: { flex: 1 } }));
