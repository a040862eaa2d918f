import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@Components/Button';
import { Touchable } from '@Components/Touchable';
import { PLAN } from '@Constants/Wording/planning';
import { useStyles } from '../styles';

interface PlanRowProps {
  readOnly: boolean;
  editLabel: string;
  onEdit: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A line of a goal's card that opens its editor. Read-only, it is plain text at full strength. */
export function PlanRow({ readOnly, editLabel, onEdit, style, children }: PlanRowProps) {
  const styles = useStyles();
  return readOnly ? (
    <View style={[styles.row, style]}>{children}</View>
  ) : (
    <Touchable aria-label={editLabel} onPress={onEdit} style={[styles.row, style]}>
      {children}
    </Touchable>
  );
}

interface AddLinkProps {
  entity: 'Action' | 'DailyTask';
  /** Week has many of these links, so each is named after what it adds to. */
  parentTitle: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function AddLink({ entity, parentTitle, ...rest }: AddLinkProps) {
  const { add } = PLAN[entity];
  return (
    <Button
      kind="link"
      icon="add"
      label={add}
      aria-label={PLAN.addTo(add, parentTitle)}
      {...rest}
    />
  );
}
