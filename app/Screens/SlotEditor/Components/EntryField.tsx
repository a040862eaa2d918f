import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { TextBox } from '@Components/TextBox';
import { TYPE } from '@Constants/Theme';
import { EDITOR } from '@Constants/Wording/editor';
import { useEditor } from '@Hooks/useEditor';
import { useTheme } from '@Hooks/useTheme';
import { withAlpha } from '@Utils/colours';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { useEntryInput } from '../hooks/useEntryInput';
import { useInputs, type InputEvents } from '../hooks/useInputs';
import { useChosenSegment, useSheet } from '../hooks/useSheet';
import { useSizes } from '../hooks/useSizes';
import { placeholderOf } from '../sheetWording';
import { FIELD_EDGE, useStyles } from '../styles';
import { FieldLabels, FieldNote } from './FieldLabels';
import { Later } from './Later';

/** Past this, smaller type lets the longest entry show whole above the keyboard. */
const LONG_TEXT = 120;

interface InputProps {
  id: number;
  text: string;
  /** It is waiting for the keyboard to let go of it. */
  isLeft: boolean;
  events: InputEvents;
  tint?: string;
}

const Input = memo(function Input({ id, text, isLeft, events, tint }: InputProps) {
  const styles = useStyles();
  const { heights } = useSizes();
  const { ref, props } = useEntryInput(id, text, events);
  return (
    <TextBox
      ref={ref}
      multiline
      aria-label={isLeft ? undefined : EDITOR.field}
      aria-hidden={isLeft}
      placeholder={useSheet(placeholderOf)}
      tint={tint}
      value={text}
      onChangeText={(changed) => events.change(id, changed)}
      onSelectionChange={({ nativeEvent: { selection } }) =>
        events.select(id, selection.end - selection.start)
      }
      onBlur={() => events.blur(id)}
      {...props}
      style={[
        styles.input,
        text.length > LONG_TEXT && TYPE.body,
        // A placeholder that wraps must not move the sheet.
        text === '' && { maxHeight: heights.line + 2 * FIELD_EDGE.inset },
        props.style,
        isLeft && styles.leftInput,
      ]}
    />
  );
});

const EmptyButton = memo(function EmptyButton() {
  const styles = useStyles();
  const palette = useTheme();
  const send = useEditor();
  const { mostScale } = useSizes();
  const kind = useSheet(({ edit }) => edit.text !== '' && (edit.isNew ? 'empty' : 'replace'));
  const onPress = () => send({ type: 'type', text: '' });
  return (
    <View {...KEEPS_FOCUS}>
      {kind === 'empty' && (
        <IconButton
          icon="close-circle"
          label={EDITOR.emptyField}
          colour={palette.muted}
          onPress={onPress}
        />
      )}
      {kind === 'replace' && (
        <Button
          kind="link"
          label={EDITOR.replace}
          maxTextScale={mostScale}
          style={styles.replace}
          onPress={onPress}
        />
      )}
    </View>
  );
});

function Inputs({ tint }: { tint?: string }) {
  const { inputs, events } = useInputs();
  return inputs.map(({ id, text }, place) => (
    <Input
      key={id}
      id={id}
      text={text}
      isLeft={place < inputs.length - 1}
      events={events}
      tint={tint}
    />
  ));
}

export function EntryField() {
  const styles = useStyles();
  const minHeight = useSizes().heights.line + 2 * (FIELD_EDGE.inset + FIELD_EDGE.border);
  const tint = useChosenSegment()?.colour;
  const tinted = tint ? { borderColor: tint, backgroundColor: withAlpha(tint, 0.2) } : undefined;
  return (
    <>
      <FieldNote />
      <View style={[styles.field, tinted, { minHeight }]}>
        <View style={styles.fills}>
          <Inputs tint={tint} />
        </View>
        <EmptyButton />
        <Later>
          <FieldLabels />
        </Later>
      </View>
    </>
  );
}
