import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { pullResponseSchema } from '@Core/wire';

// Metro runs a module when it is first named, so each of these loads a library that a launch needs.
const LIBRARIES = [
  () => FlashList,
  () => [Gesture, GestureDetector, useSharedValue],
  () => [NavigationContainer, createNativeStackNavigator, createBottomTabNavigator],
  () => [Svg, pullResponseSchema],
];

/** Uses the wait for the database. It pauses between libraries, to let the database answer. */
export async function loadAhead(): Promise<void> {
  for (const load of LIBRARIES) {
    await new Promise((resume) => setTimeout(resume));
    load();
  }
}
