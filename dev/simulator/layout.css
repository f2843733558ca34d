:root {
  --bar-height: 32px;
  --screen-left: 0px;
  --screen-top: var(--bar-height);
  --screen-width: 100vw;
  --screen-height: calc(100dvh - var(--bar-height));
  --screen-radius: 0px;
}

body {
  background: #e4e7e6;
  color: #1b1f23;
  font:
    14px/1.4 Roboto,
    'Noto Sans',
    system-ui,
    sans-serif;
}

/* react-native-web appends each Modal to the body, so those are confined to the screen too. */
.sim-screen,
.sim-frame,
body > div:not([id]):has([aria-modal]) {
  position: fixed;
  left: var(--screen-left);
  top: var(--screen-top);
  width: var(--screen-width);
  height: var(--screen-height);
  display: flex;
  flex-direction: column;
  overflow: clip;
  border-radius: var(--screen-radius);
  contain: strict;
  z-index: 1;
}

#tapglot-app[data-background='true'],
body:has(#foreground-app) > div:not([id]):has([aria-modal]) {
  visibility: hidden;
}

#foreground-app {
  z-index: 2;
  background: #fff;
}

#overlay-layers {
  z-index: 3;
  pointer-events: none;
}

.sim-frame {
  box-shadow:
    0 0 0 10px #181c1b,
    0 16px 40px 10px rgb(0 0 0 / 25%);
}

.sim-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 5;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--bar-height);
  padding: 0 2px 0 8px;
  background: #22282e;
  color: #fff;
  font-size: 11px;
  white-space: nowrap;
}

.sim-bar button {
  height: 100%;
  padding: 0 8px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.sim-bar button[aria-expanded='true'] {
  background: #46515c;
}

.sim-bar .sim-row {
  gap: 6px;
  min-height: 0;
}

.sim-panel {
  position: fixed;
  inset: var(--bar-height) 0 0;
  z-index: 4;
  overflow-y: auto;
  padding: 12px;
  background: #e4e7e6;
}

.sim-panel h1 {
  margin: 0;
  font-size: 20px;
}

@media (max-width: 819.98px), (max-height: 479.98px) {
  .sim-frame,
  .sim-wide-only,
  .sim-panel:not([data-view]),
  .sim-panel[data-view='apps'] .sim-controls,
  .sim-panel[data-view='controls'] .sim-apps {
    display: none;
  }
}

@media (min-width: 820px) and (min-height: 480px) {
  :root {
    --screen-left: max(32px, calc(50vw - 560px));
    --screen-top: calc((100dvh - var(--screen-height)) / 2);
    --screen-width: 390px;
    --screen-height: min(844px, calc(100dvh - 40px));
    --screen-radius: 22px;
  }

  .sim-bar {
    display: none;
  }

  .sim-panel {
    inset: 0 0 0 calc(var(--screen-left) + var(--screen-width) + 32px);
    max-width: 690px;
    padding-top: var(--screen-top);
    background: none;
  }

  .sim-controls {
    columns: 300px;
    column-gap: 12px;
  }
}
