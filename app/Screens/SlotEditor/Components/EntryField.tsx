import { useFormState } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { LengthNote } from '@Components/LengthNote';
import { TextBox } from '@Components/TextBox';
import { EDITOR } from '@Constants/Wording/editor';
import { TEXT_LIMITS } from '@Core/limits';
import {
  useEditorTint,
  useEditorValue,
  useOpenedSlot,
  type EditorPart,
} from '../hooks/useEditorValues';
import { useEntryInput } from '../hooks/useEntryInput';
import { useStyles } from '../styles';

const SHORT_SCREEN = 700;

export function EntryField({ session }: EditorPart) {
  const styles = useStyles();
  const text = useEditorValue(session, 'text');
  const { errors } = useFormState({ control: session.form.control, name: 'text' });
  const { ref, props } = useEntryInput(session, useOpenedSlot(session));
  const isShort = useWindowDimensions().height < SHORT_SCREEN;

  return (
    <>
      <TextBox
        ref={ref}
        autoFocus
        multiline
        aria-label={EDITOR.field}
        placeholder={EDITOR.placeholder}
        tint={useEditorTint(session)}
        value={text}
        {...props}
        style={[isShort ? styles.fieldOnShortScreen : styles.field, props.style]}
      />
      <LengthNote text={text} limit={TEXT_LIMITS.entry} error={errors.text?.message} />
    </>
  );
}
