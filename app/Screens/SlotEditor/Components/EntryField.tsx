import { memo, use } from 'react';
import { useWindowDimensions, View, type TextStyle } from 'react-native';
import { IconButton } from '@Components/IconButton';
import { LengthNote } from '@Components/LengthNote';
import { TextBox } from '@Components/TextBox';
import { TARGET, TYPE } from '@Constants/Theme';
import { EDITOR } from '@Constants/Wording/editor';
import { TEXT_LIMITS } from '@Core/limits';
import { useEditor } from '@Hooks/useEditor';
import { useTheme } from '@Hooks/useTheme';
import { withAlpha } from '@Utils/colours';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { useEntryError } from '../hooks/useEntryError';
import { useEntryInput } from '../hooks/useEntryInput';
import { useInputs, type InputEvents } from '../hooks/useInputs';
import { BodyHeight } from '../hooks/useSteadyHeight';
import { useTint, useVisit } from '../hooks/useVisit';
import { FIELD_INSET, useStyles } from '../styles';

/** Past this, smaller type lets the longest entry show whole above the keyboard. */
const LONG_TEXT = 120;

/** The type, and as many whole lines as leave a row of the options in reach. */
function useLines(text: string): TextStyle {
  const room = use(BodyHeight);
  const { fontScale } = useWindowDimensions();
  const type = text.length > LONG_TEXT ? TYPE.body : TYPE.heading;
  if (room === undefined) return type;
  const line = type.lineHeight * fontScale;
  const lines = Math.max(1, Math.floor((room - 2 * FIELD_INSET - TARGET) / line));
  return { ...type, maxHeight: lines * line + 2 * FIELD_INSET };
}

interface InputProps {
  visitId: number;
  text: string;
  /** Its visit is over, and it is waiting for the keyboard to let go of it. */
  isLeft: boolean;
  events: InputEvents;
  tint?: string;
}

const Input = memo(function Input({ visitId, text, isLeft, events, tint }: InputProps) {
  const styles = useStyles();
  const { ref, props } = useEntryInput(visitId, text, events);
  const lines = useLines(text);
  return (
    <TextBox
      ref={ref}
      multiline
      aria-label={isLeft ? undefined : EDITOR.field}
      aria-hidden={isLeft}
      placeholder={EDITOR.placeholder}
      tint={tint}
      value={text}
      onChangeText={(changed) => events.change(visitId, changed)}
      onBlur={() => events.blur(visitId)}
      {...props}
      style={[
        styles.input,
        lines,
        text !== '' && styles.besideEmptyButton,
        props.style,
        isLeft && styles.leftInput,
      ]}
    />
  );
});

const EmptyButton = memo(function EmptyButton() {
  const send = useEditor();
  return (
    <View style={useStyles().emptyButton} {...KEEPS_FOCUS}>
      <IconButton
        icon="close-circle"
        label={EDITOR.emptyField}
        colour={useTheme().muted}
        onPress={() => send({ type: 'emptyField' })}
      />
    </View>
  );
});

export function EntryField() {
  const styles = useStyles();
  const text = useVisit(({ values }) => values.text);
  const tint = useTint();
  const { inputs, events } = useInputs();

  return (
    <>
      <View
        style={[styles.field, tint && { borderColor: tint, backgroundColor: withAlpha(tint, 0.2) }]}
      >
        {inputs.map((input) => (
          <Input key={input.visitId} {...input} events={events} tint={tint} />
        ))}
        {text !== '' && <EmptyButton />}
      </View>
      <LengthNote text={text} limit={TEXT_LIMITS.entry} error={useEntryError()} />
    </>
  );
}
