import { View } from 'react-native';
import { Button } from '@Components/Button';
import { COMMON } from '@Constants/Wording/common';
import { EDITOR } from '@Constants/Wording/editor';
import { changesOnSave, nextHour } from '@Core/editor/saving';
import { isBlank } from '@Core/text';
import { useEditor } from '@Hooks/useEditor';
import { hourLabel } from '@Utils/dateLabels';
import { useChosenSegment, useSheet } from '../hooks/useSheet';
import { useSizes } from '../hooks/useSizes';
import { useStyles } from '../styles';

export function EditorFooter() {
  const styles = useStyles();
  const send = useEditor();
  const { mostScale, hasReturnIcon } = useSizes();
  const saves = useSheet((visit, slots) => changesOnSave(visit, slots).length > 0);
  const written = useSheet(({ edit }) => (isBlank(edit.text) ? 0 : edit.span.hours));
  const next = useSheet(nextHour);
  return (
    <View style={styles.footer}>
      <Button
        kind="plain"
        label={saves ? EDITOR.save(written) : COMMON.close}
        maxTextScale={mostScale}
        style={[styles.button, styles.save]}
        onPress={() => send({ type: 'save' })}
      />
      <Button
        label={EDITOR.next(saves, next === undefined ? undefined : hourLabel(next))}
        icon={hasReturnIcon ? 'return-down-back' : undefined}
        tint={useChosenSegment()?.colour}
        maxTextScale={mostScale}
        style={[styles.button, styles.next]}
        onPress={() => send({ type: 'saveAndNext' })}
      />
    </View>
  );
}
