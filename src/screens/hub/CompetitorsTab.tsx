import { useTranslation } from 'react-i18next';

import { CompetitorList } from '../../components/competitor/CompetitorList';
import { CompetitorRow } from './CompetitorRow';
import type { HubTabProps } from './types';

export function CompetitorsTab({ event }: Pick<HubTabProps, 'event'>) {
  const { t } = useTranslation('events');
  return (
    <CompetitorList
      eventId={event.id}
      emptyMessage={t('competitors.empty.message')}
      hasFavouritesFilter
      renderRow={(competitor, category) => (
        <CompetitorRow competitor={competitor} category={category} />
      )}
    />
  );
}
