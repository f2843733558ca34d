// Steps that a user takes while another app is in front.
import { waitUntil } from '../../support/waitUntil.js';
import { findViewAction } from '../../support/viewTree.js';

export const SESSION_ID = 1;

function getViewModelJson(nativeModule) {
  return nativeModule.render.mock.lastCall?.find((argument) => typeof argument === 'string');
}

/** Waits until the last view model that `nativeModule` received contains `text`. */
export function waitForViewModel(nativeModule, text) {
  return waitUntil(() => getViewModelJson(nativeModule)?.includes(text));
}

/** Focuses a field in another app and types `text` on the Tapglot keyboard. */
export async function typeDraft(keyboardModule, text) {
  await waitUntil(() => keyboardModule.attach.mock.calls.length > 0);
  const session = { sessionId: SESSION_ID, fieldKey: 'message', colorScheme: 'light' };
  keyboardModule.emit('onSessionStart', session);
  for (const character of text) {
    keyboardModule.emit('onKey', { sessionId: SESSION_ID, type: 'text', text: character });
  }
}

/** Presses the control named `name` in the bubble's panel or the keyboard's strip. */
export async function pressNativeControl(nativeModule, name) {
  await waitForViewModel(nativeModule, name);
  const { panel, strip } = JSON.parse(getViewModelJson(nativeModule));
  const action = findViewAction(strip ?? panel.root, name);
  nativeModule.emit('onAction', { sessionId: SESSION_ID, action });
}
