import { StyleSheet } from 'react-native';

// A style that keeps its identity is skipped when props are compared, and is a class on the web.
function stylePerColour<Property extends string>(property: Property) {
  const styles = new Map<string, Record<Property, string>>();
  return (colour: string | undefined) => {
    if (colour === undefined) return undefined;
    const style =
      styles.get(colour) ??
      (StyleSheet.create({ one: { [property]: colour } }).one as Record<Property, string>);
    styles.set(colour, style);
    return style;
  };
}

export const inkStyle = stylePerColour('color');
export const fillStyle = stylePerColour('backgroundColor');
