.bubble-layer {
  position: absolute;
  inset: 0;
}

.bubble-box {
  position: absolute;
  display: flex;
  flex-direction: column;
  justify-content: center;
  box-sizing: border-box;
  overflow: hidden;
  border-radius: 3px;
  white-space: pre;
}

.bubble-safe-area {
  position: absolute;
  inset: 8px 8px calc(8px + var(--keyboard-height, 0px));
  display: flex;
  flex-direction: column;
  container-type: size;
}

.bubble-safe-area[data-edge='top'] {
  flex-direction: column-reverse;
}

.bubble-range {
  position: relative;
  flex: 1;
  margin: 28px;
}

.bubble-panel {
  display: flex;
  flex-direction: column;
  align-self: center;
  width: min(100%, 560px);
  max-height: 70%;
  box-shadow: 0 3px 12px rgb(0 0 0 / 28%);
  pointer-events: auto;
}

.bubble-panel > .view-node {
  flex-shrink: 1;
}

.bubble-circle {
  position: absolute;
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  box-shadow: 0 3px 10px rgb(0 0 0 / 32%);
  translate: -50% -50%;
  user-select: none;
}

/* The anchor is relative to the safe area, and the bubble leaves it only to avoid the panel. */
button.bubble-circle {
  top: min(100%, var(--vertical-fraction) * (100cqh - 56px));
  cursor: pointer;
  pointer-events: auto;
  touch-action: none;
}

[data-edge='top'] button.bubble-circle {
  top: max(0%, 100% - (1 - var(--vertical-fraction)) * (100cqh - 56px));
}

button.bubble-circle:active {
  scale: 0.92;
}

.bubble-circle[data-state='working']::after {
  position: absolute;
  inset: 4px;
  border: 3px solid;
  border-right-color: transparent;
  border-radius: 50%;
  content: '';
}

.bubble-close-target {
  top: calc(100% - 24px);
  left: 50%;
  visibility: hidden;
}

[data-dragging='true'] > .bubble-close-target {
  visibility: visible;
}

.bubble-close-target[data-active='true'] {
  scale: 1.2;
}

@media (prefers-reduced-motion: no-preference) {
  [data-dragging='false'] > button.bubble-circle {
    transition:
      left 180ms ease-out,
      top 180ms ease-out;
  }

  .bubble-circle[data-state='working']::after {
    animation: bubble-rotation 900ms linear infinite;
  }
}

@keyframes bubble-rotation {
  to {
    rotate: 1turn;
  }
}
