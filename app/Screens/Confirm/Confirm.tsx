import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { COMMON } from '@Constants/Wording/common';
import { useConfirmStore } from '@Stores/confirmStore';
import type { StackScreenProps } from '@Types/navigation';

export function Confirm({ navigation }: StackScreenProps<'Confirm'>) {
  const asked = useConfirmStore((state) => state.asked);
  const confirmed = useRef(false);
  useEffect(() => () => asked?.answer(confirmed.current), [asked]);

  if (!asked) return null;
  const close = (answer: boolean) => {
    if (!navigation.isFocused()) return;
    confirmed.current = answer;
    navigation.goBack();
  };
  return (
    <Sheet title={asked.title}>
      <ScrollView>
        <AppText ink="muted">{asked.message}</AppText>
      </ScrollView>
      <Button
        kind={asked.destructive ? 'danger' : 'main'}
        label={asked.confirmLabel}
        onPress={() => close(true)}
      />
      <Button
        kind="plain"
        label={asked.cancelLabel ?? COMMON.cancel}
        onPress={() => close(false)}
      />
    </Sheet>
  );
}
