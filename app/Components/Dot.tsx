import { StyleSheet, View } from 'react-native';
import { fillStyle } from '@Utils/cachedStyles';

/** A segment's colour beside its name. It takes the room of a small icon. */
export function Dot({ colour }: { colour: string }) {
  return <View style={[styles.dot, fillStyle(colour)]} />;
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, margin: 2, borderRadius: 5 } });
