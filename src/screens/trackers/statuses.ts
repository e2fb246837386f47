import type { VehicleHealth, VehicleStatus } from '../../api/generated/endpoints';
import type { IconName } from '../../components/ui';
import type { ColorName } from '../../theme';

/** In the server's order, the most urgent first. */
export const statusAppearances: Record<VehicleStatus, { icon: IconName; color: ColorName }> = {
  stopped: { icon: 'hand-left', color: 'error' },
  no_signal: { icon: 'cloud-offline', color: 'warningText' },
  off_route: { icon: 'git-branch', color: 'warningText' },
  moving: { icon: 'navigate', color: 'accent' },
  not_started: { icon: 'time', color: 'textSecondary' },
  retired: { icon: 'close-circle', color: 'textSecondary' },
  finished: { icon: 'flag', color: 'textSecondary' },
};

export function countByStatus(vehicles: VehicleHealth[], ...statuses: VehicleStatus[]): number {
  return vehicles.filter(({ status }) => statuses.includes(status)).length;
}
