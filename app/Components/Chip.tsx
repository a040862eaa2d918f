import { View } from 'react-native';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { inkOn } from '@Utils/colours';
import { AppText } from './AppText';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** A segment's colour: a dot, or the whole chip when selected. */
  colour?: string;
  icon?: IconName;
  selected?: boolean;
}

/**
 * A pill, with any children after its label. With the role `radio` or `checkbox`, `selected` is
 * also its checked state.
 */
export function Chip({ label, colour, icon, selected, style, children, ...rest }: ChipProps) {
  const styles = useStyles();
  const palette = useTheme();
  const fill = selected ? (colour ?? palette.accent) : palette.field;
  const ink = selected ? inkOn(fill) : palette.ink;

  return (
    <Touchable
      aria-label={label}
      aria-checked={rest.role ? Boolean(selected) : undefined}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon ? <Icon name={icon} size={14} colour={ink} /> : colour && <Dot colour={colour} />}
        <AppText variant="caption" colour={ink} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({
  target: { maxWidth: '100%', paddingVertical: 3 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s + 2,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
}));
