import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';

const WINDOW_HEIGHT = 844;
const HEADER_HEIGHT = 100;
const KEYBOARD_HEIGHT = 340;
const CONTENT_HEIGHT = 744;
/** The field is visible without the keyboard, and entirely behind it with no scroll. */
const FIELD = { top: 520, height: 110 };

let scrollOffset;
let viewportHeight;

const getInput = () => screen.getByLabelText(/^Apelido/);
const getScrollView = () => screen.UNSAFE_getAllByType(ScrollView).at(-1);
const getAvoidingView = () => screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children[0];

function getKeyboardPadding() {
  return StyleSheet.flatten(getAvoidingView().props.style).paddingBottom;
}

function createLayoutEvent(height) {
  return { persist: jest.fn(), nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } };
}

/** Reports the viewport that the current padding leaves, as the native layout pass does. */
async function runLayoutPass() {
  viewportHeight = WINDOW_HEIGHT - HEADER_HEIGHT - getKeyboardPadding();
  fireEvent(getScrollView(), 'layout', createLayoutEvent(viewportHeight));
  await advanceTime();
}

/** Only iOS sends the "Will" events. The layout pass follows on both platforms. */
async function emitKeyboardEvent(change, height) {
  const endCoordinates = { screenX: 0, screenY: WINDOW_HEIGHT - height, width: 390, height };
  for (const stage of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    act(() => DeviceEventEmitter.emit(`keyboard${stage}${change}`, { endCoordinates }));
    await advanceTime();
  }
  await runLayoutPass();
}

/** Gives the field's container the span `FIELD`, and every other view that of the content. */
function mockNativeViews() {
  let container = getInput().parent;
  while (container.type !== View || container.props.collapsable !== false) {
    container = container.parent;
  }
  const fieldView = container.instance;
  View.prototype.measureInWindow.mockImplementation(function measureView(handleResult) {
    const { top, height } = this === fieldView ? FIELD : { top: 0, height: CONTENT_HEIGHT };
    handleResult(0, HEADER_HEIGHT + top - scrollOffset, 390, height);
  });
  // A native scroll view clamps the offset to the range of its current layout.
  ScrollView.prototype.scrollTo.mockImplementation(({ y }) => {
    scrollOffset = Math.min(y, CONTENT_HEIGHT - viewportHeight);
  });
}

beforeEach(async () => {
  scrollOffset = 0;
  await renderApp({ route: { name: 'Nickname' } });
  mockNativeViews();
  fireEvent(getAvoidingView(), 'layout', createLayoutEvent(WINDOW_HEIGHT));
  await runLayoutPass();
  fireEvent(getInput(), 'focus');
  await emitKeyboardEvent('Show', KEYBOARD_HEIGHT);
});

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

it('ends the screen above the keyboard', () => {
  expect(getKeyboardPadding()).toBe(KEYBOARD_HEIGHT);
});

it('scrolls the whole focused field into the viewport that the keyboard leaves', () => {
  expect(FIELD.top).toBeGreaterThanOrEqual(scrollOffset);
  expect(FIELD.top + FIELD.height).toBeLessThanOrEqual(scrollOffset + viewportHeight);
});

it('restores the height and keeps the typed text when the keyboard is dismissed', async () => {
  fireEvent.changeText(getInput(), 'Ana');

  await emitKeyboardEvent('Hide', 0);

  expect(getKeyboardPadding()).toBe(0);
  expect(getInput()).toHaveDisplayValue('Ana');
});
