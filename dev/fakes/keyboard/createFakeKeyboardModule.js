import { createModuleEmitter } from '../createModuleEmitter.js';

/**
 * The counterpart of KeyboardModule.kt and SessionTracker.kt. What it would draw goes to the session
 * key `keyboard`: `{ definition, viewModel, field }`, where `field` is null while it is hidden.
 *
 * A field is `{ key, isTranslatable, isIncognito, editor }`, and its editor is
 * `{ getTextBeforeCursor(), applyStroke({ type, text }) }`.
 */
export function createFakeKeyboardModule({ controls, session, openDeepLink, openSystemSettings }) {
  const emitter = createModuleEmitter();
  let sessionId = 0;
  let fieldKey = null;
  let hasTyped = false;

  const getState = () => session.getState().keyboard ?? {};
  const updateState = (patch) => session.setState({ keyboard: { ...getState(), ...patch } });
  const isCurrentSession = (id) => id === sessionId && getState().field?.isTranslatable === true;

  function announceSession() {
    if (!isCurrentSession(sessionId)) return;
    const { isIncognito, isLandscape = false, colorScheme = 'light' } = getState().field;
    emitter.emit('onSessionStart', {
      sessionId,
      fieldKey,
      isIncognito,
      hasTyped,
      isLandscape,
      colorScheme,
    });
  }

  function hideKeyboard() {
    updateState({ field: null });
    emitter.emit('onSessionEnd', { isFieldClosed: false });
  }

  function closeField() {
    fieldKey = null;
    hasTyped = false;
    updateState({ field: null, viewModel: null });
    emitter.emit('onSessionEnd', { isFieldClosed: true });
  }

  function showKeyboard(field) {
    if (field.key !== fieldKey) closeField();
    fieldKey = field.key;
    sessionId += 1;
    updateState({ field });
    announceSession();
  }

  function pressKey({ type, text = '', isRepeat = false }) {
    const { field, viewModel } = getState();
    if (viewModel?.isComposing && type !== 'showPicker') {
      emitter.emit('onKey', { sessionId, type, text, isRepeat });
    } else {
      hasTyped ||= type === 'text';
      field?.editor.applyStroke({ type, text });
    }
  }

  return {
    /** Stands in for Android and the user's touches. */
    system: {
      showKeyboard,
      hideKeyboard,
      closeField,
      pressKey,
      pressAction: (action) => emitter.emit('onAction', { sessionId, action }),
      reportIdle: () => emitter.emit('onIdle'),
      getState,
    },
    addListener: emitter.addListener,
    attach: async () => announceSession(),
    async getStatus() {
      const { permissions, isKeyboardSelected = true } = controls.getState();
      const isEnabled = permissions.keyboard === 'granted';
      return { isEnabled, isSelected: isEnabled && isKeyboardSelected };
    },
    openInputMethodSettings: async () => openSystemSettings('keyboard'),
    openLink: async (url) => openDeepLink(url),
    setDefinition: async (definition) => updateState({ definition }),
    async render(id, viewModel) {
      if (isCurrentSession(id)) updateState({ viewModel });
    },
    async commitText(id, text, separator) {
      if (!isCurrentSession(id)) return false;
      const { editor } = getState().field;
      const prefix = /[^\s([{¿¡«“‘]$/.test(editor.getTextBeforeCursor()) ? separator : '';
      editor.applyStroke({ type: 'text', text: prefix + text });
      return true;
    },
    async sendKey(id, type, text) {
      if (isCurrentSession(id)) getState().field.editor.applyStroke({ type, text });
    },
  };
}
