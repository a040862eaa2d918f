import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@Components/Touchable';
import { SPACE, TARGET } from '@Constants/Theme';

interface PlanRowProps {
  readOnly: boolean;
  editLabel: string;
  onEdit: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A line of a goal's card that opens its editor. Read-only, it is plain text at full strength. */
export function PlanRow({ readOnly, editLabel, onEdit, style, children }: PlanRowProps) {
  return readOnly ? (
    <View style={[styles.row, style]}>{children}</View>
  ) : (
    <Touchable aria-label={editLabel} onPress={onEdit} style={[styles.row, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
  },
});
