import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

/** An outlined group. It keeps the page's colour, so that chips and buttons show on it. */
export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.rule,
  },
}));
