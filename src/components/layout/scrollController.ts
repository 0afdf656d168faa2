import type { RefObject } from 'react';
import { Keyboard } from 'react-native';

import type { Tap } from '../../domain/interaction/doubleTap';
import { getRevealOffset, type Span } from '../../domain/interaction/scrollOffset';
import type { ScrollArea, ViewRef } from '../../hooks/useScrollToView';
import { CONTINUATION_CUE_HEIGHT } from './ContinuationCue';

const TOP_MARGIN = 8;
/** Hidden content up to this height is only the bottom padding of the screen. */
const BOTTOM_PADDING_TOLERANCE = 20;

interface ScrollControllerOptions {
  lastTapRef: RefObject<Tap | null>;
  scrollToOffset(offset: number): void;
  setHasContentBelow(hasContentBelow: boolean): void;
}

interface ScrollController extends ScrollArea {
  originRef: ViewRef;
  setScreenFocus(isFocused: boolean): void;
  /** Disables automatic scrolling until the next tap or field focus. */
  resetInteraction(): void;
  setOffset(offset: number): void;
  setViewportHeight(height: number): void;
  setContentHeight(height: number): void;
}

/** Resolves to the view's span in the window, or to null when it is unmounted or hidden. */
function measureView({ current: view }: ViewRef): Promise<Span | null> {
  return new Promise((resolve) => {
    if (!view) return resolve(null);
    view.measureInWindow((_x, top, _width, height) => resolve(height > 0 ? { top, height } : null));
  });
}

/** Keeps the results of the latest tap, and the focused field, inside one scroll view's viewport. */
export function createScrollController({
  lastTapRef,
  scrollToOffset,
  setHasContentBelow,
}: ScrollControllerOptions): ScrollController {
  const originRef: ViewRef = { current: null };
  const viewport: Span = { top: 0, height: 0 };
  const targets = new Set<ViewRef>();
  let contentHeight = 0;
  let isScreenFocused = false;
  let tapAtReset = lastTapRef.current;
  let tapOfTargets = lastTapRef.current;
  let hasFocusedField = false;
  let focusedField: ViewRef | null = null;

  function updateContinuation(): void {
    const hiddenHeight = contentHeight - viewport.top - viewport.height;
    setHasContentBelow(viewport.height > 0 && hiddenHeight > BOTTOM_PADDING_TOLERANCE);
  }

  function removeStaleTargets(): void {
    if (tapOfTargets !== lastTapRef.current) targets.clear();
    tapOfTargets = lastTapRef.current;
  }

  /**
   * Scrolls `field` to the top, so that the keyboard does not cover its button, then reveals
   * `targets`.
   */
  async function revealTargets(field: ViewRef | null = null): Promise<void> {
    removeStaleTargets();
    if (!field && targets.size === 0) return;
    const [origin, fieldSpan, ...spans] = await Promise.all([
      measureView(originRef),
      field && measureView(field),
      ...[...targets].map(measureView),
    ]);
    if (!origin) return;
    let offset = fieldSpan ? fieldSpan.top - origin.top - TOP_MARGIN : viewport.top;
    for (const span of spans) {
      if (!span) continue;
      const top = span.top - origin.top - TOP_MARGIN;
      const height = span.height + TOP_MARGIN + CONTINUATION_CUE_HEIGHT;
      offset = getRevealOffset({ top, height }, { top: offset, height: viewport.height });
    }
    if (offset !== viewport.top) scrollToOffset(Math.max(0, offset));
  }

  function resetInteraction(): void {
    tapAtReset = lastTapRef.current;
    hasFocusedField = false;
    targets.clear();
  }

  return {
    originRef,
    resetInteraction,
    hasUserActed: () => isScreenFocused && (hasFocusedField || tapAtReset !== lastTapRef.current),
    scrollToView(viewRef) {
      removeStaleTargets();
      // The last target has priority when the targets do not fit together.
      targets.delete(viewRef);
      targets.add(viewRef);
      void revealTargets();
    },
    registerFocusedField(viewRef) {
      focusedField = viewRef;
      hasFocusedField = true;
      targets.clear();
      if (Keyboard.isVisible()) void revealTargets(viewRef);
      return () => {
        if (focusedField === viewRef) focusedField = null;
      };
    },
    setScreenFocus(isFocused) {
      isScreenFocused = isFocused;
      tapAtReset = lastTapRef.current;
      hasFocusedField = false;
    },
    setOffset(offset) {
      viewport.top = offset;
      updateContinuation();
    },
    // Android applies the keyboard's padding after `keyboardDidShow`, so a scroll in that event is
    // clamped to the old range. The layout event reports the new range on both platforms.
    setViewportHeight(height) {
      const hasShrunk = height < viewport.height;
      viewport.height = height;
      updateContinuation();
      void revealTargets(hasShrunk ? focusedField : null);
    },
    setContentHeight(height) {
      contentHeight = height;
      updateContinuation();
      void revealTargets();
    },
  };
}
