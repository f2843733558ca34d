import { setImmediate as flushTasks } from 'node:timers/promises';
import { startTestApplication } from './startTestApplication.js';
import { findViewAction, listViewTexts } from './viewTree.js';
import { waitUntil } from './waitUntil.js';

export const FRENCH_TEXTS = [
  "Oui, je viens d'arriver à l'hôtel",
  'Dis-moi si tu as des allergies et je les préviendrai.',
];
export const ENGLISH_TEXTS = [
  'Yes, I just got to the hotel',
  "Tell me if you have any allergies and I'll let them know.",
];
export const SPANISH_TEXT = 'Mañana empieza mi nuevo trabajo y estoy un poco nervioso.';
export const BUBBLE_PERMISSIONS = { overlay: 'granted', screenReading: 'granted' };

/** Makes the next call of `target[methodName]` do its work, but settle only after `resume()`. */
export function deferNextCall(target, methodName) {
  const original = target[methodName];
  let resolveGate;
  const gate = new Promise((resolve) => (resolveGate = resolve));
  const spy = jest.spyOn(target, methodName).mockImplementationOnce(async (...parameters) => {
    const result = await original(...parameters);
    await gate;
    return result;
  });
  return {
    waitForCall: () => waitUntil(() => spy.mock.calls.length > 0),
    async resume() {
      resolveGate();
      await flushTasks();
    },
  };
}

/** Starts the application with the bubble on, the French pack, and another app in front. */
export async function startBubble({ settings, controls, screen, ...options } = {}) {
  const application = await startTestApplication({
    settings: { bubbleEnabled: true, hasAcceptedScreenReading: true, ...settings },
    controls: { permissions: BUBBLE_PERMISSIONS, installedPacks: ['fr'], ...controls },
    ...options,
  });
  const { services, simulator } = application;
  const { emitEvent } = services.bubbleModule;
  simulator.session.setState({
    foregroundAppId: 'messenger',
    screenTexts: FRENCH_TEXTS,
    ...screen,
  });
  const getViewModel = () => simulator.session.getState().bubbleViewModel;

  async function waitForResult() {
    await flushTasks();
    await waitUntil(() => getViewModel()?.bubble.state !== 'working');
  }

  return {
    ...application,
    emitEvent,
    getViewModel,
    waitForResult,
    getSimulatorState: () => simulator.session.getState(),
    listOverlayTexts: () => getViewModel().boxes.map(({ lines }) => lines.join(' ')),
    listPanelTexts: () => listViewTexts(getViewModel().panel?.root),
    listHistory: async () => (await services.history.listTranslations()).translations,
    tapBubble() {
      emitEvent('onTap');
      return waitForResult();
    },
    pressButton(name) {
      emitEvent('onAction', { action: findViewAction(getViewModel().panel.root, name) });
      return waitForResult();
    },
  };
}
