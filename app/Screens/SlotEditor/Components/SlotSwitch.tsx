import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { EDITOR } from '@Constants/Wording/editor';
import { SLOTS, type Slot } from '@Core/slots';
import { useEditorStore } from '@Hooks/useEditor';
import { useTheme } from '@Hooks/useTheme';
import { useSheet } from '../hooks/useSheet';
import { useSizes } from '../hooks/useSizes';
import { useStyles } from '../styles';

export function SlotSwitch() {
  const styles = useStyles();
  const palette = useTheme();
  const { oneLine } = useSizes();
  const { view, send } = useEditorStore();
  const chosen = useSheet(({ at }) => at.slot);

  const switchTo = (slot: Slot) => {
    const at = view.getState().editor.visit?.at;
    if (at && slot !== at.slot) send({ type: 'open', at: { ...at, slot } });
  };

  return (
    <View role="radiogroup" aria-label={EDITOR.slots} style={styles.slotSwitch}>
      {SLOTS.map((slot) => (
        <Touchable
          key={slot}
          role="radio"
          aria-label={EDITOR.slot(slot)}
          aria-checked={slot === chosen}
          onPress={() => switchTo(slot)}
          style={[styles.slotChoice, slot === chosen && styles.chosen]}
        >
          <AppText colour={slot === chosen ? palette.onAccent : palette.ink} {...oneLine}>
            {slot}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
