import { useCallback, useRef } from 'react';
import { useReducedMotion } from '../design/useReducedMotion.js';

// Keeps the end of the preceding content visible, so the scroll does not look like a new screen.
const TOP_MARGIN = 88;

/** Returns a ScrollView ref, and `scrollIntoView` for the `onLayout` of that view's direct child. */
export function useScrollIntoView() {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const scrollToOffset = useCallback(
    (offset) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, offset - TOP_MARGIN),
        animated: !isMotionReduced,
      }),
    [isMotionReduced],
  );
  const scrollIntoView = (event) => scrollToOffset(event.nativeEvent.layout.y);
  return { scrollRef, scrollToOffset, scrollIntoView };
}
