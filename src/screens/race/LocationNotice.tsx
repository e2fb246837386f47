import { useTranslation } from 'react-i18next';

import { useLocationExplanation } from '../../components/location/useLocationExplanation';
import { Notice } from '../../components/ui';
import { useLocationAccess } from '../../hooks/useLocationAccess';

/** Warns of the most serious location problem. `isReadinessShown` also confirms that there is none. */
export function LocationNotice({ isReadinessShown }: { isReadinessShown: boolean }) {
  const { t } = useTranslation('race');
  const { isChecked, foregroundProblem, backgroundProblem } = useLocationAccess();
  const explainProblem = useLocationExplanation();
  const problem = foregroundProblem ?? backgroundProblem;

  if (problem) {
    const isSharingBlocked = foregroundProblem && !isReadinessShown;
    return <Notice {...explainProblem(problem)} tone={isSharingBlocked ? 'danger' : 'warning'} />;
  }
  return isChecked && isReadinessShown ? (
    <Notice tone="accent" title={t('upcoming.readyTitle')} message={t('upcoming.readyMessage')} />
  ) : null;
}
