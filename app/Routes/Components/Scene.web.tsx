import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren } from 'react';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** Keeps the keyboard's focus out of covered screens, and hands it back when they return. */
function Scene({ children }: PropsWithChildren) {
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
    // Going inert restyles the whole screen, so it waits until the next one has been painted.
    const afterPaint = () => void requestAnimationFrame(() => setTimeout(update));
    element.addEventListener('focusin', remember);
    const stops = [
      navigation.addListener('focus', update),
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

export const sceneLayout = ({ children }: PropsWithChildren) => <Scene>{children}</Scene>;
