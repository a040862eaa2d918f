import { View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface NoteProps {
  icon: IconName;
  text: string;
  /** More text under the first line, such as what the user wrote. */
  detail?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A message within a screen, with at most one thing to do about it. */
export function Note({ icon, text, detail, isError, action }: NoteProps) {
  const styles = useStyles();
  const palette = useTheme();
  const colour = isError ? palette.danger : detail ? palette.muted : palette.ink;
  return (
    <View style={styles.note} role={isError ? 'alert' : undefined}>
      <Icon name={icon} size={18} colour={colour} />
      <View style={styles.words}>
        <AppText variant="caption" colour={colour}>
          {text}
        </AppText>
        {detail ? <AppText>{detail}</AppText> : null}
      </View>
      {action && <Button kind="link" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accentWash,
  },
  words: { flex: 1, paddingVertical: SPACE.s },
  action: { maxWidth: '45%' },
}));
