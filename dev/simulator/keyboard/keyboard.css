.keyboard {
  --row-height: 54px;
  --strip-height: 136px;
  position: absolute;
  inset: auto 0 0;
  display: flex;
  flex-direction: column;
  padding-bottom: 8px;
  pointer-events: auto;
  user-select: none;
}

.keyboard[data-landscape='true'] {
  --row-height: 38px;
  --strip-height: 96px;
}

/* The height of the compose strip and the keys, which the language picker replaces. */
.keyboard[data-keys='false'] {
  height: calc(var(--strip-height) + 4 * var(--row-height) + 14px);
  padding-bottom: 0;
}

.keyboard-grid {
  margin: 3px;
  touch-action: none;
}

.keyboard-row {
  position: relative;
  height: var(--row-height);
}

.keyboard-key {
  position: absolute;
  display: grid;
  height: 100%;
  padding: 4px 2.5px;
  border: 0;
  background: none;
  cursor: pointer;
}

.keyboard-key > span,
.keyboard-popup {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 0;
  border-radius: 8px;
  line-height: 1;
  white-space: nowrap;
}

.keyboard-key > span {
  border: 1px solid;
}

.keyboard-popup {
  position: absolute;
  top: -100%;
  height: 100%;
  pointer-events: none;
}
