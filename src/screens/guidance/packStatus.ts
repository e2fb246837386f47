import type { RouteSummary } from '../../api/generated/endpoints';
import { isPackOutdated, type StoredPack } from '../../services/packs/types';

export type PackStatus = 'missing' | 'outdated' | 'ready' | 'routeOnly';

export function getPackStatus(
  pack: StoredPack | undefined,
  route: RouteSummary | null | undefined,
): PackStatus {
  if (!pack) return 'missing';
  if (route && isPackOutdated(pack, route)) return 'outdated';
  return pack.tiles ? 'ready' : 'routeOnly';
}
