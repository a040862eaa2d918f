import { useDeferredValue } from 'react';
import { View, type ViewProps } from 'react-native';
import { createCSSAnimatedComponent, css, useReducedMotion } from 'react-native-reanimated';

const AnimatedView = createCSSAnimatedComponent(View);

const risen = (by: number) => ({ transform: [{ translateY: -by }] });

/** Keyframes run with no JavaScript, where `withSpring` would work on every frame. */
const SPRING = {
  animationName: css.keyframes({
    from: risen(0),
    '30%': risen(12),
    '65%': risen(-3),
    to: risen(0),
  }),
  animationDuration: 260,
  animationTimingFunction: 'ease-out',
} as const;

/**
 * Springs once as it appears, just after that is painted.
 * Use it within or beside a control, never around one, so that no target moves under a finger.
 */
export function Springy({ style, ...rest }: ViewProps) {
  const isShown = useDeferredValue(true, false);
  const isStill = useReducedMotion() || !isShown;
  return <AnimatedView style={[style, !isStill && SPRING]} {...rest} />;
}
