import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';

const IsWhole = createContext(false);

/** Draws the sheet's frame, heading and field first, and the rest while the keyboard is rising. */
export function FieldFirst({ children }: PropsWithChildren) {
  const [isWhole, setWhole] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setWhole(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return <IsWhole value={isWhole}>{children}</IsWhole>;
}

/** What is drawn a frame after the field. With a `height` it keeps its place, so nothing jumps. */
export function Later({ height, children }: PropsWithChildren<{ height?: number }>) {
  const shown = use(IsWhole) && children;
  return height === undefined ? (
    shown
  ) : (
    <View style={{ height }} {...KEEPS_FOCUS}>
      {shown}
    </View>
  );
}
