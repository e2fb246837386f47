import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../../api/combineQueries';
import { useListCategoriesQuery, useListCompetitorsQuery } from '../../../api/generated/endpoints';
import { Header, Screen } from '../../../components/layout';
import { EmptyState } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { EditorLoader } from '../editing/EditorLoader';
import { selectItem } from '../editing/selectItem';
import { useConsoleEvent } from '../useConsoleEvent';
import { CompetitorForm } from './CompetitorForm';

export function CompetitorEditorScreen({ route, navigation }: RootScreenProps<'CompetitorEditor'>) {
  const { t } = useTranslation('console');
  const { eventId, competitorId } = route.params;
  const eventQuery = useConsoleEvent(eventId);
  const categoriesQuery = useListCategoriesQuery({ eventId });
  const listQuery = useListCompetitorsQuery({ eventId });
  const query = combineQueries({
    event: eventQuery,
    categories: categoriesQuery,
    selection: selectItem(listQuery, competitorId),
  });
  const title = t(competitorId ? 'competitors.edit' : 'competitors.newTitle');

  return (
    <EditorLoader title={title} query={query}>
      {({ event, categories, selection }) =>
        categories.length > 0 ? (
          <CompetitorForm
            title={title}
            event={event}
            categories={categories}
            competitor={selection.item}
          />
        ) : (
          <Screen header={<Header title={title} leading="close" />}>
            <EmptyState
              icon="pricetags-outline"
              title={t('competitors.needsCategory.title')}
              message={t('competitors.needsCategory.message')}
              action={{
                label: t('categories.add'),
                onPress: () => navigation.navigate('CategoryEditor', { eventId }),
              }}
            />
          </Screen>
        )
      }
    </EditorLoader>
  );
}
