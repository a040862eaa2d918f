import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren } from 'react';

// Contained, so that a change in one screen lays out no other.
const FILL = {
  position: 'absolute',
  inset: 0,
  contain: 'strict',
  display: 'flex',
  flexDirection: 'column',
} as const;

/** Keeps the keyboard's focus out of covered screens, and hands it back when they return. */
function StackScene({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const scene = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const element = scene.current;
    if (!element) return;
    let lastFocused: HTMLElement | undefined;
    const remember = ({ target }: FocusEvent) => void (lastFocused = target as HTMLElement);
    const update = () => {
      element.inert = !navigation.isFocused();
      if (!element.inert && document.activeElement === document.body) {
        lastFocused?.focus({ preventScroll: true });
      }
    };
    // A change of `inert` restyles the whole screen, so it waits until the next has been painted.
    const afterPaint = () => void requestAnimationFrame(() => setTimeout(update));
    element.addEventListener('focusin', remember);
    const stops = [
      navigation.addListener('focus', afterPaint),
      navigation.addListener('blur', afterPaint),
      () => element.removeEventListener('focusin', remember),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return (
    <div ref={scene} style={FILL}>
      {children}
    </div>
  );
}

const SKIPPED = { ...FILL, contentVisibility: 'hidden' } as const;

/** The navigator only stacks its tabs. This keeps one that is behind from being drawn or focused. */
function TabScene({ children }: PropsWithChildren) {
  const { key } = useRoute();
  const isInFront = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <div style={isInFront ? FILL : SKIPPED}>{children}</div>;
}

export const stackLayout = ({ children }: PropsWithChildren) => <StackScene>{children}</StackScene>;

export const tabLayout = ({ children }: PropsWithChildren) => <TabScene>{children}</TabScene>;
