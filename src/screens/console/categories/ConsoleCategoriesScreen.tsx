import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListCategoriesQuery, useListCompetitorsQuery } from '../../../api/generated/endpoints';
import { ListGroup, ListRow } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { radius } from '../../../theme';
import { ItemListScreen } from '../editing/ItemListScreen';

export function ConsoleCategoriesScreen({
  route,
  navigation,
}: RootScreenProps<'ConsoleCategories'>) {
  const { t } = useTranslation('console');
  const { eventId } = route.params;
  const query = useListCategoriesQuery({ eventId });
  const competitors = useListCompetitorsQuery({ eventId }).currentData;

  function describeCompetitors(categoryId: string) {
    const count = competitors?.filter((competitor) => competitor.categoryId === categoryId).length;
    return count === undefined ? undefined : t('competitors.count', { count });
  }

  return (
    <ItemListScreen
      section="categories"
      icon="pricetags-outline"
      eventId={eventId}
      query={query}
      isEmpty={(categories) => categories.length === 0}
      onAdd={() => navigation.navigate('CategoryEditor', { eventId })}
    >
      {(categories) => (
        <ListGroup>
          {categories.map(({ id, name, colour }) => (
            <ListRow
              key={id}
              leading={<View style={[styles.swatch, { backgroundColor: colour }]} />}
              title={name}
              subtitle={describeCompetitors(id)}
              onPress={() => navigation.navigate('CategoryEditor', { eventId, categoryId: id })}
            />
          ))}
        </ListGroup>
      )}
    </ItemListScreen>
  );
}

const styles = StyleSheet.create({ swatch: { width: 40, height: 28, borderRadius: radius.sm } });
