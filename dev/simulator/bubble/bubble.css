.bubble-layer {
  position: absolute;
  inset: 0;
}

.bubble-box {
  position: absolute;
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
  gap: 8px;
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
  max-height: min(80%, 100% - 64px);
  box-shadow: 0 3px 12px rgb(0 0 0 / 28%);
  pointer-events: auto;
}

.bubble-panel > .view-node {
  flex-shrink: 1;
}

.bubble-circle {
  position: relative;
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  box-shadow: 0 3px 10px rgb(0 0 0 / 32%);
  user-select: none;
}

.bubble-button,
.bubble-close-target {
  position: absolute;
  translate: -50% -50%;
}

/* The anchor is relative to the safe area, and the bubble leaves it only to avoid the panel. */
.bubble-button {
  top: min(100%, var(--vertical-fraction) * (100cqh - 56px));
  left: calc(var(--horizontal-fraction) * 100%);
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  pointer-events: auto;
  touch-action: none;
}

[data-edge='top'] .bubble-button {
  top: max(0%, 100% - (1 - var(--vertical-fraction)) * (100cqh - 56px));
}

.bubble-button:active > .bubble-circle {
  scale: 0.92;
}

.bubble-button[data-compact='true']:not(:active) > .bubble-circle {
  scale: 0.5;
  translate: calc((var(--horizontal-fraction) * 2 - 1) * 22px);
}

[data-state='working'] > .bubble-circle::after {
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
  [data-dragging='false'] > .bubble-button {
    transition:
      left 180ms ease-out,
      top 180ms ease-out;
  }

  [data-state='working'] > .bubble-circle::after {
    animation: bubble-rotation 900ms linear infinite;
  }
}

@keyframes bubble-rotation {
  to {
    rotate: 1turn;
  }
}
