import type { ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { RADIUS, SPACE, WHITE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { AppText, Caption } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowWords {
  icon: IconName;
  title: string;
  hint?: string;
  isDanger?: boolean;
}

function Words({ icon, title, hint, isDanger }: RowWords) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <View style={styles.words}>
      <Icon name={icon} size={22} colour={isDanger ? palette.danger : palette.accentText} />
      <View style={styles.fill}>
        <AppText ink={isDanger ? 'danger' : 'ink'}>{title}</AppText>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </View>
    </View>
  );
}

interface ButtonRowProps extends RowWords {
  onPress: () => void;
  disabled?: boolean;
  /** Shown at the far end, such as a chevron. */
  children?: ReactNode;
}

export function ButtonRow({ onPress, disabled, children, ...words }: ButtonRowProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={words.title} onPress={onPress} disabled={disabled} style={styles.row}>
      <Words {...words} />
      {children}
    </Touchable>
  );
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The words toggle the switch too, so that the target is the whole row. */
export function SwitchRow({ value, onChange, ...words }: SwitchRowProps) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Words {...words} />
      </Pressable>
      <Switch
        aria-label={words.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.muted, true: palette.accent }}
        thumbColor={WHITE}
        style={styles.toggle}
        {...(Platform.OS === 'web' && { activeThumbColor: WHITE })}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: palette.field,
  },
  label: { flex: 1, flexDirection: 'row' },
  words: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
  },
  fill: { flex: 1 },
  toggle: { alignSelf: 'center', ...Platform.select({ web: { height: 24 } }) },
}));
