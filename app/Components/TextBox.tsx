import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILY, RADIUS, SPACE, TYPE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { withAlpha } from '@Utils/colours';

// No `maxLength`: it cuts pasted text, breaks Korean composition, and on iOS can report empty text.
export interface TextBoxProps extends Omit<TextInputProps, 'maxLength'> {
  /** A segment's colour, for the fill, border and caret. */
  tint?: string;
  ref?: Ref<TextInput>;
}

export function TextBox({ tint, style, ...rest }: TextBoxProps) {
  const styles = useStyles();
  const palette = useTheme();
  const caret = tint ?? palette.accentText;
  return (
    <TextInput
      cursorColor={caret}
      selectionHandleColor={caret}
      // Android paints this behind the text as it is. iOS thins it, and uses it for the caret too.
      selectionColor={Platform.OS === 'android' ? withAlpha(caret, 0.35) : caret}
      placeholderTextColor={palette.muted}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      style={[styles.box, tint !== undefined && tinted(tint), style]}
      {...rest}
    />
  );
}

const tinted = (tint: string) => ({
  borderColor: tint,
  outlineColor: tint,
  backgroundColor: withAlpha(tint, 0.2),
});

const useStyles = themedStyles((palette) => ({
  box: {
    ...TYPE.heading,
    fontFamily: FONT_FAMILY,
    color: palette.ink,
    backgroundColor: palette.field,
    borderColor: palette.rule,
    outlineColor: palette.accentText,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    minHeight: 48,
    paddingHorizontal: SPACE.m + 2,
    paddingVertical: SPACE.m - 1,
    textAlignVertical: 'top',
  },
}));
