.sim-section {
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 10px;
  background: #fff;
  break-inside: avoid;
}

.sim-section h2 {
  margin: 0 0 6px;
  color: #4b555e;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.sim-hint {
  margin: 6px 0;
  color: #4b555e;
  font-size: 12px;
}

.sim-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 34px;
  cursor: pointer;
}

.sim-row select,
.sim-row input[type='text'] {
  box-sizing: border-box;
  width: 55%;
  min-height: 28px;
  padding: 2px 6px;
  border: 1px solid #7b858e;
  border-radius: 6px;
  background: #fff;
  color: inherit;
  font: inherit;
}

.sim-toggle {
  flex: none;
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, #fff 7px, transparent 8px) left / 20px no-repeat #7b858e;
  appearance: none;
  cursor: pointer;
}

.sim-toggle:checked {
  background-color: #2f62d8;
  background-position: right;
}

.sim-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.sim-button {
  min-height: 40px;
  padding: 6px 14px;
  border: 0;
  border-radius: 20px;
  background: #e3eafb;
  color: #173a8c;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.sim-button[aria-pressed='true'] {
  background: #2f62d8;
  color: #fff;
}

.sim-system-settings {
  flex: 1;
  padding: 32px 20px;
  background: #f2f4fa;
  font-size: 16px;
}

.sim-system-settings h1 {
  margin: 0;
  font-size: 28px;
  font-weight: 400;
}

.sim-system-settings .sim-row {
  margin: 28px 0;
  padding: 16px 20px;
  border-radius: 24px;
  background: #d9e2fa;
}

.sim-system-scrim {
  position: absolute;
  inset: 0;
  z-index: 100;
  display: flex;
  flex-direction: column;
  justify-content: center;
  padding: 24px;
  background: rgb(0 0 0 / 50%);
  pointer-events: auto;
}

.sim-system-scrim[data-sheet='true'] {
  justify-content: flex-end;
  padding: 48px 0 0;
}

.sim-system-window {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  overflow-y: auto;
  padding: 16px 20px 20px;
  border-radius: 24px;
  background: #f7f8fd;
}

[data-sheet='true'] > .sim-system-window {
  border-radius: 24px 24px 0 0;
}

.sim-system-window h2 {
  margin: 0 0 8px;
  font-size: 18px;
  font-weight: 500;
}

.sim-system-window p {
  margin: 0;
}
