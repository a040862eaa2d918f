import { View } from 'react-native';
import { Button } from '@Components/Button';
import { shieldTap } from '@Components/TapShield';
import { COMMON } from '@Constants/Wording/common';
import { EDITOR } from '@Constants/Wording/editor';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { useEditorTint, type EditorPart } from '../hooks/useEditorValues';
import { PINNED_TEXT_SCALE, useStyles } from '../styles';

function SaveAndNext({ session }: EditorPart) {
  return (
    <Button
      label={EDITOR.saveAndNext}
      icon="return-down-back"
      tint={useEditorTint(session)}
      maxTextScale={PINNED_TEXT_SCALE}
      style={useStyles().saveAndNext}
      onPress={(event) => {
        shieldTap(event);
        session.saveAndNext();
      }}
    />
  );
}

export function EditorFooter({ session }: EditorPart) {
  const styles = useStyles();
  return (
    <View style={styles.footer} {...KEEPS_FOCUS}>
      <Button
        kind="plain"
        label={COMMON.save}
        maxTextScale={PINNED_TEXT_SCALE}
        style={styles.save}
        onPress={(event) => {
          shieldTap(event);
          session.save();
        }}
      />
      <SaveAndNext session={session} />
    </View>
  );
}
