import { EventEmitter } from 'node:events';

/**
 * Replaces the Swift or Kotlin part of an Expo library, so that a test runs the library's own
 * JavaScript. Call it at the top level: Jest's lazy imports load the library at its first use.
 *
 * @returns `members`, and `emit` to send one of the module's events.
 */
export function registerExpoModule(name, members = {}) {
  const emitter = new EventEmitter();
  globalThis.expo.modules[name] = {
    ...members,
    __expo_module_name__: name,
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  return { ...members, emit: (eventName, event) => emitter.emit(eventName, event) };
}

/** Calls the listeners of React Native's mocked `AppState` or `Linking`. */
export function emitToListeners(mockedModule, event) {
  const { calls, results } = mockedModule.addEventListener.mock;
  const activeCalls = calls.filter((_call, index) => !results[index].value.remove.mock.lastCall);
  activeCalls.forEach(([, listener]) => listener(event));
}
