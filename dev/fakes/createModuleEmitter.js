import { EventEmitter } from 'eventemitter3';

/** The event interface of an Expo module: `addListener` returns a subscription with `remove`. */
export function createModuleEmitter() {
  const emitter = new EventEmitter();
  return {
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
}
