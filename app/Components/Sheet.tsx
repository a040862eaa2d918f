import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACE } from '@Constants/Theme';
import { useDismiss } from '@Hooks/useDismiss';
import { themedStyles } from '@Hooks/useTheme';
import { AboveKeyboard } from './AboveKeyboard';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Springy } from './Springy';
import { ScreenToast } from './Toast';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const ROUNDED_TOP = { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet };

interface SheetProps {
  title: string;
  /** Shown in place of the title. Dragging it down closes the sheet. */
  header?: ReactNode;
  /** Put what may overflow in a ScrollView: the sheet never grows past the screen. */
  children: ReactNode;
}

function Edge() {
  const styles = useStyles();
  return (
    <Springy motion="rise" isUnseen={!useIsFocused()} style={styles.edge}>
      <View style={styles.handle} />
    </Springy>
  );
}

const Panel = memo(function Panel(props: SheetProps & { dismiss: () => void }) {
  const { title, header, children, dismiss } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const pulled = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(12)
        .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, wasReleased) => {
          const isFarOrFast = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
          if (wasReleased && isFarOrFast) scheduleOnRN(dismiss);
          pulled.set(withTiming(0, { duration: 150 }));
        }),
    [dismiss, pulled],
  );

  return (
    <View style={styles.screen}>
      <AboveKeyboard>
        <Backdrop onPress={dismiss} style={{ flexGrow: 1, minHeight: top + SPACE.s }} />
        <ScreenToast />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={[
            styles.panel,
            { marginBottom: -bottom, paddingBottom: bottom + SPACE.m },
            following,
          ]}
        >
          <Edge />
          <GestureDetector gesture={swipe}>
            <View collapsable={false} style={styles.grip}>
              {header ?? (
                <AppText variant="title" role="heading" style={styles.title}>
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </AboveKeyboard>
    </View>
  );
});

/** The panel of a route in the stack’s group of sheets. */
export function Sheet(props: SheetProps) {
  return <Panel {...props} dismiss={useDismiss()} />;
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.scrim },
  panel: {
    flexShrink: 1,
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    ...ROUNDED_TOP,
    backgroundColor: palette.page,
  },
  edge: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 2 * RADIUS.sheet,
    ...ROUNDED_TOP,
    backgroundColor: palette.page,
    pointerEvents: 'none',
  },
  grip: { paddingTop: SPACE.m },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.s,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.muted,
    opacity: 0.5,
  },
  title: { marginTop: SPACE.m },
}));
