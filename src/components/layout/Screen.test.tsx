import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { failReads, failWrites } from '../../../dev/fakes/simulateFailures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';

const VIEWPORT_HEIGHT = 600;
const FIELD_SPAN = { top: 400, height: 150 };
const RESULT_SPAN = { top: 900, height: 100 };
const FIELD_LABEL = 'O que você está fazendo?';

/** Jest has no layout. The first measured view is the content origin. */
beforeEach(() => {
  let origin;
  ScrollView.prototype.scrollTo.mockClear();
  View.prototype.measureInWindow.mockImplementation(function measureInWindow(report) {
    origin ??= this;
    const span = this.props.testID === 'scroll-target' ? RESULT_SPAN : FIELD_SPAN;
    report(0, this === origin ? 0 : span.top, 390, span.height);
  });
});

function getScrollView() {
  return screen.UNSAFE_getAllByType(ScrollView).at(-1);
}

async function fireLayout(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
  await advanceTime();
}

async function renderScreen(setup) {
  await renderApp({ route: { name: 'CustomMission' }, ...setup });
  await fireLayout(getScrollView(), VIEWPORT_HEIGHT);
  fireEvent(getScrollView(), 'contentSizeChange', 390, 1100);
}

function listScrollOffsets() {
  return ScrollView.prototype.scrollTo.mock.calls.map(([{ y }]) => y);
}

function queryCue() {
  return screen.queryByTestId('continuation-cue', { includeHiddenElements: true });
}

it('scrolls to the error that a tap caused, clear of the continuation cue', async () => {
  await renderScreen({ setUp: failWrites });
  await fillField(FIELD_LABEL, 'Descansando');
  await pressControl('Salvar como feita');

  await fireLayout(screen.getByTestId('scroll-target'), RESULT_SPAN.height);

  expect(listScrollOffsets()).toEqual([424]);
});

it('does not scroll to a notice that is part of the loading', async () => {
  await renderScreen({ route: { name: 'Mission' }, setUp: failReads(/dailyMissions/) });

  await fireLayout(screen.getByTestId('scroll-target'), RESULT_SPAN.height);

  expect(listScrollOffsets()).toEqual([]);
});

it('scrolls to the focused field after the layout that makes room for the keyboard', async () => {
  await renderScreen();
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'focus');

  await fireLayout(getScrollView(), VIEWPORT_HEIGHT - 300);

  expect(listScrollOffsets()).toEqual([392]);
});

it('shows that it continues below', async () => {
  await renderScreen();

  expect(queryCue()).not.toBeNull();
});

it('shows no continuation cue at its end', async () => {
  await renderScreen();

  fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { y: 500 } } });

  expect(queryCue()).toBeNull();
});
