import { View } from 'react-native';
import { themedStyles } from '@Hooks/useTheme';

/** A segment's colour beside its name. It takes the room of a small icon. */
export function Dot({ colour }: { colour: string }) {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: colour }]} />;
}

const useStyles = themedStyles(() => ({
  dot: { width: 10, height: 10, margin: 2, borderRadius: 5 },
}));
