import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';

export function NoCompetitors({ eventId }: { eventId: string }) {
  const { t } = useTranslation(['timing', 'events', 'console']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('events:competitors.empty.title')}
      message={t('sheet.empty.noCompetitors')}
      action={{
        label: t('console:competitors.add'),
        onPress: () => navigation.navigate('CompetitorEditor', { eventId }),
      }}
    />
  );
}
