import type { ReactNode } from 'react';

import type { EventRead } from '../../api/generated/endpoints';

/** Returns the button pinned below the hub's tabs, or null when the user has none. */
export function useHubFooter(_event: EventRead): ReactNode {
  return null;
}
