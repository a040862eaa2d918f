// A browser resizes the page around its keyboard by itself: see the viewport in `index.html`.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardPadding } from 'react-native';
