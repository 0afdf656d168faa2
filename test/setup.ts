import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList is given the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The preset's font scale of 2 would put every screen in its large-text layout.
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// `logError` writes to `console.info`, and many tests cause failures on purpose.
console.info = () => undefined;

setUpTests();
