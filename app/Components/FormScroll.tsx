import { createContext, useMemo, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

/** How much of the form shows at once, and how a field scrolls itself into that part. */
export const FormRoom = createContext({ height: Infinity, reveal(_field: View) {} });

type FormScrollProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** The part of a form that scrolls. iOS does not scroll to a field when the keyboard shortens it. */
export function FormScroll({ style, contentContainerStyle, children }: FormScrollProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(useWindowDimensions().height);

  const room = useMemo(() => {
    function reveal(field: View) {
      if (!content.current) return;
      field.measureLayout(content.current, (_left, top, _width, fieldHeight) => {
        // Where not all of it fits, the label gives way to the field and its error.
        const y = Math.max(Math.min(offset.current, top), top + fieldHeight + SPACE.xs - height);
        if (y !== offset.current) scroller.current?.scrollTo({ y, animated: false });
      });
    }
    return { height, reveal };
  }, [height]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      style={style}
      contentContainerStyle={useStyles().fill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
    >
      <View ref={content} style={contentContainerStyle}>
        <FormRoom value={room}>{children}</FormRoom>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(() => ({ fill: { flexGrow: 1 } }));
