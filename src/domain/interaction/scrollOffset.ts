/** A vertical range of the scrolling content, in points. */
export interface Span {
  top: number;
  height: number;
}

/** Returns the offset closest to `viewport.top` that shows `target`, or its top if it is taller. */
export function getRevealOffset(target: Span, viewport: Span): number {
  const bottomAlignedOffset = target.top + target.height - viewport.height;
  return Math.min(target.top, Math.max(viewport.top, bottomAlignedOffset));
}
