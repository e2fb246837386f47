import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CategoryRead, CompetitorRead } from '../../api/generated/endpoints';
import { ListGroup, ListRow } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';

interface CrewDetailsProps {
  competitor: CompetitorRead;
  category: CategoryRead | undefined;
  eventName: string;
}

export function CrewDetails({ competitor, category, eventName }: CrewDetailsProps) {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const navigation = useNavigation();
  const details = [
    ['coDriver', competitor.coDriverName],
    ['team', competitor.team],
    ['vehicle', competitor.vehicle],
    ['category', category?.name],
    ['nationality', format.country(competitor.nationality)],
  ] as const;

  return (
    <ListGroup title={t('profile.entry')}>
      {details.map(([key, value]) =>
        value ? <ListRow key={key} title={t(`profile.details.${key}`)} value={value} /> : null,
      )}
      <ListRow
        title={t('profile.details.event')}
        value={eventName}
        onPress={() =>
          navigation.navigate('EventHub', { eventId: competitor.eventId }, { pop: true })
        }
      />
    </ListGroup>
  );
}
