// The package ships no types. Its styles are CSS, which React Native's types would refuse.
declare module 'react-native-web' {
  export const StyleSheet: {
    (styles: unknown[]): [className: string, inline: object | null];
    create<Styles extends Record<string, object>>(styles: Styles): Styles;
  };
}
