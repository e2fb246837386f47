import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Race } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useServices } from '../../hooks/useServices';
import type { LocationProblem } from '../../services/location/locationProblems';

/**
 * Starts sharing after explaining what is missing: first whatever blocks location altogether,
 * then the background permission, which the user may decline.
 */
export function useSharingStart(race: Race | undefined) {
  const { t } = useTranslation('race');
  const { sharing, locationAccess } = useServices();
  const user = useCurrentUser();
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  // Keeps the access state current, so that a return from Settings is noticed.
  useLocationAccess();

  async function startSharing() {
    setProblem(null);
    if (!race || !user) return;
    const { eventId, eventName } = race;
    const notification = {
      title: t('notification.title'),
      body: t('notification.body', { eventName }),
    };
    await sharing.start({ userId: user.id, eventId, notification });
  }

  async function begin() {
    const { foregroundProblem, backgroundProblem } = await locationAccess.refresh();
    if (foregroundProblem) setProblem(foregroundProblem);
    else if (backgroundProblem === 'backgroundRequestable') setProblem(backgroundProblem);
    else await startSharing();
  }

  const handleAccessChange = useEffectEvent(() => {
    if (problem && problem !== 'backgroundRequestable') void begin();
  });

  useEffect(() => locationAccess.subscribe(() => handleAccessChange()), [locationAccess]);

  return {
    problem,
    begin,
    cancel: () => setProblem(null),
    /** Whatever the answer about the background, sharing starts. Other steps advance on a change. */
    continueAfterExplanation: () => {
      if (problem === 'backgroundRequestable') void startSharing();
    },
  };
}
