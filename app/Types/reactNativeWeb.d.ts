// The package ships no types. Its styles are CSS, which React Native's types would refuse.
declare module 'react-native-web' {
  import type { ReactElement } from 'react';

  export function unstable_createElement(tag: string, props: object): ReactElement;
  export const StyleSheet: {
    create<Styles extends Record<string, object>>(styles: Styles): Styles;
  };
}
