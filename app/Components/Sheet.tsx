import { createContext, use, useMemo, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { useDismiss } from '@Hooks/useDismiss';
import { themedStyles } from '@Hooks/useTheme';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { AboveKeyboard } from './AboveKeyboard';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Springy } from './Springy';
import { ScreenToast } from './Toast';

const DRAG_START = 12;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const ROUNDED_TOP = { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet };

const Pull = createContext<{ pulled: SharedValue<number>; dismiss: () => void } | null>(null);

/** A part of a sheet by which it can be dragged down, to close it. */
export function SheetGrip(props: ViewProps) {
  const pull = use(Pull);
  const swipe = useMemo(() => {
    if (!pull) throw new Error('A grip must be inside a sheet');
    const { pulled, dismiss } = pull;
    return Gesture.Pan()
      .activeOffsetY(DRAG_START)
      .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }, wasReleased) => {
        const isFarOrFast = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
        if (wasReleased && isFarOrFast) scheduleOnRN(dismiss);
        pulled.set(withTiming(0, { duration: 150 }));
      });
  }, [pull]);

  // In a modal on iOS, a pan does not cancel the press under the finger. Taking the touch does.
  const touchedAt = useRef(0);
  const takesDrags: ViewProps = {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      touchedAt.current = nativeEvent.pageY;
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent }) =>
      nativeEvent.pageY - touchedAt.current >= DRAG_START,
  };

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} {...KEEPS_FOCUS} {...takesDrags} {...props} />
    </GestureDetector>
  );
}

interface SheetProps {
  title: string;
  /** It has no visible title and hardly any spacing, and brings its own grips and Close button. */
  isBare?: boolean;
  /** Put what may overflow in a ScrollView: the sheet never grows past the screen. */
  children: ReactNode;
}

/** The panel of a route in the stack’s group of sheets. */
export function Sheet({ title, isBare, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = useDismiss();
  const pulled = useSharedValue(0);
  const pull = useMemo(() => ({ pulled, dismiss }), [pulled, dismiss]);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const paddingBottom = bottom + (isBare ? SPACE.xs : SPACE.m);

  return (
    <View style={styles.screen}>
      <AboveKeyboard>
        <Backdrop
          aria-label={isBare ? COMMON.leave(title) : COMMON.close}
          onPress={dismiss}
          style={{ flexGrow: 1, minHeight: top + SPACE.s }}
        />
        <ScreenToast />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={[
            styles.panel,
            isBare && styles.bare,
            { marginBottom: -bottom, paddingBottom },
            following,
          ]}
        >
          <Springy style={styles.edge}>
            <View style={[styles.handle, isBare && styles.highHandle]} />
          </Springy>
          <Pull value={pull}>
            {!isBare && (
              <SheetGrip style={styles.title}>
                <AppText variant="title" role="heading">
                  {title}
                </AppText>
              </SheetGrip>
            )}
            {children}
          </Pull>
        </Animated.View>
      </AboveKeyboard>
    </View>
  );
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
  bare: { gap: 0, paddingTop: SPACE.s, paddingHorizontal: SPACE.m },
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
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.s,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.muted,
    opacity: 0.5,
  },
  highHandle: { marginTop: SPACE.xs },
  title: { paddingTop: SPACE.xl },
}));
