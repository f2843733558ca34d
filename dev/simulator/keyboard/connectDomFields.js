import { observeStore } from '../../../src/store/observeStore.js';
import { createDomField } from './createDomField.js';

const FIELD_SELECTOR = '#foreground-app .app :is(input, textarea):not([type="checkbox"])';
const STROKE_TYPES = {
  Enter: 'enter',
  Backspace: 'backspace',
  ArrowLeft: 'cursorLeft',
  ArrowRight: 'cursorRight',
};

/** Returns the DOM listeners that route the computer's keys and clipboard to the draft. */
function createDraftListeners(system) {
  /** For input that the browser does not let a page cancel. */
  function moveInputToDraft({ target, data }) {
    target.setRangeText('', target.selectionEnd - data.length, target.selectionEnd, 'end');
    system.pressKey({ type: 'text', text: data });
  }
  return {
    keydown(event) {
      if (!STROKE_TYPES[event.key] || event.isComposing) return;
      event.preventDefault();
      system.pressKey({ type: STROKE_TYPES[event.key], isRepeat: event.repeat });
    },
    beforeinput(event) {
      if (!event.cancelable || !event.data) return;
      event.preventDefault();
      system.pressKey({ type: 'text', text: event.data });
    },
    compositionend: moveInputToDraft,
    // A suggested sample sentence arrives without `beforeinput`, and replaces the draft.
    input(event) {
      if (event.inputType !== 'insertText') return;
      while (system.getState().viewModel.enterAction) {
        system.pressKey({ type: 'cursorRight' });
        system.pressKey({ type: 'backspace' });
      }
      moveInputToDraft(event);
    },
  };
}

/** Shows the keyboard for the focused field of a sample app. Returns a function that disconnects. */
export function connectDomFields({ simulator, system, isIncognito }) {
  const abortController = new AbortController();
  const addFieldListener = (eventName, listener) =>
    document.addEventListener(
      eventName,
      (event) => event.target.matches?.(FIELD_SELECTOR) && listener(event),
      { capture: true, signal: abortController.signal },
    );

  function showKeyboard() {
    if (!document.activeElement.matches(FIELD_SELECTOR)) return;
    system.showKeyboard(createDomField(simulator, document.activeElement, { isIncognito }));
  }

  addFieldListener('focusin', showKeyboard);
  // The field stays active when only the browser's window loses the focus.
  addFieldListener(
    'focusout',
    ({ target }) => target !== document.activeElement && system.hideKeyboard(),
  );
  for (const [eventName, listener] of Object.entries(createDraftListeners(system))) {
    addFieldListener(
      eventName,
      (event) => system.getState().viewModel?.isComposing && listener(event),
    );
  }
  const unsubscribe = observeStore(
    simulator.session,
    (state) => state.foregroundAppId,
    system.closeField,
  );
  showKeyboard();

  return () => {
    abortController.abort();
    unsubscribe();
    system.closeField();
  };
}
