import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@Components/Button';
import { PLAN } from '@Constants/Wording/planning';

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
