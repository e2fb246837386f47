import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';

import type { HubTabProps } from '../hub/types';
import { NewsList } from './NewsList';

export function NewsTab({ event }: Pick<HubTabProps, 'event'>) {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  return (
    <NewsList
      eventId={event.id}
      hasLeadStory
      onSelect={(newsId) => navigation.navigate('NewsDetail', { newsId })}
      empty={
        <EmptyState
          icon="newspaper-outline"
          title={t('news.empty.title')}
          message={t('news.empty.message')}
        />
      }
    />
  );
}
