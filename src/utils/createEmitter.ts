export interface Emitter<Arguments extends unknown[]> {
  emit(...values: Arguments): void;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (...values: Arguments) => void): () => void;
}

export function createEmitter<Arguments extends unknown[]>(): Emitter<Arguments> {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    emit: (...values) => [...listeners].forEach((listener) => listener(...values)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
