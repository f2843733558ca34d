import { createFakeKeyboardModule } from './createFakeKeyboardModule.js';

export function createSimulatedKeyboardAdapters({ simulator }) {
  return { keyboardModule: createFakeKeyboardModule(simulator) };
}
