import { createElement } from 'react';
import { StyleSheet } from 'react-native-web';

/**
 * One element of the page, for the web twins here. `props` must be the DOM's own: react-native-web
 * would look for a hundred others to translate, on every render.
 */
export function styledElement(tag: string, props: object, styles: unknown[]) {
  const [className, style] = StyleSheet(styles);
  return createElement(tag, { ...props, className, style });
}
