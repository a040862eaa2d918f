import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Palette } from '@Constants/Theme';

// What a navigator needs in order to deal with covered screens. On a phone, nothing.
export const STACK_SCENES = {};
export const TAB_SCENES = {};
export const pageOptions = (_palette: Palette): NativeStackNavigationOptions => ({});
