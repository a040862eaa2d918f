import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from '@Types/navigation';

/** Lets a browser's Back close a sheet, as a phone's does, with no diary text in the address. */
export const browserHistory: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};
