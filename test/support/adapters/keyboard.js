export { createSimulatedKeyboardAdapters as createTestKeyboardAdapters } from '../../../dev/fakes/keyboard/createSimulatedKeyboardAdapters.js';
