import { View } from 'react-native';
import { themedStyles } from '@Hooks/useTheme';
import { fillStyle } from '@Utils/cachedStyles';

/** A segment's colour beside its name. It takes the room of a small icon. */
export function Dot({ colour }: { colour: string }) {
  const styles = useStyles();
  return <View style={[styles.dot, fillStyle(colour)]} />;
}

const useStyles = themedStyles(() => ({
  dot: { width: 10, height: 10, margin: 2, borderRadius: 5 },
}));
