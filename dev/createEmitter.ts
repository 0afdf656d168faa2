import type { Unsubscribe } from '../src/services/subscription';

interface Emitter<Value> {
  subscribe(handler: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const handlers = new Set<(value: Value) => void>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (value) => [...handlers].forEach((handler) => handler(value)),
  };
}

interface Observable<Value> extends Emitter<Value> {
  getValue(): Value;
  /** Calls `handler` with the current value, then on each `emit`. */
  watch(handler: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  emitter.subscribe((value) => (currentValue = value));
  return {
    ...emitter,
    getValue: () => currentValue,
    watch(handler) {
      handler(currentValue);
      return emitter.subscribe(handler);
    },
  };
}
