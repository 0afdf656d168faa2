import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Each SVG element becomes one host component. The library renders three components for each.
jest.mock('react-native-svg', () => {
  const names =
    'Svg Circle Defs Ellipse G Line LinearGradient Path Polygon Polyline RadialGradient Rect Stop';
  const elements = Object.fromEntries(names.split(' ').map((name) => [name, name]));
  return { __esModule: true, default: 'Svg', ...elements };
});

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

// React captures a stack trace for each element that it creates. Jest's default limit is 100.
Error.stackTraceLimit = 10;

setUpTests();
