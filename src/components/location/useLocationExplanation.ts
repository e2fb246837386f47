import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import type { LocationProblem } from '../../services/location/locationProblems';
import { showErrorToast } from '../feedback/toast';
import type { IconName } from '../ui';

const problemIcons: Record<LocationProblem, IconName> = {
  serviceDisabled: 'location-outline',
  foregroundRequestable: 'navigate-outline',
  foregroundBlocked: 'location-outline',
  approximate: 'locate-outline',
  backgroundRequestable: 'lock-closed-outline',
  backgroundBlocked: 'lock-closed-outline',
  batteryRestricted: 'battery-half-outline',
};

/** Returns a function that describes a problem in the props of `Notice` and `EmptyState`. */
export function useLocationExplanation() {
  const { t } = useTranslation('race');
  const { locationAccess } = useServices();

  return (problem: LocationProblem) => ({
    icon: problemIcons[problem],
    title: t(`location.${problem}.title`),
    message: t(`location.${problem}.message`),
    action: {
      label: t(`location.${problem}.action`),
      onPress: () =>
        locationAccess.applyRemedy(problem).catch(() => showErrorToast(t('location.remedyFailed'))),
    },
  });
}
