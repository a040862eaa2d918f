import { use, useEffect, useRef, useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { SPACE, TYPE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { Caption } from './AppText';
import { FormRoom } from './FormScroll';
import { LengthNote } from './LengthNote';
import { TextBox, type TextBoxProps } from './TextBox';

const TALL = 96;
/** A long text scrolls inside its field, which leaves the rest of the room to its label and error. */
const MOST_OF_THE_ROOM = 0.7;

interface FormFieldProps<Values extends FieldValues, Output> extends TextBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  limit: number;
}

/** A labelled text field of a react-hook-form form, with its counter and error beside it. */
export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  const styles = useStyles();
  const { control, name, label, limit, style, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { value, ref, onChange, onBlur } = field;
  const text: string = value ?? '';

  const room = use(FormRoom);
  const oneLine = TYPE.heading.lineHeight * useWindowDimensions().fontScale + 2 * SPACE.m;
  const maxHeight = Math.max(oneLine, MOST_OF_THE_ROOM * room.height);
  const heights = { minHeight: Math.min(TALL, maxHeight), maxHeight };

  const frame = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const [isFocused, setFocused] = useState(false);
  useEffect(() => {
    if (isFocused && frame.current) room.reveal(frame.current);
  }, [isFocused, room, height]);

  return (
    <View
      ref={frame}
      style={styles.field}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Caption aria-hidden>{label}</Caption>
      <TextBox
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        style={[rest.multiline && heights, style]}
        {...rest}
      />
      <LengthNote text={text} limit={limit} error={fieldState.error?.message} />
    </View>
  );
}

const useStyles = themedStyles(() => ({ field: { gap: SPACE.xs } }));
