import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { inkOn } from '@Utils/colours';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: 'main' | 'plain' | 'danger' | 'link';
  /** A segment's colour, in place of the accent on a main button. */
  tint?: string;
  icon?: IconName;
  busy?: boolean;
  maxTextScale?: number;
}

export function Button(props: ButtonProps) {
  const styles = useStyles();
  const { label, kind = 'main', tint, icon, busy, maxTextScale, style, ...rest } = props;
  const palette = useTheme();
  const { fill, ink } = {
    main: { fill: tint ?? palette.accent, ink: inkOn(tint ?? palette.accent) },
    plain: { fill: palette.field, ink: palette.ink },
    danger: { fill: palette.field, ink: palette.danger },
    link: { fill: undefined, ink: palette.accentText },
  }[kind];

  return (
    <Touchable
      aria-label={label}
      {...rest}
      disabled={busy || rest.disabled}
      style={[styles.row, kind !== 'link' && styles.filled, { backgroundColor: fill }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} size={18} colour={ink} />}
      <AppText
        variant={kind === 'link' ? 'caption' : 'body'}
        colour={ink}
        maxFontSizeMultiplier={maxTextScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  filled: {
    minHeight: 48,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
