import { useDeferredValue, type PropsWithChildren } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { SPACE, TARGET } from '@Constants/Theme';

// Until they have been measured: suggestions, a rule, two rows of segments and the tools.
let lastHeight = 4 * TARGET + 3 * SPACE.xs + 1;

function remember({ nativeEvent: { layout } }: LayoutChangeEvent) {
  lastHeight = layout.height;
}

/**
 * Mounts the editor's choices, which are most of the sheet, a frame after the field, so that the
 * keyboard need not wait. Meanwhile it is as tall as they last were, and the field stays put.
 */
export function AfterField({ children }: PropsWithChildren) {
  const isDue = useDeferredValue(true, false);
  return (
    <View onLayout={remember} style={isDue ? { gap: SPACE.xs } : { height: lastHeight }}>
      {isDue && children}
    </View>
  );
}
