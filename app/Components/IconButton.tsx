import { themedStyles } from '@Hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  colour?: string;
}

export function IconButton({ icon, label, colour, style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.centred, style]} {...rest}>
      <Icon name={icon} size={22} colour={colour} />
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({ centred: { alignItems: 'center' } }));
