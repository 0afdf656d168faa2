import type { Unsubscribe } from '../../src/services/subscription';

interface Emitter<Value> {
  addListener(handler: (value: Value) => void): Unsubscribe;
  emitEvent(value: Value): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const handlers = new Set<(value: Value) => void>();
  return {
    addListener(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emitEvent: (value) => [...handlers].forEach((handler) => handler(value)),
  };
}

interface Observable<Value> extends Emitter<Value> {
  getValue(): Value;
  /** Calls `handler` with the current value, then on each `emit`. */
  watchValue(handler: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  emitter.addListener((value) => (currentValue = value));
  return {
    ...emitter,
    getValue: () => currentValue,
    watchValue(handler) {
      handler(currentValue);
      return emitter.addListener(handler);
    },
  };
}
