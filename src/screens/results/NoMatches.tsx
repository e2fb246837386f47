import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';
import type { RowFilter } from './useRowFilter';

export function NoMatches({ filter }: { filter: RowFilter }) {
  const { t } = useTranslation(['results', 'events']);
  return (
    <EmptyState
      icon={filter.isFavouritesOnly ? 'star-outline' : 'search'}
      title={t('events:competitors.noMatches.title')}
      message={t(filter.isFavouritesOnly ? 'noFavourites' : 'events:competitors.noMatches.message')}
      action={{ label: t('events:competitors.noMatches.reset'), onPress: filter.resetFilters }}
    />
  );
}
