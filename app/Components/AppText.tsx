import { Text, type TextProps } from 'react-native';
import { FONT_FAMILY, TYPE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';

/** A title is large already. Any larger, and it would leave no room for a field above the keyboard. */
const MOST_TITLE_SCALE = 1.5;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: 'ink' | 'muted' | 'accentText' | 'danger';
  /** Overrides `ink`, for text on a colour. */
  colour?: string;
}

export function AppText({ variant = 'body', ink = 'ink', colour, style, ...rest }: AppTextProps) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MOST_TITLE_SCALE : undefined}
      style={[styles.font, styles[variant], { color: colour ?? palette[ink] }, style]}
      {...rest}
    />
  );
}

/** A label or hint beside the main text. */
export const Caption = (props: AppTextProps) => (
  <AppText variant="caption" ink="muted" {...props} />
);

// Without `minWidth`, a browser lets one long word push text out of its row.
const useStyles = themedStyles(() => ({ font: { fontFamily: FONT_FAMILY, minWidth: 0 }, ...TYPE }));
