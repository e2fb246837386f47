import { joinDetails } from '../utils/format';
import { useIsNarrow } from './useIsNarrow';

const joinLines: typeof joinDetails = (...details) => details.filter(Boolean).join('\n');

/** Returns `joinDetails`, or on a narrow screen a joiner that never wraps inside a short detail. */
export function useDetailsJoiner(): typeof joinDetails {
  return useIsNarrow() ? joinLines : joinDetails;
}
