/** A list of callbacks to tell about a change. */

export interface Listeners<Value> {
  add: (listener: (value: Value) => void) => () => void;
  tell: (value: Value) => void;
}

export function createListeners<Value = void>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (value) => listeners.forEach((listener) => listener(value)),
  };
}
