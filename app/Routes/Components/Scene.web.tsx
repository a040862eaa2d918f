import { useNavigation, useRoute, type NavigationState } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { createContext, useContext, useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '@Constants/Theme';

// Contained, so that a change in one screen lays out no other.
const FILL = {
  position: 'absolute',
  inset: 0,
  contain: 'strict',
  display: 'flex',
  flexDirection: 'column',
} as const;

// Unlike `display: none`, this leaves a list its size, and so its scrolling.
const UNDRAWN = { ...FILL, contentVisibility: 'hidden' } as const;

/** The routes of the nearest navigator that cannot be seen. */
const Unseen = createContext<NavigationState['routes']>([]);

/** Keeps the keyboard's focus out of covered screens, and hands it back when they return. */
function Scene({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isUnseen = useContext(Unseen).some((route) => route.key === key);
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
    <div ref={scene} style={isUnseen ? UNDRAWN : FILL}>
      {children}
    </div>
  );
}

interface NavigatorParts extends PropsWithChildren {
  state: NavigationState;
  descriptors: Record<string, { options: Pick<NativeStackNavigationOptions, 'contentStyle'> }>;
}

const screenLayout = ({ children }: PropsWithChildren) => <Scene>{children}</Scene>;

export const STACK_SCENES = {
  screenLayout,
  layout({ state: { routes }, descriptors, children }: NavigatorParts) {
    const groundOf = (key: string) =>
      StyleSheet.flatten(descriptors[key]?.options.contentStyle).backgroundColor;
    const topPage = routes.findLastIndex(({ key }) => groundOf(key) !== 'transparent');
    return <Unseen value={routes.slice(0, topPage)}>{children}</Unseen>;
  },
};

export const TAB_SCENES = {
  screenLayout,
  layout: ({ state: { routes, index }, children }: NavigatorParts) => (
    <Unseen value={routes.filter((_, place) => place !== index)}>{children}</Unseen>
  ),
};

/** A page paints its own ground, or the stack would hide what is beneath with `display: none`. */
export function pageOptions({ page }: Palette): NativeStackNavigationOptions {
  return { presentation: 'transparentModal', contentStyle: { backgroundColor: page } };
}
