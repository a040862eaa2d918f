import { useDeferredValue } from 'react';
import { View, type ViewProps } from 'react-native';
import { createCSSAnimatedComponent, css, useReducedMotion } from 'react-native-reanimated';

const AnimatedView = createCSSAnimatedComponent(View);

/** Keyframes run with no JavaScript, where `withSpring` would work on every frame. */
function spring(pose: (stretch: number) => { scale: number } | { translateY: number }) {
  const at = (stretch: number) => ({ transform: [pose(stretch)] });
  return {
    animationName: css.keyframes({ from: at(0), '30%': at(1), '65%': at(-0.25), to: at(0) }),
    animationDuration: 260,
    animationTimingFunction: 'ease-out',
  } as const;
}

const SPRINGS = {
  rise: spring((stretch) => ({ translateY: -12 * stretch })),
  swell: spring((stretch) => ({ scale: 1 + 0.06 * stretch })),
};

interface SpringyProps extends ViewProps {
  motion: keyof typeof SPRINGS;
}

/**
 * Springs once as it appears, just after that is painted.
 * Use it within or beside a control, never around one, so that no target moves under a finger.
 */
export function Springy({ motion, style, ...rest }: SpringyProps) {
  const isShown = useDeferredValue(true, false);
  const isStill = useReducedMotion() || !isShown;
  return <AnimatedView style={[style, !isStill && SPRINGS[motion]]} {...rest} />;
}
