import { View } from 'react-native';
import { Button } from '@Components/Button';
import { shieldTap } from '@Components/TapShield';
import { COMMON } from '@Constants/Wording/common';
import { EDITOR } from '@Constants/Wording/editor';
import { useEditor } from '@Hooks/useEditor';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { useTint, useVisit } from '../hooks/useVisit';
import { PINNED_TEXT_SCALE, useStyles } from '../styles';

function Save() {
  const send = useEditor();
  const hours = useVisit(({ span }) => span.hours);
  return (
    <Button
      kind="plain"
      label={hours > 1 ? EDITOR.saveHours(hours) : COMMON.save}
      maxTextScale={PINNED_TEXT_SCALE}
      style={useStyles().save}
      onPress={() => send({ type: 'save' })}
    />
  );
}

function SaveAndNext() {
  const send = useEditor();
  return (
    <Button
      label={EDITOR.saveAndNext}
      icon="return-down-back"
      tint={useTint()}
      maxTextScale={PINNED_TEXT_SCALE}
      style={useStyles().saveAndNext}
      onPress={() => {
        shieldTap();
        send({ type: 'saveAndNext' });
      }}
    />
  );
}

export function EditorFooter() {
  return (
    <View style={useStyles().footer} {...KEEPS_FOCUS}>
      <Save />
      <SaveAndNext />
    </View>
  );
}
