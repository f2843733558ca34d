// The model cache's idle timer does not fire in the background, so events release the models there.
// Invariant: they stay loaded from a keyboard session's start until the keyboard's idle event.
import { selectBubbleStatus } from '../bubble/bubbleSlice.js';
import { selectIsForeground } from '../device/deviceSlice.js';
import { observeStore } from '../observeStore.js';

export function startModelRelease({ services, store }) {
  const { bubbleModule, keyboardModule, translator } = services;
  let isKeyboardActive = false;

  function releaseUnusedModels() {
    if (!isKeyboardActive && !selectIsForeground(store.getState())) translator.releaseModels();
  }

  keyboardModule?.addListener('onSessionStart', () => {
    isKeyboardActive = true;
  });
  keyboardModule?.addListener('onIdle', () => {
    isKeyboardActive = false;
    releaseUnusedModels();
  });
  bubbleModule?.addListener('onIdle', releaseUnusedModels);
  observeStore(
    store,
    (state) => selectIsForeground(state) || selectBubbleStatus(state) === 'on',
    (isInUse) => isInUse || releaseUnusedModels(),
  );
}
