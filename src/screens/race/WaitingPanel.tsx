import { useTranslation } from 'react-i18next';

import type { Race } from '../../api/generated/endpoints';
import { useFormatters } from '../../hooks/useFormatters';
import { CrewPanel } from './CrewPanel';

/** Stands in for the sharing panel before and after the event. */
export function WaitingPanel({ race }: { race: Race }) {
  const { t } = useTranslation('race');
  const format = useFormatters();
  const phase = race.eventStatus === 'upcoming' ? 'upcoming' : 'finished';

  return (
    <CrewPanel
      race={race}
      icon={phase === 'upcoming' ? 'calendar-outline' : 'flag-outline'}
      iconColor="accent"
      title={t(`${phase}.title`, { date: format.date(race.startDate, 'medium') })}
      message={t(`${phase}.message`)}
    />
  );
}
