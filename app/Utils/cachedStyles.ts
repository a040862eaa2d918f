import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Builds a style once for each value. One that keeps its identity is skipped when props are
 * compared, and is a class on the web.
 */
export function stylePer<Value, Style extends object>(build: (value: Value) => Style) {
  const styles = new Map<Value, Style>();
  return (value: Value | undefined) => {
    if (value === undefined) return undefined;
    const style = styles.get(value) ?? StyleSheet.create({ one: build(value) }).one;
    styles.set(value, style);
    return style;
  };
}

export const inkStyle = stylePer((color: string): TextStyle => ({ color }));
export const fillStyle = stylePer((backgroundColor: string): ViewStyle => ({ backgroundColor }));
