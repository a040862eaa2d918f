import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { EDITOR } from '@Constants/Wording/editor';
import { SLOTS } from '@Core/slots';
import { useTheme } from '@Hooks/useTheme';
import { useAddressPart, type EditorPart } from '../hooks/useEditorValues';
import { PINNED_LINE, useStyles } from '../styles';

export function SlotSwitch({ session }: EditorPart) {
  const styles = useStyles();
  const palette = useTheme();
  const chosen = useAddressPart(session, (address) => address.slot);

  return (
    <View role="radiogroup" aria-label={EDITOR.slots} style={styles.slotSwitch}>
      {SLOTS.map((slot) => (
        <Touchable
          key={slot}
          role="radio"
          aria-label={EDITOR.slot(slot)}
          aria-checked={slot === chosen}
          onPress={() =>
            slot !== chosen && session.goTo({ hour: session.form.opened.address.hour, slot })
          }
          style={[styles.slotChoice, slot === chosen && styles.slotChosen]}
        >
          <AppText colour={slot === chosen ? palette.onAccent : palette.ink} {...PINNED_LINE}>
            {slot}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
