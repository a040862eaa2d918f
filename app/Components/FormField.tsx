import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { AppText } from './AppText';
import { LengthNote } from './LengthNote';
import { TextBox, type TextBoxProps } from './TextBox';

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
  return (
    <View style={styles.field}>
      <AppText variant="caption" ink="muted" aria-hidden>
        {label}
      </AppText>
      <TextBox
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        style={[rest.multiline && styles.tall, style]}
        {...rest}
      />
      <LengthNote text={text} limit={limit} error={fieldState.error?.message} />
    </View>
  );
}

const useStyles = themedStyles(() => ({ field: { gap: SPACE.xs }, tall: { minHeight: 96 } }));
