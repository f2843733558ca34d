import { deleteBackward, moveCursor } from '../../../src/services/keyboard/draft.js';

const NUMERIC_INPUT_MODES = ['numeric', 'decimal', 'tel'];
const TRANSLATABLE_TYPES = ['text', 'textarea', 'search'];

async function showKeyboardPicker(simulator, element) {
  const isKeyboardSelected = await simulator.showDialog({
    title: 'Choose input method',
    choices: [
      { label: 'Tapglot keyboard', value: true },
      { label: "This computer's keyboard", value: false },
    ],
  });
  simulator.controls.setState({ isKeyboardSelected });
  element.focus();
}

/** The counterpart of FieldEditor.kt. */
function createDomEditor(simulator, element) {
  const splitAtCursor = () => ({
    before: element.value.slice(0, element.selectionStart ?? undefined),
    after: element.value.slice(element.selectionEnd ?? element.value.length),
  });
  function applyEdit({ before, after }) {
    element.value = before + after;
    // An email input has no selection API.
    if (element.selectionStart !== null) element.setSelectionRange(before.length, before.length);
    if (!after) element.scrollLeft = element.scrollWidth;
  }
  const createCursorHandler =
    (direction) =>
    ({ before }) =>
      applyEdit(moveCursor({ before, after: element.value.slice(before.length) }, direction));
  const handlers = {
    text: (parts, text) => applyEdit({ ...parts, before: parts.before + text.replace(/\n/g, ' ') }),
    backspace: (parts) =>
      applyEdit(element.selectionStart === element.selectionEnd ? deleteBackward(parts) : parts),
    cursorLeft: createCursorHandler({ isForward: false }),
    cursorRight: createCursorHandler({ isForward: true }),
    enter: () => element.form?.requestSubmit(),
    switch: () => showKeyboardPicker(simulator, element),
    showPicker: () => showKeyboardPicker(simulator, element),
  };
  return {
    getTextBeforeCursor: () => splitAtCursor().before,
    applyStroke: ({ type, text }) => handlers[type](splitAtCursor(), text),
  };
}

/** Describes a sample app's input `element` as Field.kt describes an EditorInfo. */
export function createDomField(simulator, element, { isIncognito }) {
  const { clientWidth, clientHeight } = element.closest('#foreground-app');
  const isNumeric = NUMERIC_INPUT_MODES.includes(element.inputMode);
  return {
    key: [simulator.session.getState().foregroundAppId, element.id, element.name, isIncognito].join(
      '/',
    ),
    isTranslatable: !isNumeric && TRANSLATABLE_TYPES.includes(element.type),
    isIncognito,
    initialPage: isNumeric ? 'numbers' : 'lowercase',
    enterVariant: element.enterKeyHint || 'go',
    isLandscape: clientWidth > clientHeight,
    colorScheme: window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    editor: createDomEditor(simulator, element),
  };
}
