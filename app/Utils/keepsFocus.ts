import { Platform } from 'react-native';

/** Props for a view whose taps must not take the focus, and so the keyboard, from a field. */
export const KEEPS_FOCUS =
  Platform.OS === 'web' ? { onMouseDown: (event: Event) => event.preventDefault() } : {};
