import type { SosKind } from '../../api/generated/endpoints';
import type { IconName } from '../ui';

export const sosIcons: Record<SosKind, IconName> = {
  medical: 'medkit',
  mechanical: 'construct',
  unspecified: 'alert-circle',
};
