import { requireOptionalNativeModule } from 'expo';
import { serializeViewModel } from '../nativeViews/serializeViewModel.js';

export function createKeyboardAdapters() {
  const nativeModule = requireOptionalNativeModule('TapglotKeyboard');
  if (!nativeModule) return { keyboardModule: null };
  return {
    keyboardModule: {
      addListener: (eventName, listener) => nativeModule.addListener(eventName, listener),
      attach: () => nativeModule.attach(),
      getStatus: () => nativeModule.getStatus(),
      openInputMethodSettings: () => nativeModule.openInputMethodSettings(),
      openLink: (url) => nativeModule.openLink(url),
      setDefinition: (definition) => nativeModule.setDefinition(serializeViewModel(definition)),
      render: (sessionId, viewModel) =>
        nativeModule.render(sessionId, serializeViewModel(viewModel)),
      commitText: (sessionId, text, separator) =>
        nativeModule.commitText(sessionId, text, separator),
      sendKey: (sessionId, type, text) => nativeModule.sendKey(sessionId, type, text),
    },
  };
}
