// Stand-ins for what only a phone has, for the tests that render screens.
require('react-native-gesture-handler/jestSetup');
require('./notifeeModule');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('expo-quick-actions', () => ({
  setItems: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
}));

// FlashList mounts rows by measuring, and nothing here has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(1200),
    measureFirstChildLayout: box(1200),
    measureItemLayout: box(56),
  };
});
