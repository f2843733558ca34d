import { useEffect, useRef, useState } from 'react';

const LONG_PRESS_TIMEOUT_MS = 400;
const REPEAT_INTERVAL_MS = 50;
const DOUBLE_TAP_TIMEOUT_MS = 350;
// Fractions of the grid's width.
const ALTERNATE_SLOP = 0.03;
const CURSOR_STEP = 0.04;

function findNearestKey(keys, x) {
  const getDistance = (key) => Math.abs(key.left + key.width / 2 - x);
  return keys.reduce((nearest, key) => (getDistance(key) < getDistance(nearest) ? key : nearest));
}

/** The counterpart of KeyTouchTracker.kt and PageState.kt. */
export function useKeyPress({ initialPage, onStroke }) {
  const [pageState, setPageState] = useState({ page: initialPage });
  const [visiblePress, setVisiblePress] = useState(null);
  const pressRef = useRef(null);
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const lockCaps = () => setPageState({ page: 'uppercase', isCapsLocked: true });

  function updatePress(patch) {
    pressRef.current = patch && { ...pressRef.current, ...patch };
    setVisiblePress(pressRef.current);
    if (!patch) clearTimeout(timerRef.current);
  }

  function tapKey(key, timeMs) {
    const { page, isCapsLocked, shiftTimeMs } = pageState;
    if (key.type === 'page') setPageState({ page: key.page });
    else if (key.type !== 'shift') onStroke({ type: key.type, text: key.text });
    else if (page === 'lowercase') setPageState({ page: 'uppercase', shiftTimeMs: timeMs });
    else if (timeMs - shiftTimeMs < DOUBLE_TAP_TIMEOUT_MS) lockCaps();
    else setPageState({ page: 'lowercase' });
    if (key.type === 'text' && page === 'uppercase' && !isCapsLocked)
      setPageState({ page: 'lowercase' });
  }

  function holdPress() {
    const { key, isConsumed } = pressRef.current;
    const holdActions = {
      shift: lockCaps,
      switch: () => onStroke({ type: 'showPicker' }),
      backspace() {
        onStroke({ type: 'backspace', isRepeat: isConsumed });
        timerRef.current = setTimeout(holdPress, REPEAT_INTERVAL_MS);
      },
    };
    holdActions[key.type]?.();
    updatePress({
      alternate: key.alternates?.[0],
      isConsumed: isConsumed || key.type in holdActions,
    });
  }

  function finishPress(pointerId) {
    if (pressRef.current?.pointerId !== pointerId) return;
    const { key, alternate, isConsumed, timeMs } = pressRef.current;
    updatePress(null);
    if (alternate || !isConsumed) tapKey(alternate ?? key, timeMs);
  }

  function startPress({ key, pointerId, x, timeMs }) {
    if (pressRef.current) finishPress(pressRef.current.pointerId);
    updatePress({ key, pointerId, timeMs, anchorX: x, isConsumed: false });
    timerRef.current = setTimeout(holdPress, LONG_PRESS_TIMEOUT_MS);
  }

  function movePress(pointerId, x) {
    if (pressRef.current?.pointerId !== pointerId) return;
    const { key, alternate, anchorX, isConsumed } = pressRef.current;
    const stepCount = Math.trunc((x - anchorX) / CURSOR_STEP);
    if (alternate && (isConsumed || Math.abs(x - anchorX) > ALTERNATE_SLOP)) {
      updatePress({ alternate: findNearestKey(key.alternates, x), isConsumed: true });
    } else if (key.text === ' ' && stepCount !== 0) {
      updatePress({ anchorX: anchorX + stepCount * CURSOR_STEP, isConsumed: true });
      for (let stepIndex = 0; stepIndex < Math.abs(stepCount); stepIndex += 1) {
        onStroke({ type: stepCount > 0 ? 'cursorRight' : 'cursorLeft' });
      }
    }
  }

  const unlockedVariant = pageState.page === 'uppercase' ? 'shiftOn' : 'shiftOff';
  return {
    page: pageState.page,
    shiftVariant: pageState.isCapsLocked ? 'capsLock' : unlockedVariant,
    press: visiblePress,
    tapKey,
    startPress,
    movePress,
    finishPress,
    cancelPress: () => updatePress(null),
  };
}
