import Ionicons from '@expo/vector-icons/Ionicons';
import { clamp } from 'es-toolkit/math';
import { useLayoutEffect, useRef, useState } from 'react';
import { intersectRects } from '../../../src/services/overlay/geometry.js';
import { useControl } from '../useSimulator.js';

const DEFAULT_ANCHOR = { isOnRight: true, verticalFraction: 0.55 };
const SIZE = 56;
const TOUCH_SLOP = 8;
const LONG_PRESS_TIMEOUT_MS = 400;
const CLOSE_DISTANCE = 64;

function isNearCenter(element, { clientX, clientY }) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return Math.hypot(clientX - x - width / 2, clientY - y - height / 2) <= CLOSE_DISTANCE;
}

/** The bubble shrinks against the edge while it would hide a translation. */
function updateCompactState(button) {
  const bounds = button.getBoundingClientRect();
  button.dataset.compact = [...document.querySelectorAll('.bubble-box')].some((box) =>
    intersectRects(box.getBoundingClientRect(), bounds),
  );
}

/** The counterpart of BubbleWindow.kt. Positions are fractions of the range of the bubble's centre. */
export function FloatingBubble({ bubble, closeTarget, emitEvent }) {
  const [anchor, setAnchor] = useControl('bubbleAnchor', DEFAULT_ANCHOR);
  const [drag, setDrag] = useState(null);
  const rangeRef = useRef(null);
  const closeTargetRef = useRef(null);
  const gestureRef = useRef({});
  const buttonRef = useRef(null);
  useLayoutEffect(() => updateCompactState(buttonRef.current));

  function emitLongPress() {
    clearTimeout(gestureRef.current.timer);
    gestureRef.current = { kind: 'longPress' };
    emitEvent('onLongPress');
  }

  function startGesture(event) {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    const timer = setTimeout(emitLongPress, LONG_PRESS_TIMEOUT_MS);
    gestureRef.current = { kind: 'tap', isDown: true, x: event.clientX, y: event.clientY, timer };
  }

  function getDrag(event) {
    const safeArea = rangeRef.current.parentElement.getBoundingClientRect();
    const getFraction = (offset, length) => clamp((offset - SIZE / 2) / (length - SIZE), 0, 1);
    return {
      x: getFraction(event.clientX - safeArea.x, safeArea.width),
      y: getFraction(event.clientY - safeArea.y, safeArea.height),
      isOverCloseTarget: isNearCenter(closeTargetRef.current, event),
    };
  }

  function continueGesture(event) {
    const gesture = gestureRef.current;
    if (!gesture.isDown) return;
    if (Math.hypot(event.clientX - gesture.x, event.clientY - gesture.y) > TOUCH_SLOP) {
      clearTimeout(gesture.timer);
      gesture.kind = 'drag';
    }
    if (gesture.kind === 'drag') setDrag(getDrag(event));
  }

  function cancelGesture() {
    clearTimeout(gestureRef.current.timer);
    gestureRef.current.isDown = false;
    setDrag(null);
  }

  function finishGesture(event) {
    const { kind, isDown } = gestureRef.current;
    cancelGesture();
    if (!isDown || kind !== 'drag') return;
    const { x, y, isOverCloseTarget } = getDrag(event);
    if (isOverCloseTarget) emitEvent('onDismiss');
    else setAnchor({ isOnRight: x >= 0.5, verticalFraction: y });
  }

  const position = drag ?? { x: anchor.isOnRight ? 1 : 0, y: anchor.verticalFraction };
  return (
    <div ref={rangeRef} className="bubble-range" data-dragging={drag !== null}>
      <div
        ref={closeTargetRef}
        className="bubble-circle bubble-close-target"
        data-testid="bubble-close-target"
        data-active={drag?.isOverCloseTarget}
        style={{ backgroundColor: closeTarget.backgroundColor }}
      >
        <Ionicons aria-hidden name={closeTarget.icon} size={28} color={closeTarget.color} />
      </div>
      <button
        ref={buttonRef}
        type="button"
        className="bubble-button"
        data-testid="bubble"
        data-state={bubble.state}
        aria-label={bubble.label}
        style={{
          '--horizontal-fraction': position.x,
          '--vertical-fraction': position.y,
          opacity: drag ? 1 : bubble.opacity,
        }}
        onTransitionEnd={(event) => updateCompactState(event.currentTarget)}
        onPointerDown={startGesture}
        onPointerMove={continueGesture}
        onPointerUp={finishGesture}
        onPointerCancel={cancelGesture}
        onMouseDown={(event) => event.preventDefault()}
        onClick={(event) => {
          const isKeyboardClick = event.detail === 0;
          if (isKeyboardClick || gestureRef.current.kind === 'tap') emitEvent('onTap');
        }}
        onContextMenu={(event) => {
          event.preventDefault();
          emitLongPress();
        }}
      >
        <span
          className="bubble-circle"
          style={{ backgroundColor: bubble.backgroundColor, color: bubble.color }}
        >
          <Ionicons aria-hidden name={bubble.icon} size={28} color={bubble.color} />
        </span>
      </button>
    </div>
  );
}
