import { createEmitter } from './createEmitter';

/** Immutable state of a service, in the shape that `useSyncExternalStore` takes. */
export function createObservableState<State>(initialState: State) {
  const changes = createEmitter<[]>();
  let state = initialState;
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    updateState(changedFields: Partial<State>): void {
      state = { ...state, ...changedFields };
      changes.emit();
    },
  };
}
