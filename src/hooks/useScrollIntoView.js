import { useRef } from 'react';
import { useReducedMotion } from '../design/useReducedMotion.js';

// Keeps the end of the preceding content visible, so that the scroll does not look like a new screen.
const TOP_OFFSET = 88;

/** Returns a ScrollView ref and an `onLayout` handler that scrolls to that view's direct child. */
export function useScrollIntoView() {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const scrollIntoView = ({ nativeEvent: { layout } }) =>
    scrollRef.current?.scrollTo({
      y: Math.max(0, layout.y - TOP_OFFSET),
      animated: !isMotionReduced,
    });
  return { scrollRef, scrollIntoView };
}
