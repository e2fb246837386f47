import type { Adapters } from '../../adapters/types';
import { createObservableState } from '../../utils/createObservableState';
import {
  findBackgroundProblem,
  findForegroundProblem,
  type LocationProblem,
} from './locationProblems';

export interface LocationAccessState {
  isChecked: boolean;
  foregroundProblem: LocationProblem | null;
  backgroundProblem: LocationProblem | null;
}

/** Tracks the permissions and system settings that location depends on. */
export function createLocationAccessService({
  location,
  battery,
}: Pick<Adapters, 'battery' | 'location'>) {
  const state = createObservableState<LocationAccessState>({
    isChecked: false,
    foregroundProblem: null,
    backgroundProblem: null,
  });

  const remedies: Record<LocationProblem, () => Promise<void>> = {
    serviceDisabled: () => location.openLocationSettings(),
    foregroundRequestable: () => location.requestForegroundPermission(),
    foregroundBlocked: () => location.openAppSettings(),
    approximate: () => location.openAppSettings(),
    backgroundRequestable: () => location.requestBackgroundPermission(),
    backgroundBlocked: () => location.openAppSettings(),
    batteryRestricted: () => battery.openRestrictionSettings(),
  };

  /** Notifies subscribers only of a change. */
  async function refresh(): Promise<LocationAccessState> {
    const [access, isRestricted] = await Promise.all([
      location.getAccess(),
      battery.isRestricted(),
    ]);
    const foregroundProblem = findForegroundProblem(access);
    const backgroundProblem = findBackgroundProblem(access, isRestricted);
    const previous = state.getState();
    if (
      !previous.isChecked ||
      previous.foregroundProblem !== foregroundProblem ||
      previous.backgroundProblem !== backgroundProblem
    ) {
      state.updateState({ isChecked: true, foregroundProblem, backgroundProblem });
    }
    return state.getState();
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    refresh,

    /** Shows the system prompt or opens the settings page for `problem`. */
    async applyRemedy(problem: LocationProblem): Promise<void> {
      await remedies[problem]();
      await refresh();
    },
  };
}
